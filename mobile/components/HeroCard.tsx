import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { radius, space } from '@/constants/layout';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

const padding = 20;
const heroDigitWidth = 20;

interface HeroCardProps {
  label: string;
  figure: string;
  /** Anything beneath the figure, in the `onNavy` colours. */
  children?: ReactNode;
}

export function HeroCard({ label, figure, children }: HeroCardProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsLarge = figure.length * heroDigitWidth * fontScale <= width - 2 * (space.gutter + padding);
  return (
    <LinearGradient
      colors={[colors.header, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <Text variant="label" color="onNavyMuted">
        {label}
      </Text>
      <Text variant={fitsLarge ? 'hero' : 'figure'} color="onNavy">
        {figure}
      </Text>
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hero: { gap: space.xs, padding, borderRadius: radius.card, backgroundColor: colors.header },
}));
