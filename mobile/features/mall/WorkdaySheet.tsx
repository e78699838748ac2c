import type { Day } from '@booth/core/calendar';
import type { Workday } from '@booth/core/mall/records';
import { ChoiceChips } from '@/components/ChoiceChips';
import { DayField } from '@/components/DayField';
import { FactRow } from '@/components/FactRow';
import { TextField } from '@/components/TextField';
import { emailOf } from './desk';
import { FormSheet, type DeskSheetProps } from './FormSheet';
import { useMallForm } from './useMallForm';

interface WorkdaySheetProps extends DeskSheetProps {
  workday?: Workday;
  /** Where the date of a new workday starts. */
  firstDay: Day;
  onSaved: (workday: Workday) => void;
}

export function WorkdaySheet({ desk, workday, firstDay, onSaved, onClose }: WorkdaySheetProps) {
  const form = useMallForm(
    { date: workday?.date ?? firstDay, shift: workday?.shift ?? '', userId: '' },
    ({ userId, ...when }, _read, id) =>
      workday ? desk.api.changeWorkday(workday.id, when) : desk.api.addWorkday({ id, ...when, userId }),
    onSaved,
  );
  const people = desk.members
    .filter(({ status }) => status === 'active')
    .map(({ userId }) => ({ value: userId, label: emailOf(desk, userId) }));

  return (
    <FormSheet
      title={workday ? 'Edit workday' : 'Add workday'}
      submitLabel="Save workday"
      form={form}
      onClose={onClose}
    >
      <DayField label="Date" {...form.choice('date')} />
      <TextField label="Shift" placeholder="10 am to 2 pm" {...form.text('shift')} />
      {workday ? (
        <FactRow label="Who works" value={emailOf(desk, workday.userId)} />
      ) : (
        <ChoiceChips label="Who works" options={people} {...form.choice('userId')} />
      )}
    </FormSheet>
  );
}
