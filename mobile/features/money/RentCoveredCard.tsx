import { monthOf, type Month } from '@booth/core/calendar';
import { monthName } from '@booth/core/localTime';
import { rentCovered } from '@booth/core/reports/rentCovered';
import type { ReportRows } from '@booth/core/reports/rows';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { Inline } from '@/components/Stack';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useToday } from '@/hooks/useToday';

export function RentCoveredCard({ rows, month }: { rows: ReportRows; month: Month }) {
  const money = useMoneyFormat();
  const isOver = month < monthOf(useToday());
  const cover = rentCovered(rows, month);
  if (!cover) return null;
  const { rentCents, coveredCents, toGoCents } = cover;
  return (
    <Card>
      <Inline>
        <Heading>{monthName(month)} rent</Heading>
        <Inline>
          {toGoCents === 0 ? (
            <Pill tone="green" icon="checkmark-circle" label="Rent covered" />
          ) : (
            <Pill tone="amber" label={`${money(toGoCents)} ${isOver ? 'short' : 'to go'}`} />
          )}
        </Inline>
      </Inline>
      <ProgressBar
        label={`Net covers ${money(coveredCents)} of ${money(rentCents)}`}
        fraction={coveredCents / rentCents}
      />
    </Card>
  );
}
