import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { barTextScale, fieldHeight, radius, space, touchTarget } from '@/constants/layout';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const inks = {
  primary: 'onPrimary',
  accent: 'onAccent',
  danger: 'onDanger',
  outline: 'primary',
  plain: 'link',
  plainDanger: 'danger',
  onNavy: 'onNavy',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone would be ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'regular',
    icon,
    busy,
    disabled,
    spokenLabel,
    style,
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = inks[variant];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        color={ink}
        align="center"
        maxFontSizeMultiplier={variant === 'onNavy' && size === 'small' ? barTextScale : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: fieldHeight },
  small: { minHeight: touchTarget },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.primary },
  plain: {},
  plainDanger: {},
  onNavy: { backgroundColor: colors.onNavyWash },
}));
