import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { barTextScale, radius, space, touchTarget } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const inks = {
  plain: 'secondary',
  outline: 'primary',
  filled: 'onPrimary',
  onNavy: 'onNavy',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  /** Shown as a badge when above zero. Say it in the label too. */
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  count = 0,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={22} color={inks[variant]} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="header" maxFontSizeMultiplier={barTextScale}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  plain: {},
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.primary },
  onNavy: { backgroundColor: colors.onNavyWash, borderRadius: radius.round },
  badge: {
    position: 'absolute',
    top: -2,
    right: -4,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.brandOrange,
  },
}));
