import { withQuantity } from '@booth/core/reports/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { useMoneyFormat } from '@/hooks/useCurrency';

interface LineCardProps {
  leading: ReactNode;
  title: string;
  quantity: number;
  /** Negative for a return, and null when unknown. */
  amountCents: number | null;
  /** Strikes the amount out. */
  isUncounted?: boolean;
  /** Beneath the amount. */
  note: string;
  onPress: () => void;
  /** Small print and pills beneath the title. */
  children: ReactNode;
}

/** One sale in a list, saved or not. */
export function LineCard(props: LineCardProps) {
  const { leading, title, quantity, amountCents, isUncounted, note, onPress, children } = props;
  const money = useMoneyFormat();
  return (
    <Card onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.lead}>
            {withQuantity(title, quantity)}
          </Text>
          <Text
            variant="strong"
            tone={(amountCents ?? 0) < 0 ? 'red' : 'primary'}
            style={isUncounted && styles.struck}
          >
            {amountCents === null ? '–' : money(amountCents)}
          </Text>
        </View>
        <View style={styles.line}>
          <Inline gap="xs" style={styles.lead}>
            {children}
          </Inline>
          <Text variant="hint" color="muted">
            {note}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingVertical: 10 },
  struck: { textDecorationLine: 'line-through' },
  words: { flex: 1, minWidth: 0, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.sm },
  // Under large text, the figure beside it drops to the next line.
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', minWidth: 0 },
});
