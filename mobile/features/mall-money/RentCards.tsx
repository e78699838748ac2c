import { formatDay, formatMonth } from '@booth/core/localTime';
import type { Rent } from '@booth/core/mall/records';
import type { Booth } from '@booth/core/records';
import { Divider } from '@/components/Divider';
import { FactRow } from '@/components/FactRow';
import { Pill } from '@/components/Pill';
import { SectionCard } from '@/components/SectionCard';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { rentLooks } from './rentLooks';

/** Every rent that a booth still owes, oldest first, or its latest when all are paid. */
function rentsToShow(rents: readonly Rent[], booth: Booth): Rent[] {
  const its = rents
    .filter(({ boothId }) => boothId === booth.id)
    .sort((a, b) => (a.periodMonth < b.periodMonth ? -1 : 1));
  const unpaid = its.filter(({ status }) => status !== 'paid');
  return unpaid.length > 0 ? unpaid : its.slice(-1);
}

export function RentCards({ booths, rents }: { booths: readonly Booth[]; rents: readonly Rent[] }) {
  const money = useMoneyFormat();
  const shown = booths.flatMap((booth) => rentsToShow(rents, booth).map((rent) => ({ ...rent, booth })));
  if (shown.length === 0) {
    return (
      <SectionCard title="Rent" tone="accent">
        <Text color="muted">Your mall has not posted any rent yet.</Text>
      </SectionCard>
    );
  }
  return shown.map(({ id, booth, periodMonth, status, amountCents, creditsAppliedCents, dueDate }) => (
    <SectionCard key={id} title={`Rent for ${formatMonth(periodMonth)}`} tone="accent">
      <Inline>
        <Pill {...rentLooks[status]} />
        <Text variant="hint" color="muted">
          {booth.name}
        </Text>
      </Inline>
      <FactRow label="Due date" value={formatDay(dueDate)} />
      <FactRow label="Amount" value={money(amountCents)} />
      <FactRow label="Credits applied" value={money(-creditsAppliedCents)} />
      <Divider />
      <FactRow
        variant="total"
        label={status === 'paid' ? 'You paid' : 'To pay'}
        value={money(amountCents - creditsAppliedCents)}
      />
    </SectionCard>
  ));
}
