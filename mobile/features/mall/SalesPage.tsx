import { countOf } from '@booth/core/countOf';
import { formatDay } from '@booth/core/localTime';
import type { MallSale } from '@booth/core/mall/wire';
import { rangeOf, type Period } from '@booth/core/reports/periods';
import { withQuantity } from '@booth/core/reports/rows';
import { useState } from 'react';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { FactRow } from '@/components/FactRow';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { PeriodChips } from '@/features/money/PeriodChips';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { Desk } from './desk';
import { Fetched } from './Fetched';
import { useMallAction } from './useMallAction';
import { useMallView } from './useMallView';

export function SalesPage({ desk: { api, today, booths, isManager } }: { desk: Desk }) {
  const money = useMoneyFormat();
  const [period, setPeriod] = useState<Period>('thisMonth');
  const view = useMallView(api.sales(rangeOf(period, today)));
  const act = useMallAction(view.reload);
  const boothNames = new Map(booths.map(({ id, name }) => [id, name]));

  const deleteSale = ({ id, title }: MallSale) =>
    act(api.deleteSale(id), 'Sale deleted.', {
      title: `Delete the sale of “${title}”?`,
      message: 'It leaves the vendor’s sales too, and the item goes back in stock.',
      confirmLabel: 'Delete sale',
    });

  return (
    <>
      <PeriodChips period={period} today={today} onChange={setPeriod} />
      <Fetched view={view}>
        {({ sales, more }) =>
          sales.length === 0 ? (
            <EmptyState
              icon="receipt-outline"
              title="No sales in this period"
              hint="Choose another, or record a sale."
            />
          ) : (
            <Card>
              {more ? (
                <Notice
                  message={`These are the latest ${sales.length}. Choose fewer days to see the rest, and their total.`}
                />
              ) : (
                <FactRow
                  variant="total"
                  label={countOf(sales.length, 'sale')}
                  value={money(sales.reduce((cents, sale) => cents + sale.priceCents, 0))}
                />
              )}
              <Divider />
              {sales.map((sale) => (
                <Row
                  key={sale.id}
                  title={`${money(sale.priceCents)} · ${withQuantity(sale.title, sale.quantity)}`}
                  hint={`${formatDay(sale.soldOn)} · ${boothNames.get(sale.boothId)} · Fee ${money(sale.feeCents)}`}
                  trailing={
                    isManager && (
                      <IconButton
                        icon="trash-outline"
                        label={`Delete the sale of ${sale.title}`}
                        onPress={() => deleteSale(sale)}
                      />
                    )
                  }
                />
              ))}
            </Card>
          )
        }
      </Fetched>
    </>
  );
}
