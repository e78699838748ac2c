import { View } from 'react-native';
import { radius, space, touchTarget } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import type { ChoiceProps } from './ChoiceChips';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two or three views of one thing. An option with an icon shows only that, and speaks its label. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? 'onPrimary' : 'secondary';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            {option.icon ? (
              <Icon name={option.icon} color={ink} />
            ) : (
              <Text variant="label" color={ink} align="center">
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchTarget,
    minHeight: touchTarget,
    paddingHorizontal: space.sm,
    borderRadius: radius.button - 1,
  },
  selected: { backgroundColor: colors.primary },
}));
