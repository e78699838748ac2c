import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import type { BoothForm } from './useBoothForm';

export function BoothNameFields({ form, onSubmit }: { form: BoothForm; onSubmit: () => void }) {
  const keyboard = { autoCapitalize: 'words', enterKeyHint: 'done', onSubmitEditing: onSubmit } as const;
  return (
    <>
      {form.errors.form && <Notice tone="red" message={form.errors.form} />}
      <TextField label="Booth name" placeholder="Booth 12" {...keyboard} {...form.field('name')} />
      <TextField
        label="Location (optional)"
        placeholder="The mall, town or aisle"
        {...keyboard}
        {...form.field('label')}
      />
    </>
  );
}
