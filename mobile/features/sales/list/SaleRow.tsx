import type { Sale } from '@booth/core/records';
import { saleTitle } from '@booth/core/reports/rows';
import { saleCost } from '@booth/core/reports/saleProfit';
import { lineTotals } from '@booth/core/reports/totals';
import type { SaleEvent } from '@booth/core/selling/saleLines';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/Pill';
import { SyncMark } from '@/components/SyncMark';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { useRow, useSoldItem } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useSyncState } from '@/hooks/useSync';
import { LineCard } from '../LineCard';
import { SaleThumb } from '../SaleThumb';
import { feeNote, sourceNames } from '../saleWords';
import { countsCosts, type SalesFigure } from './salesFigure';

interface SaleRowProps {
  sale: Sale;
  kind: SaleEvent['kind'];
  /** Which of the sale's amounts to show. */
  figure: SalesFigure;
  namesBooth: boolean;
}

export function SaleRow({ sale, kind, figure, namesBooth }: SaleRowProps) {
  const navigation = useNavigation();
  const money = useMoneyFormat();
  const item = useSoldItem(sale);
  const booth = useRow('booths', namesBooth ? sale.boothId : null);
  const syncState = useSyncState(sale.id);
  const isReturn = kind === 'return';
  const itemsById = { get: () => item };
  const totals = lineTotals(kind, sale, itemsById);
  const lacksCost = saleCost(sale, itemsById) === null;
  const feeFate = isReturn && sale.feeCents > 0 ? (sale.feeRefunded ? ' back' : ' lost') : '';
  return (
    <View style={styles.spaced}>
      <LineCard
        leading={<SaleThumb item={item} isReturn={isReturn} />}
        title={saleTitle(sale, itemsById)}
        quantity={sale.quantity}
        amountCents={lacksCost && figure === 'costCents' ? null : totals[figure]}
        isUncounted={syncState === 'failed'}
        note={
          figure === 'salesCents' ? feeNote(sale.feeCents, money) + feeFate : `Sold ${money(sale.priceCents)}`
        }
        onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
      >
        {isReturn ? (
          <Pill label="Return" tone="red" />
        ) : (
          <Pill label={sourceNames[sale.source]} tone={sale.source === 'mall' ? 'blue' : 'purple'} />
        )}
        {!isReturn && sale.returnedOn !== null && <Pill label="Returned" tone="slate" />}
        {lacksCost && countsCosts(figure) && <Pill label="Cost unknown" tone="amber" />}
        <SyncMark state={syncState} />
        {booth && (
          <Text variant="hint" color="muted" numberOfLines={1} style={styles.booth}>
            {booth.name}
          </Text>
        )}
      </LineCard>
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.sm }, booth: { flexShrink: 1 } });
