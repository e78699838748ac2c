import { addMonths, monthOf } from '@booth/core/calendar';
import { parseAmount } from '@booth/core/money';
import { DayField } from '@/components/DayField';
import { FactRow } from '@/components/FactRow';
import { MoneyField } from '@/components/MoneyField';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { BoothBooks } from './boothBooks';
import { FormSheet, type DeskSheetProps } from './FormSheet';
import { MallMonthField } from './MallMonthField';
import { useMallForm } from './useMallForm';

export function PayoutSheet({ desk, boothId, account, onClose }: BoothBooks & DeskSheetProps) {
  const money = useMoneyFormat();
  const form = useMallForm(
    { periodMonth: addMonths(monthOf(desk.today), -1), amountCents: '', paidAt: desk.today, note: '' },
    (values, read, id) =>
      desk.api.postPayout({
        ...values,
        id,
        boothId,
        amountCents: read.amount('amountCents', values.amountCents),
      }),
    onClose,
  );
  const summary = account.months.find(({ month }) => month === form.values.periodMonth);
  const earnedCents = summary ? summary.salesCents - summary.feeCents : 0;
  const paidCents = summary?.payoutCents ?? 0;
  const typed = parseAmount(form.values.amountCents);
  const excessCents = typed.ok && typed.cents ? paidCents + typed.cents - earnedCents : 0;
  return (
    <FormSheet title="Post payout" submitLabel="Save payout" form={form} onClose={onClose}>
      <MallMonthField {...form.choice('periodMonth')} />
      <Stack gap="xs">
        <FactRow label="Sales less fees" value={money(earnedCents)} />
        <FactRow label="Already paid out" value={money(paidCents)} />
      </Stack>
      <MoneyField label="Amount" {...form.text('amountCents')} />
      {excessCents > 0 && (
        <Notice
          tone="amber"
          message={`The month’s payouts would be ${money(excessCents)} more than its sales less fees. Check the month and the amount.`}
        />
      )}
      <DayField label="Paid on" {...form.choice('paidAt')} />
      <TextField label="Note (optional)" placeholder="Check number" {...form.text('note')} />
    </FormSheet>
  );
}
