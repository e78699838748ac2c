import type { Month } from '@booth/core/calendar';
import { expenseKinds, type Expense } from '@booth/core/records';
import { expenseKindNames } from '@booth/core/reports/expenses';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { DayField } from '@/components/DayField';
import { MoneyField } from '@/components/MoneyField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useRefusalOf } from '@/hooks/useSync';
import { AmountChange } from './AmountChange';
import { expenseLooks } from './expenseLooks';
import { RepeatFields } from './RepeatFields';
import { useExpenseForm } from './useExpenseForm';

const kindChoices = expenseKinds.map((kind) => ({
  value: kind,
  label: expenseKindNames[kind],
  ...expenseLooks[kind],
}));

export function ExpenseForm({ expense, month }: { expense: Expense | undefined; month: Month | undefined }) {
  const { form, booths, isSecondRent, save, remove } = useExpenseForm(expense, month);
  const { values, errors, change } = form;
  const { shownMonth, fromMonth } = values;
  const refusal = useRefusalOf(expense?.id);
  const problem = errors.form ?? refusal;
  return (
    <Screen
      title={expense ? 'Edit expense' : 'Add expense'}
      subtitle={booths.find(({ id }) => id === values.boothId)?.name}
      footer={
        <>
          {problem && <Notice tone="red" message={problem} />}
          <Button label="Save" busy={form.isSaving} onPress={save} />
        </>
      }
    >
      <Card>
        {booths.length !== 1 && (
          <ChoiceChips
            label="Booth"
            options={booths.map(({ id, name, archived }) => ({
              value: id,
              label: archived ? `${name} (archived)` : name,
            }))}
            value={values.boothId}
            error={errors.boothId}
            onChange={(boothId) => change({ boothId })}
          />
        )}
        <ChoiceChips
          label="What for"
          options={kindChoices}
          value={values.kind}
          onChange={(kind) => change(expense ? { kind } : { kind, monthly: kind === 'rent' })}
        />
        {isSecondRent && (
          <Notice
            tone="amber"
            message="This booth already has a monthly rent, and both will count. If the rent went up, change the amount of the first one instead."
          />
        )}
        <MoneyField
          label="Amount"
          value={values.amount}
          error={errors.amountCents}
          // With its months, so that a draft restored from another month's row still means the same.
          onChangeText={(amount) => change({ amount, shownMonth, fromMonth })}
        />
        {expense?.monthly && <AmountChange expense={expense} form={form} />}
        <DayField
          label={values.monthly ? 'First charged on' : 'Date'}
          value={values.spentOn}
          error={errors.spentOn}
          onChange={(spentOn) => change({ spentOn })}
        />
        <TextField
          label="Note (optional)"
          value={values.note}
          error={errors.note}
          onChangeText={(note) => change({ note })}
        />
      </Card>
      <RepeatFields form={form} isSeries={expense?.monthly ?? false} />
      {expense && (
        <Button
          label="Delete expense"
          icon="trash-outline"
          variant="plainDanger"
          onPress={() => remove(expense)}
        />
      )}
    </Screen>
  );
}
