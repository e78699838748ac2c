import { loadAsync } from 'expo-font';

export const loadFonts = (files: Record<string, string | number>): Promise<unknown> => loadAsync(files);
