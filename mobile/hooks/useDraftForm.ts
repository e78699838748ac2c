import type { Command } from '@booth/core/schemas/commands';
import { useRef, useState } from 'react';
import { newId } from '@/lib/device/newId';
import { FieldReader, type FieldErrors } from '@/lib/forms/fieldReader';
import { useKept } from './useKept';
import { useSave } from './useSave';

// Most saves are over sooner, and a spinner would only flash.
const spinnerDelayMs = 200;

interface Draft<Values> {
  /** Kept with the draft, so that a save followed by a crash cannot create the record twice. */
  id: string;
  /** Only what was touched, so that the rest follows the record as it syncs. */
  typed: Partial<Values>;
}

export interface DraftForm<Values> {
  /** The id for the record that this form creates. */
  id: string;
  values: Values;
  isDirty: boolean;
  /** The form opened with input left from earlier. */
  wasRestored: boolean;
  /** A save is taking long enough to notice. */
  isSaving: boolean;
  errors: FieldErrors;
  /** Resolves once the draft is stored, which matters before opening the camera. */
  change(typed: Partial<Values>): Promise<void>;
  discard(): void;
  /**
   * Saves what `build` returns, unless a field is at fault. True once saved. A form that leaves in `onSaved` is
   * never drawn blank on its way out.
   */
  submit(build: (read: FieldReader) => Command | Command[], onSaved?: () => void): Promise<boolean>;
}

/** A form whose input survives a restart and a refusal, and which a double tap saves once. */
export function useDraftForm<Values extends object>(name: string, initial: Values): DraftForm<Values> {
  const save = useSave();
  const [draft, keepDraft] = useKept<Draft<Values>>(`draft/${name}`);
  const [id, setId] = useState(() => draft?.id ?? newId());
  const [wasRestored, setWasRestored] = useState(draft !== undefined);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [isSaving, setIsSaving] = useState(false);
  const isSubmitting = useRef(false);

  // Declared apart from the values, so that the compiler keeps it, and a key draws only its own field again.
  function change(typed: Partial<Values>) {
    // A typed "price" is the command's "priceCents", so a field's error goes when it is retyped.
    const isRetyped = (field: string) => Object.keys(typed).some((typedName) => field.startsWith(typedName));
    if (Object.keys(errors).some(isRetyped)) {
      setErrors(Object.fromEntries(Object.entries(errors).filter(([field]) => !isRetyped(field))));
    }
    return keepDraft((latest) => ({ id, typed: { ...latest?.typed, ...typed } }));
  }

  function discard() {
    void keepDraft(undefined);
    setId(newId());
    setWasRestored(false);
    setErrors({});
  }

  async function submit(build: (read: FieldReader) => Command | Command[], onSaved?: () => void) {
    if (isSubmitting.current) return false;
    const read = new FieldReader();
    const commands = build(read);
    if (Object.keys(read.errors).length > 0) {
      setErrors(read.errors);
      return false;
    }

    isSubmitting.current = true;
    const spinner = setTimeout(() => setIsSaving(true), spinnerDelayMs);
    const result = await save(commands);
    clearTimeout(spinner);
    isSubmitting.current = false;
    setIsSaving(false);
    if (result.ok) {
      discard();
      onSaved?.();
    } else {
      const { field = 'form', message } = result.refusal;
      const shownAt = field === 'id' ? 'form' : field;
      setErrors({ [shownAt]: message });
    }
    return result.ok;
  }

  return {
    id,
    values: { ...initial, ...draft?.typed },
    isDirty: draft !== undefined,
    wasRestored,
    isSaving,
    errors,
    change,
    discard,
    submit,
  };
}
