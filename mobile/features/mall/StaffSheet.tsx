import { ChoiceChips } from '@/components/ChoiceChips';
import { TextField } from '@/components/TextField';
import { FormSheet, type DeskSheetProps } from './FormSheet';
import { useMallForm } from './useMallForm';

const roles = [
  { value: 'staff', label: 'Staff' },
  { value: 'manager', label: 'Manager' },
] as const;

export function StaffSheet({ desk, onClose }: DeskSheetProps) {
  const initial = { email: '', role: 'staff' as (typeof roles)[number]['value'] };
  const form = useMallForm(initial, (values) => desk.api.addStaff(values), onClose);
  return (
    <FormSheet title="Add staff" submitLabel="Add to the mall" form={form} onClose={onClose}>
      <TextField
        label="Email"
        hint="They get the Mall tab when they sign in with this address."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.text('email')}
      />
      <ChoiceChips
        label="Role"
        hint="Staff record sales. Managers can change everything."
        options={roles}
        {...form.choice('role')}
      />
    </FormSheet>
  );
}
