import type { Booth } from '@booth/core/records';
import { useState } from 'react';
import { useSave } from '@/hooks/useSave';
import { newId } from '@/lib/device/newId';

const percentSpelling = /^(\d+\.?\d*|\.\d+)?$/;

/** Text that is not a number becomes one that the rules refuse, so that they give the message. */
function readPercent(typed: string): number {
  const text = typed.replace(',', '.').replace('%', '').trim();
  return percentSpelling.test(text) ? Number(text) : NaN;
}

const typedFrom = (booth: Booth | undefined) => ({
  name: booth?.name ?? '',
  label: booth?.label ?? '',
  commissionPct: String(booth?.commissionPct || ''),
  cardFeePct: String(booth?.cardFeePct || ''),
});

type FieldName = keyof ReturnType<typeof typedFrom>;

/** The fields of a new booth, or of the one given. */
export function useBoothForm(booth?: Booth) {
  const save = useSave();
  const [id] = useState(() => booth?.id ?? newId());
  const [original] = useState(() => typedFrom(booth));
  const [typed, setTyped] = useState(original);
  const [refusal, setRefusal] = useState<{ message: string; field?: string }>();
  const [saving, setSaving] = useState(false);
  const changed = (Object.keys(typed) as FieldName[]).filter((name) => typed[name] !== original[name]);

  /** Resolves to the booth's id once it is saved. */
  async function submit(): Promise<string | undefined> {
    if (booth && changed.length === 0) return id;
    const values = {
      ...typed,
      commissionPct: readPercent(typed.commissionPct),
      cardFeePct: readPercent(typed.cardFeePct),
    };
    setSaving(true);
    const result = await save(
      booth
        ? { type: 'booth.update', id, ...Object.fromEntries(changed.map((name) => [name, values[name]])) }
        : { type: 'booth.create', id, ...values },
    );
    setSaving(false);
    setRefusal(result.ok ? undefined : result.refusal);
    return result.ok ? id : undefined;
  }

  const field = (name: FieldName) => ({
    value: typed[name],
    error: refusal?.field === name ? refusal.message : undefined,
    onChangeText(text: string) {
      setTyped((latest) => ({ ...latest, [name]: text }));
      if (refusal?.field === name) setRefusal(undefined);
    },
  });

  const problem = refusal && !(refusal.field && refusal.field in typed) ? refusal.message : undefined;
  return { field, problem, saving, submit, isChanged: changed.length > 0 };
}

export type BoothForm = ReturnType<typeof useBoothForm>;
