import { formatDay } from '@booth/core/localTime';
import type { MissingCost } from '@booth/core/reports/missingCosts';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import type { InputHandle } from '@/components/InputBox';
import { MoneyField } from '@/components/MoneyField';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { useMoneyFormat } from '@/hooks/useCurrency';

interface MissingCostCardProps {
  missing: MissingCost;
  typed: string;
  error: string | undefined;
  onType: (text: string) => void;
  fieldRef: Ref<InputHandle>;
  onNext: () => void;
}

function labelFor({ latestSale, saleCount }: MissingCost): string {
  if (latestSale.quantity === 1 && saleCount === 1) return 'Cost';
  return latestSale.itemId ? 'Cost of one' : `Cost of all ${latestSale.quantity}`;
}

export function MissingCostCard({ missing, typed, error, onType, fieldRef, onNext }: MissingCostCardProps) {
  const money = useMoneyFormat();
  const { title, latestSale, saleCount } = missing;
  const label = labelFor(missing);
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="hint" color="muted">
          {saleCount > 1 ? `Sold ${saleCount} times` : `Sold for ${money(latestSale.priceCents)}`}
        </Text>
        <Text variant="hint" color="muted">
          {formatDay(latestSale.soldOn)}
        </Text>
      </View>
      <View style={styles.field}>
        <MoneyField
          ref={fieldRef}
          label={label}
          aria-label={`${label}: ${title}`}
          value={typed}
          error={error}
          onChangeText={onType}
          enterKeyHint="next"
          onSubmitEditing={onNext}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: space.sm, padding: space.md },
  words: { flex: 3 },
  field: { flex: 2 },
});
