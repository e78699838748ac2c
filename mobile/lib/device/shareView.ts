import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Draws a view to a PNG and shares it. The view needs `collapsable={false}`, and `name` has no extension. */
export async function shareView(view: View, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', fileName: name });
  // iOS returns a bare path, and the share sheet wants a URL.
  await shareAsync(path.startsWith('/') ? `file://${path}` : path, {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
}
