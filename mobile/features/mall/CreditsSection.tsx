import { formatDay, localDay } from '@booth/core/localTime';
import { Button } from '@/components/Button';
import { FactRow } from '@/components/FactRow';
import { MoneyField } from '@/components/MoneyField';
import { SectionCard } from '@/components/SectionCard';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { BoothBooks } from './boothBooks';
import { FormSheet, type DeskSheetProps } from './FormSheet';
import { useMallForm } from './useMallForm';
import { useOpenSheet } from './useOpenSheet';

function GrantCreditSheet({ desk, boothId, onClose }: BoothBooks & DeskSheetProps) {
  const form = useMallForm(
    { amountCents: '' },
    (values, read, id) =>
      desk.api.grantCredit({ id, boothId, amountCents: read.amount('amountCents', values.amountCents) }),
    onClose,
  );
  return (
    <FormSheet title="Grant credit" submitLabel="Save credit" form={form} onClose={onClose}>
      <MoneyField
        label="Amount"
        hint="A credit cannot be taken back. Apply it by tapping a rent."
        {...form.text('amountCents')}
      />
    </FormSheet>
  );
}

export function CreditsSection(books: BoothBooks) {
  const { workCredits, creditBalanceCents } = books.account;
  const money = useMoneyFormat();
  const sheet = useOpenSheet(books.reload);
  return (
    <SectionCard
      title="Work credits"
      tone="purple"
      action={<Button label="Grant credit" variant="plain" size="small" onPress={() => sheet.open(true)} />}
    >
      <FactRow label="Left to apply" value={money(creditBalanceCents)} variant="total" />
      {workCredits.map(({ id, createdAt, amountCents }) => (
        <FactRow
          key={id}
          label={`Granted ${formatDay(localDay(new Date(createdAt)))}`}
          value={money(amountCents)}
        />
      ))}
      {sheet.which && <GrantCreditSheet {...books} onClose={sheet.close} />}
    </SectionCard>
  );
}
