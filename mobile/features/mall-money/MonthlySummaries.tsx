import { formatMonth } from '@booth/core/localTime';
import { groupThousands } from '@booth/core/money';
import type { MallSummary } from '@booth/core/reports/mallSummaries';
import { Divider } from '@/components/Divider';
import { FactRow } from '@/components/FactRow';
import { Heading } from '@/components/Heading';
import { SectionCard } from '@/components/SectionCard';
import { Stack } from '@/components/Stack';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { NewestFew } from './NewestFew';

export function MonthlySummaries({ summaries }: { summaries: readonly MallSummary[] }) {
  const money = useMoneyFormat();
  return (
    <SectionCard title="Monthly summaries" tone="blue">
      <NewestFew
        entries={summaries}
        whenEmpty="A month shows here once it has a sale, a payout or rent."
        moreLabel="Show earlier months"
      >
        {(summary) => (
          <Stack key={summary.month} role="group" aria-label={formatMonth(summary.month)} gap="sm">
            <Divider />
            <Heading level={3} variant="strong">
              {formatMonth(summary.month)}
            </Heading>
            <FactRow label="Number of sales" value={groupThousands(summary.saleCount)} />
            <FactRow label="Sales" value={money(summary.salesCents)} />
            <FactRow label="Fees" value={money(summary.feeCents)} />
            <FactRow label="Payouts" value={money(summary.payoutCents)} />
            <FactRow label="Rent" value={money(summary.rentCents)} />
            <FactRow label="Credits applied" value={money(summary.creditsAppliedCents)} />
          </Stack>
        )}
      </NewestFew>
    </SectionCard>
  );
}
