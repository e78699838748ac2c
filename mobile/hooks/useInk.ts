import type { TextStyle } from 'react-native';
import type { ColorName, Tone } from '@/constants/colors';
import { inkStyle } from '@/constants/sheetStyles';
import { useTheme } from './useTheme';

/** The style that colours text or an icon. A tone takes the place of the colour. */
export function useInk(color: ColorName, tone: Tone | undefined): TextStyle {
  const { colors, tones } = useTheme();
  return inkStyle(tone ? tones[tone].ink : colors[color]);
}
