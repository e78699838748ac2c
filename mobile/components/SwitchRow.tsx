import { View } from 'react-native';
import { radius, space, touchTarget } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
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
        {hint ? (
          <Text variant="hint" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touchTarget },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
}));
