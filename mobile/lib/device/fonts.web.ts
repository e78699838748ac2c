import { Asset } from 'expo-asset';
import type * as native from './fonts';

/** expo-font restyles the page once for each font, and in Safari does not wait for any of them. */
export const loadFonts: typeof native.loadFonts = (files) =>
  Promise.all(
    Object.entries(files).map(async ([family, file]) =>
      document.fonts.add(await new FontFace(family, `url("${Asset.fromModule(file).uri}")`).load()),
    ),
  );
