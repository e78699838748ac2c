import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadow, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button, which must then hold no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
}));
