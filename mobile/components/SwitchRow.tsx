import { View } from 'react-native';
import { radius, space, touchTarget } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Hint } from './Hint';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, since a bare one is too small for a thumb. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        <Hint text={hint} />
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touchTarget },
  words: { flex: 1 },
  track: {
    justifyContent: 'center',
    width: 50,
    height: 30,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    margin: 5,
    borderRadius: radius.round,
    backgroundColor: colors.fieldBorder,
  },
  thumbOn: { width: 24, height: 24, margin: 1, backgroundColor: colors.card },
}));
