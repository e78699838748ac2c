/** Styles of one value each. They come from sheets, since the web compiles any other style at every render. */
import { memoize } from '@booth/core/memoize';
import { StyleSheet, type TextStyle } from 'react-native';

const sheetStyle = <Value, Style extends TextStyle>(build: (value: Value) => Style) =>
  memoize((value: Value) => StyleSheet.create({ style: build(value) }).style);

export const inkStyle = sheetStyle((color: string) => ({ color }));
export const groundStyle = sheetStyle((backgroundColor: string) => ({ backgroundColor }));
export const gapStyle = sheetStyle((gap: number) => ({ gap }));
export const fontSizeStyle = sheetStyle((fontSize: number) => ({ fontSize }));
export const squareStyle = sheetStyle((side: number) => ({ width: side, height: side }));
