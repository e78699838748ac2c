import type { Booth } from '@booth/core/records';
import { useDraftForm } from '@/hooks/useDraftForm';
import { changedFields } from '@/lib/forms/changedFields';

/** The fields of a new booth, or of the one given. */
export function useBoothForm(booth?: Booth) {
  const form = useDraftForm(`booth/${booth?.id ?? 'new'}`, {
    name: booth?.name ?? '',
    label: booth?.label ?? '',
    commissionPct: String(booth?.commissionPct || ''),
    cardFeePct: String(booth?.cardFeePct || ''),
  });
  const { values } = form;

  const field = (name: keyof typeof values) => ({
    value: values[name],
    error: form.errors[name],
    onChangeText: (text: string) => void form.change({ [name]: text }),
  });

  const save = () =>
    form.submit((read) => {
      const fields = {
        ...values,
        commissionPct: read.percent('commissionPct', values.commissionPct),
        cardFeePct: read.percent('cardFeePct', values.cardFeePct),
      };
      return booth
        ? { type: 'booth.update', id: booth.id, ...changedFields(booth, fields) }
        : { type: 'booth.create', id: form.id, ...fields };
    });

  return { ...form, field, save };
}

export type BoothForm = ReturnType<typeof useBoothForm>;
