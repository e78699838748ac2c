import { yearRange } from '@booth/core/calendar';
import { yearOf } from '@booth/core/reports/periods';
import { yearSections } from '@booth/core/reports/yearSections';
import { firstYear, yearSummary } from '@booth/core/reports/yearSummary';
import { useState } from 'react';
import { ChipRow } from '@/components/ChoiceChips';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { CostUnknownCard } from '@/features/money/CostUnknownCard';
import { ShareYearButton } from '@/features/money/ShareYearButton';
import { useAccountRows } from '@/features/money/useReportRows';
import { YearSectionCard } from '@/features/money/YearSectionCard';
import { useRows } from '@/hooks/useBooks';
import { useToday } from '@/hooks/useToday';

export default function YearSummaryScreen() {
  const rows = useAccountRows();
  const booths = useRows('booths');
  const today = useToday();
  const thisYear = yearOf(today);
  const [year, setYear] = useState(thisYear);
  const years = Array.from({ length: thisYear - firstYear(rows, today) + 1 }, (_, back) => ({
    value: thisYear - back,
    label: back === 0 ? `${thisYear} so far` : String(thisYear - back),
  }));
  const summary = yearSummary(rows, year, today);
  return (
    <Screen title="Year summary" subtitle="Your whole account" footer={<ShareYearButton summary={summary} />}>
      <ChipRow label="Year" options={years} value={year} onChange={setYear} />
      <CostUnknownCard count={summary.costUnknownCount} range={yearRange(year)} booths={booths} />
      {yearSections(summary).map((section) => (
        <YearSectionCard key={section.title} section={section} />
      ))}
      <Text variant="hint" color="muted" align="center">
        These are figures from your records, not tax advice.
      </Text>
    </Screen>
  );
}
