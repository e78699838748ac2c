import { groupThousands } from '@booth/core/money';
import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, space, touchTarget } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipLook {
  label: string;
  icon?: IconName;
  tone?: Tone;
  count?: number | ReactElement;
}

export interface Choice<Value> extends ChipLook {
  value: Value;
}

interface ChipProps extends ChipLook {
  onPress: () => void;
  selected?: boolean;
  ref?: Ref<View>;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  tone = 'primary',
  count,
  onPress,
  selected = false,
  role = 'button',
  ref,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      ref={ref}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color="onPrimary" tone={selected ? undefined : tone} />}
      <Text variant="label" color={selected ? 'onPrimary' : 'secondary'} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="badge" color={selected ? 'onPrimary' : 'muted'}>
          {typeof count === 'number' ? groupThousands(count) : count}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.chip,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, minWidth: 0 },
}));
