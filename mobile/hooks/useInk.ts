import type { TextStyle } from 'react-native';
import type { ColorName, Tone } from '@/constants/colors';
import { themedStyles } from './useTheme';

const inksOf = <Name extends string, Value>(values: Record<Name, Value>, colorOf: (value: Value) => string) =>
  Object.fromEntries(
    Object.entries<Value>(values).map(([name, value]) => [name, { color: colorOf(value) }]),
  ) as Record<Name, TextStyle>;

const useColorInks = themedStyles(({ colors }) => inksOf(colors, (color) => color));
const useToneInks = themedStyles(({ tones }) => inksOf(tones, ({ ink }) => ink));

/** The style that colours text. It comes from a sheet, since one made afresh is compiled at every render on the web. */
export function useInk(color: ColorName, tone: Tone | undefined): TextStyle {
  const [colors, tones] = [useColorInks(), useToneInks()];
  return tone ? tones[tone] : colors[color];
}
