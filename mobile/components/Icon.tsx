import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import type { ColorName, Tone } from '@/constants/colors';
import { fontSizeStyle } from '@/constants/sheetStyles';
import { useInk } from '@/hooks/useInk';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

/**
 * Always decoration: the control or text beside it carries the meaning. The app has loaded the font, so the glyph
 * is drawn without the library's component, which asks after that font for every icon.
 */
export function Icon({ name, size = 20, color = 'secondary', tone }: IconProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, fontSizeStyle(size), useInk(color, tone)]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });
