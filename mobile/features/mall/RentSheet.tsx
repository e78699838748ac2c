import { addMonths, monthOf, sameDayIn } from '@booth/core/calendar';
import { formatMonth } from '@booth/core/localTime';
import type { Rent } from '@booth/core/mall/records';
import { plainAmount } from '@booth/core/money';
import { DayField } from '@/components/DayField';
import { MoneyField } from '@/components/MoneyField';
import type { BoothBooks } from './boothBooks';
import { FormSheet, type DeskSheetProps } from './FormSheet';
import { MallMonthField } from './MallMonthField';
import { useMallForm } from './useMallForm';

/** A new rent starts as the latest one, a month on. */
export function RentSheet({
  desk,
  boothId,
  account,
  rent,
  onClose,
}: BoothBooks & DeskSheetProps & { rent?: Rent }) {
  const model = rent ?? account.rents[0];
  const periodMonth = rent?.periodMonth ?? (model ? addMonths(model.periodMonth, 1) : monthOf(desk.today));
  const form = useMallForm(
    {
      periodMonth,
      amountCents: model ? plainAmount(model.amountCents) : '',
      dueDate:
        rent?.dueDate ??
        (model ? sameDayIn(addMonths(monthOf(model.dueDate), 1), model.dueDate) : desk.today),
    },
    (values, read) =>
      desk.api.setRent({ ...values, boothId, amountCents: read.amount('amountCents', values.amountCents) }),
    onClose,
  );
  const isTaken = account.rents.some((other) => other.periodMonth === form.values.periodMonth);
  return (
    <FormSheet
      title={rent ? `Rent for ${formatMonth(periodMonth)}` : 'Set rent'}
      submitLabel="Save rent"
      form={form}
      onClose={onClose}
    >
      {!rent && (
        <MallMonthField
          hint={isTaken ? 'This month has a rent, which saving replaces.' : undefined}
          {...form.choice('periodMonth')}
        />
      )}
      <MoneyField label="Amount" {...form.text('amountCents')} />
      <DayField label="Due date" {...form.choice('dueDate')} />
    </FormSheet>
  );
}
