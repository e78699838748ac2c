import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName, Tone } from '@/constants/colors';
import { typeScale, type TextVariant } from '@/constants/typography';
import { useInk } from '@/hooks/useInk';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes the place of `color`, for text that carries a status. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', tone, align, style, ...rest }: TextProps) {
  const ink = useInk(color, tone);
  return (
    <NativeText {...rest} style={[variants[variant], styles.text, ink, align && styles[align], style]} />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
