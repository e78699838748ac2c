import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { Text } from './Text';

interface FactRowProps {
  label: string;
  value: string;
  tone?: Tone;
  /** `total` is the bold line that sums up those above it. */
  variant?: 'fact' | 'total';
}

export function FactRow({ label, value, tone, variant = 'fact' }: FactRowProps) {
  const total = variant === 'total';
  return (
    <View accessible style={styles.row}>
      <Text variant={total ? 'strong' : 'body'} color={total ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <Text variant={total ? 'heading' : 'strong'} tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
