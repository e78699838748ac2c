import { monthOf, type Month } from '@booth/core/calendar';
import { formatMonth } from '@booth/core/localTime';
import type { Expense } from '@booth/core/records';
import { amountIn } from '@booth/core/reports/expenses';
import { Button } from '@/components/Button';
import { FactRow } from '@/components/FactRow';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { DraftForm } from '@/hooks/useDraftForm';
import { changesKept, changesSeriesAmount, startOfAmount, type ExpenseDraft } from './expenseDraft';
import { MonthField } from '@/components/MonthField';

/** A series' amounts so far, and the month from which a newly typed one applies. */
export function AmountChange({ expense, form }: { expense: Expense; form: DraftForm<ExpenseDraft> }) {
  const money = useMoneyFormat();
  const { fromMonth, endMonth, spentOn } = form.values;
  const firstMonth = monthOf(spentOn);
  const start = startOfAmount(expense, form.values);
  const isCharged = (month: Month) => endMonth === null || month <= endMonth;
  const next = changesKept(expense, form.values).find((change) => isCharged(change.fromMonth));
  const lasting = next ? `until the change in ${formatMonth(next.fromMonth)}` : 'from then on';
  const laterMonths = expense.amountChanges
    .map((change) => change.fromMonth)
    .filter((month) => month > firstMonth && isCharged(month));
  return (
    <>
      {changesSeriesAmount(expense, form.values) && (
        <>
          <MonthField
            label="New amount starts in"
            hint={`It is charged ${lasting}.${fromMonth > firstMonth ? ' Earlier months keep their amount.' : ''}`}
            value={fromMonth}
            earliest={firstMonth}
            error={form.errors.fromMonth}
            onChange={(month) => form.change({ fromMonth: month })}
          />
          {fromMonth > start && (
            <Button
              label={`Correct it from ${start === firstMonth ? 'the start' : formatMonth(start)}`}
              variant="plain"
              size="small"
              onPress={() => form.change({ fromMonth: start })}
            />
          )}
        </>
      )}
      {laterMonths.length > 0 &&
        [firstMonth, ...laterMonths].map((month) => (
          <FactRow key={month} label={`From ${formatMonth(month)}`} value={money(amountIn(expense, month))} />
        ))}
    </>
  );
}
