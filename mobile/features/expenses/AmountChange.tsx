import { monthOf } from '@booth/core/calendar';
import { formatMonth } from '@booth/core/localTime';
import type { Expense } from '@booth/core/records';
import { amountIn } from '@booth/core/reports/expenses';
import { Button } from '@/components/Button';
import { FactRow } from '@/components/FactRow';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { DraftForm } from '@/hooks/useDraftForm';
import { changesSeriesAmount, type ExpenseDraft } from './expenseDraft';
import { MonthField } from '@/components/MonthField';

/** A series' amounts so far, and the month from which a newly typed one applies. */
export function AmountChange({ expense, form }: { expense: Expense; form: DraftForm<ExpenseDraft> }) {
  const money = useMoneyFormat();
  const { fromMonth, spentOn } = form.values;
  const firstMonth = monthOf(spentOn);
  const laterMonths = expense.amountChanges
    .map((change) => change.fromMonth)
    .filter((month) => month > firstMonth);
  return (
    <>
      {changesSeriesAmount(expense, form.values) && (
        <>
          <MonthField
            label="New amount starts in"
            hint={
              fromMonth > firstMonth
                ? 'Earlier months keep their amount.'
                : 'Every month gets the new amount.'
            }
            value={fromMonth}
            earliest={firstMonth}
            error={form.errors.fromMonth}
            onChange={(month) => form.change({ fromMonth: month })}
          />
          {fromMonth > firstMonth && (
            <Button
              label="Correct it from the start"
              variant="plain"
              size="small"
              onPress={() => form.change({ fromMonth: firstMonth })}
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
