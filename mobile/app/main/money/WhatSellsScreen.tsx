import { rangeOf, type Period } from '@booth/core/reports/periods';
import { useState } from 'react';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { PeriodChips } from '@/features/money/PeriodChips';
import { useReportedBooths } from '@/features/money/useReportRows';
import { WhatSells } from '@/features/money/WhatSells';
import { WhatSits } from '@/features/money/WhatSits';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useToday } from '@/hooks/useToday';

const views = [
  { value: 'sells', label: 'What sells' },
  { value: 'sits', label: 'What sits' },
];

export default function WhatSellsScreen() {
  const { listed } = useBoothScope();
  const { name } = useReportedBooths();
  const today = useToday();
  const [view, setView] = useState('sells');
  const [period, setPeriod] = useState<Period>('thisYear');
  return (
    <Screen title="What sells, what sits" subtitle={name}>
      <Segmented label="Report" options={views} value={view} onChange={setView} />
      {view === 'sells' ? (
        <>
          <PeriodChips period={period} today={today} onChange={setPeriod} />
          <WhatSells booths={listed} range={rangeOf(period, today)} />
        </>
      ) : (
        <WhatSits booths={listed} />
      )}
    </Screen>
  );
}
