import type { MallBooth } from '@booth/core/mall/wire';
import { TextField } from '@/components/TextField';
import { FormSheet, type DeskSheetProps } from './FormSheet';
import { useMallForm } from './useMallForm';

export function BoothSheet({ desk: { api }, booth, onClose }: DeskSheetProps & { booth?: MallBooth }) {
  const form = useMallForm(
    { name: booth?.name ?? '', label: booth?.label ?? '' },
    (values, _read, id) => (booth ? api.changeBooth(booth.id, values) : api.addBooth({ id, ...values })),
    onClose,
  );
  return (
    <FormSheet
      title={booth ? 'Rename booth' : 'Add booth'}
      submitLabel="Save booth"
      form={form}
      onClose={onClose}
    >
      <TextField label="Booth name" placeholder="Booth 12" autoCapitalize="words" {...form.text('name')} />
      <TextField
        label="Location (optional)"
        hint="Printed on the booth’s price tags"
        {...form.text('label')}
      />
    </FormSheet>
  );
}
