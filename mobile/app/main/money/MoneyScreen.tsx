import { rangeOf, type Period } from '@booth/core/reports/periods';
import { useRef, useState } from 'react';
import { RefreshControl, type ScrollView } from 'react-native';
import { Page } from '@/components/Page';
import { MallMoney } from '@/features/mall-money/MallMoney';
import { CombinedSales } from '@/features/money/CombinedSales';
import { IndependentMoney } from '@/features/money/IndependentMoney';
import { MoreReports } from '@/features/money/MoreReports';
import { PeriodChips } from '@/features/money/PeriodChips';
import { useReportedBooths } from '@/features/money/useReportRows';
import { usePullToRefresh } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';

export default function MoneyScreen() {
  const { independent, atMalls } = useReportedBooths();
  const today = useToday();
  const refresh = usePullToRefresh();
  const scroller = useRef<ScrollView>(null);
  const [period, setPeriod] = useState<Period>('thisMonth');

  function openPeriod(chosen: Period) {
    setPeriod(chosen);
    scroller.current?.scrollTo({ y: 0 });
  }

  return (
    <Page scrollRef={scroller} refreshControl={<RefreshControl {...refresh} />}>
      {independent.length > 0 && (
        <>
          <PeriodChips period={period} today={today} onChange={setPeriod} />
          {atMalls.length > 0 && <CombinedSales range={rangeOf(period, today)} />}
          <IndependentMoney booths={independent} period={period} onOpenPeriod={openPeriod} />
        </>
      )}
      {atMalls.length > 0 && <MallMoney booths={atMalls} />}
      <MoreReports />
    </Page>
  );
}
