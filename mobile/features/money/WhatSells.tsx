import type { DayRange } from '@booth/core/calendar';
import { formatDay } from '@booth/core/localTime';
import type { Booth } from '@booth/core/records';
import { bestSellers } from '@booth/core/reports/bestSellers';
import { useNavigation } from '@react-navigation/native';
import { Columns } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { Tile } from '@/components/Tile';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { Amount } from './Amount';
import { CostUnknownCard } from './CostUnknownCard';
import { countOf } from '@booth/core/countOf';
import { useReportRows } from './useReportRows';

export function WhatSells({ booths, range }: { booths: readonly Booth[]; range: DayRange }) {
  const navigation = useNavigation();
  const money = useMoneyFormat();
  const { sales, tags, costUnknownCount, averageDaysToSell } = bestSellers(useReportRows(booths), range);
  if (sales.length === 0 && costUnknownCount === 0) {
    return (
      <EmptyState
        icon="ribbon-outline"
        title="No sales in this period"
        hint="Choose another period above, or come back after your next sale."
      />
    );
  }
  return (
    <>
      {averageDaysToSell !== null && (
        <Columns>
          <Tile
            icon="hourglass-outline"
            tone="blue"
            label="Average time to sell"
            figure={countOf(averageDaysToSell, 'day')}
            hint="From the day you found or last restocked it"
          />
        </Columns>
      )}
      {sales.length > 0 && (
        <SectionCard title="Best sales by profit" tone="green">
          {sales.map(({ sale, title, profitCents }) => (
            <Row
              key={sale.id}
              title={title}
              hint={`${money(sale.priceCents)} on ${formatDay(sale.soldOn)}`}
              trailing={<Amount cents={profitCents} />}
              onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
            />
          ))}
        </SectionCard>
      )}
      {tags.length > 0 && (
        <SectionCard title="Best tags by profit" tone="purple">
          {tags.map(({ tag, saleCount, profitCents }) => (
            <Row
              key={tag}
              title={tag}
              hint={countOf(saleCount, 'sale')}
              trailing={<Amount cents={profitCents} />}
            />
          ))}
        </SectionCard>
      )}
      <CostUnknownCard count={costUnknownCount} range={range} booths={booths} />
    </>
  );
}
