import { monthOf } from '@booth/core/calendar';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useToday } from '@/hooks/useToday';
import type { ExpenseDraft } from './expenseDraft';
import { MonthField } from '@/components/MonthField';

interface RepeatFieldsProps {
  form: DraftForm<ExpenseDraft>;
  /** A saved series can only be ended: switching it off would wipe its past charges. */
  isSeries: boolean;
}

export function RepeatFields({ form, isSeries }: RepeatFieldsProps) {
  const today = useToday();
  const { monthly, endMonth, spentOn } = form.values;
  return (
    <Card>
      {!isSeries && (
        <SwitchRow
          label="Repeat every month"
          hint="Each charge counts once its day has come."
          value={monthly}
          onChange={(repeats) => form.change({ monthly: repeats })}
        />
      )}
      {monthly && (
        <SwitchRow
          label="Set a last month"
          hint="Otherwise it is charged every month from now on."
          value={endMonth !== null}
          onChange={(ends) =>
            form.change({ endMonth: ends ? monthOf(spentOn > today ? spentOn : today) : null })
          }
        />
      )}
      {monthly && endMonth !== null && (
        <MonthField
          label="Last month charged"
          value={endMonth}
          earliest={monthOf(spentOn)}
          error={form.errors.endMonth}
          onChange={(month) => form.change({ endMonth: month })}
        />
      )}
    </Card>
  );
}
