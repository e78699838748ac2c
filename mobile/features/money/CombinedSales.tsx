import type { DayRange } from '@booth/core/calendar';
import { formatRange } from '@booth/core/reports/periods';
import { periodTotals } from '@booth/core/reports/totals';
import { Heading } from '@/components/Heading';
import { Tile } from '@/components/Tile';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useOpenSalesBehind } from './useOpenSalesBehind';
import { useReportRows } from './useReportRows';

/** The one figure that independent and mall booths share, which leads into the independent ones' own. */
export function CombinedSales({ range }: { range: DayRange }) {
  const { reported } = useBoothScope();
  const { salesCents } = periodTotals(useReportRows(reported), range);
  const money = useMoneyFormat();
  const openSales = useOpenSalesBehind(range);
  return (
    <>
      <Tile
        icon="albums-outline"
        tone="primary"
        label="Sales in all booths"
        figure={money(salesCents)}
        hint={formatRange(range)}
        onPress={() => openSales('Sales in all booths', reported)}
      />
      <Heading>Independent booths</Heading>
    </>
  );
}
