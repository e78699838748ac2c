import type { Rent } from '@booth/core/mall/records';
import { plainAmount } from '@booth/core/money';
import { FactRow } from '@/components/FactRow';
import { MoneyField } from '@/components/MoneyField';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { BoothBooks } from './boothBooks';
import { FormSheet, type DeskSheetProps } from './FormSheet';
import { useMallForm } from './useMallForm';

export function ApplyCreditsSheet({
  desk,
  account,
  rent,
  onClose,
}: BoothBooks & DeskSheetProps & { rent: Rent }) {
  const money = useMoneyFormat();
  const availableCents = rent.creditsAppliedCents + account.creditBalanceCents;
  const form = useMallForm(
    { creditsAppliedCents: plainAmount(Math.min(rent.amountCents, availableCents)) },
    (values, read) =>
      desk.api.changeRent(rent.id, {
        creditsAppliedCents: read.amount('creditsAppliedCents', values.creditsAppliedCents),
      }),
    onClose,
  );
  return (
    <FormSheet title="Apply credits" submitLabel="Save credits" form={form} onClose={onClose}>
      <FactRow label="Rent" value={money(rent.amountCents)} />
      <FactRow label="Credit available" value={money(availableCents)} />
      <MoneyField
        label="Credits on this rent"
        hint="Enter 0 to take them off."
        {...form.text('creditsAppliedCents')}
      />
    </FormSheet>
  );
}
