import { addMonths, monthOf, monthsBetween, sameDayIn, type Month } from '@booth/core/calendar';
import { formatMonth } from '@booth/core/localTime';
import type { Rent } from '@booth/core/mall/records';
import { plainAmount } from '@booth/core/money';
import { DayField } from '@/components/DayField';
import { MoneyField } from '@/components/MoneyField';
import type { BoothBooks } from './boothBooks';
import { FormSheet, type DeskSheetProps } from './FormSheet';
import { MallMonthField } from './MallMonthField';
import { useMallForm } from './useMallForm';

/** As far from its month as the other rent's due date is from that one's. */
const dueDateFor = (month: Month, { periodMonth, dueDate }: Pick<Rent, 'periodMonth' | 'dueDate'>) =>
  sameDayIn(addMonths(monthOf(dueDate), monthsBetween(periodMonth, month)), dueDate);

/** A new rent starts as the latest one, a month on. */
export function RentSheet({
  desk,
  boothId,
  account,
  rent,
  onClose,
}: BoothBooks & DeskSheetProps & { rent?: Rent }) {
  const [latest] = account.rents;
  const periodMonth = rent?.periodMonth ?? (latest ? addMonths(latest.periodMonth, 1) : monthOf(desk.today));
  const model = rent ?? latest;
  const form = useMallForm(
    {
      periodMonth,
      amountCents: model ? plainAmount(model.amountCents) : '',
      dueDate: model ? dueDateFor(periodMonth, model) : desk.today,
    },
    (values, read) =>
      desk.api.setRent({ ...values, boothId, amountCents: read.amount('amountCents', values.amountCents) }),
    onClose,
  );
  const [month, dueDate] = [form.choice('periodMonth'), form.choice('dueDate')];
  const rentOf = (month: Month) => account.rents.find((other) => other.periodMonth === month);
  const replaced = rentOf(month.value);

  function changeMonth(chosen: Month) {
    month.onChange(chosen);
    dueDate.onChange(dueDateFor(chosen, rentOf(chosen) ?? form.values));
  }

  return (
    <FormSheet
      title={rent ? `Rent for ${formatMonth(periodMonth)}` : 'Set rent'}
      submitLabel="Save rent"
      form={form}
      onClose={onClose}
    >
      {!rent && (
        <MallMonthField
          hint={replaced ? 'This month has a rent, which saving replaces.' : undefined}
          {...month}
          onChange={changeMonth}
        />
      )}
      <MoneyField
        label="Amount"
        hint={replaced?.status === 'paid' ? 'This rent is paid. A higher amount marks it unpaid.' : undefined}
        {...form.text('amountCents')}
      />
      <DayField label="Due date" {...dueDate} />
    </FormSheet>
  );
}
