import { shareFile } from './files';
import type * as native from './shareView';

export const shareView: typeof native.shareView = async (view, name) => {
  const { captureRef } = await import('react-native-view-shot');
  const dataUri = await captureRef(view, { format: 'png', result: 'data-uri' });
  await shareFile({
    name: `${name}.png`,
    mimeType: 'image/png',
    contents: await (await fetch(dataUri)).bytes(),
  });
};
