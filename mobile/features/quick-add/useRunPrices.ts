import { parseAmount } from '@booth/core/money';
import type { Item } from '@booth/core/records';
import type { Command } from '@booth/core/schemas/commands';
import { useState } from 'react';
import { useSave } from '@/hooks/useSave';
import { FieldReader, type FieldErrors } from '@/lib/forms/fieldReader';
import type { ChangeRun, Run } from './run';

export type RunPrices = ReturnType<typeof useRunPrices>;

/** Prices typed down the list of finds. Each is saved when its field is left. */
export function useRunPrices(saved: readonly Item[], typed: Run['typedPrices'], changeRun: ChangeRun) {
  const save = useSave();
  const [errors, setErrors] = useState<FieldErrors>({});

  function type(id: string, text: string) {
    if (errors[id]) setErrors({ ...errors, [id]: undefined });
    void changeRun(({ typedPrices }) => ({ typedPrices: { ...typedPrices, [id]: text } }));
  }

  /** Resolves to false while any typed price cannot be saved. The others are saved all the same. */
  async function saveTyped(): Promise<boolean> {
    const read = new FieldReader();
    const commands = saved.flatMap(({ id }): Command[] => {
      const text = typed[id];
      if (text === undefined) return [];
      const priceCents = read.optionalAmount(id, text) ?? 0;
      return read.errors[id] ? [] : [{ type: 'item.update', id, priceCents }];
    });
    const result = await save(commands, { onRefusal: 'skip' });
    if (result.ok)
      for (const { index, message } of result.skipped) read.fail(commands[index]?.id ?? '', message);
    else for (const { id } of commands) read.fail(id, result.refusal.message);

    setErrors(read.errors);
    // What was typed while the save ran is still to be saved.
    const isUnsaved = ([id, text]: [string, string]) => read.errors[id] !== undefined || text !== typed[id];
    await changeRun(({ typedPrices }) => ({
      typedPrices: Object.fromEntries(Object.entries(typedPrices).filter(isUnsaved)),
    }));
    return Object.keys(read.errors).length === 0;
  }

  const finds = saved.map((find) => {
    const text = typed[find.id];
    const amount = text === undefined ? undefined : parseAmount(text);
    return amount?.ok ? { ...find, priceCents: amount.cents ?? 0 } : find;
  });

  return { finds, typed, errors, type, saveTyped };
}
