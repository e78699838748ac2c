import { formatDay, formatMonth } from '@booth/core/localTime';
import type { Payout } from '@booth/core/mall/records';
import type { Booth } from '@booth/core/records';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { Amount } from '../money/Amount';
import { NewestFew } from './NewestFew';

export function Payouts({ booths, payouts }: { booths: readonly Booth[]; payouts: readonly Payout[] }) {
  const newestFirst = [...payouts].sort((a, b) => (a.paidAt + a.createdAt < b.paidAt + b.createdAt ? 1 : -1));
  const boothName = (boothId: string) => booths.length > 1 && booths.find(({ id }) => id === boothId)?.name;
  return (
    <SectionCard title="Payouts" tone="green">
      <NewestFew
        entries={newestFirst}
        whenEmpty="Payouts show here when your mall posts them."
        moreLabel="Show earlier payouts"
      >
        {({ id, boothId, periodMonth, paidAt, note, amountCents }) => (
          <Row
            key={id}
            title={formatMonth(periodMonth)}
            hint={[`Paid ${formatDay(paidAt)}`, boothName(boothId), note].filter(Boolean).join(' · ')}
            trailing={<Amount cents={amountCents} />}
          />
        )}
      </NewestFew>
    </SectionCard>
  );
}
