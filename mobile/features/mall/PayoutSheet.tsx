import { addMonths, monthOf } from '@booth/core/calendar';
import { DayField } from '@/components/DayField';
import { FactRow } from '@/components/FactRow';
import { MoneyField } from '@/components/MoneyField';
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
  return (
    <FormSheet title="Post payout" submitLabel="Save payout" form={form} onClose={onClose}>
      <MallMonthField {...form.choice('periodMonth')} />
      <Stack gap="xs">
        <FactRow label="Sales less fees" value={money(summary ? summary.salesCents - summary.feeCents : 0)} />
        <FactRow label="Already paid out" value={money(summary?.payoutCents ?? 0)} />
      </Stack>
      <MoneyField label="Amount" {...form.text('amountCents')} />
      <DayField label="Paid on" {...form.choice('paidAt')} />
      <TextField label="Note (optional)" placeholder="Check number" {...form.text('note')} />
    </FormSheet>
  );
}
