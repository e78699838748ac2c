import { formatDay } from '@booth/core/localTime';
import { groupThousands } from '@booth/core/money';
import type { Sale } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { SyncMark } from '@/components/SyncMark';
import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useAppSelector } from '@/hooks/useStore';
import { useSyncState } from '@/hooks/useSync';

const salesAtOnce = 10;

export function SaleHistory({ itemId }: { itemId: string }) {
  const [shownCount, setShownCount] = useState(salesAtOnce);
  const sales = useAppSelector(
    ({ sync }) =>
      [...sync.books.shownSalesOf(itemId)].sort((a, b) => Date.parse(b.soldAt) - Date.parse(a.soldAt)),
    shallowEqual,
  );
  return (
    <SectionCard title="Sale history" tone="green">
      {sales.length === 0 && <Text color="muted">No sales yet.</Text>}
      {sales.slice(0, shownCount).map((sale) => (
        <PastSale key={sale.id} sale={sale} />
      ))}
      {sales.length > shownCount && (
        <Button label="Show earlier sales" variant="plain" onPress={() => setShownCount(shownCount * 3)} />
      )}
    </SectionCard>
  );
}

function PastSale({ sale }: { sale: Sale }) {
  const navigation = useNavigation();
  const money = useMoneyFormat();
  const syncState = useSyncState(sale.id);
  const ending = sale.returnedOn ? `returned ${formatDay(sale.returnedOn)}` : `fee ${money(sale.feeCents)}`;
  return (
    <Row
      title={`Sold ${sale.quantity > 1 ? `${groupThousands(sale.quantity)} ` : ''}for ${money(sale.priceCents)}`}
      hint={`${formatDay(sale.soldOn)} · ${ending}`}
      icon={sale.returnedOn ? 'return-down-back' : 'cash-outline'}
      tone={sale.returnedOn ? 'slate' : 'green'}
      trailing={syncState && <SyncMark state={syncState} />}
      onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
    />
  );
}
