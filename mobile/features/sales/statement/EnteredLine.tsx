import { formatDay } from '@booth/core/localTime';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useRow } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { PlacedSale } from '../form/saleCommands';
import { LineCard } from '../LineCard';
import { feeNote } from '../saleWords';

interface EnteredLineProps {
  line: PlacedSale;
  number: number;
  isOpen: boolean;
  onOpen: (line: PlacedSale) => void;
}

/** Memoised, because the whole statement renders again at every key. */
export const EnteredLine = memo(function EnteredLine({ line, number, isOpen, onOpen }: EnteredLineProps) {
  const money = useMoneyFormat();
  const item = useRow('items', line.itemId);
  return (
    <LineCard
      leading={
        <Text variant="label" color="muted" align="center" style={styles.number}>
          {number}
        </Text>
      }
      title={item?.title ?? line.freeTitle ?? 'Item'}
      quantity={line.quantity}
      amountCents={line.priceCents}
      note={feeNote(line.feeCents, money)}
      onPress={() => onOpen(line)}
    >
      <Text variant="hint" color="muted">
        {[formatDay(line.soldOn), item?.sku].filter(Boolean).join(' · ')}
      </Text>
      {!line.itemId && <Pill label="No item" tone="slate" />}
      {isOpen && <Pill label="Open above" tone="amber" />}
    </LineCard>
  );
});

const styles = StyleSheet.create({ number: { minWidth: 24 } });
