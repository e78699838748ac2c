import type { Item } from '@booth/core/records';
import { useState } from 'react';
import { useSave } from '@/hooks/useSave';
import { splitLot, type Lot } from './lot';
import type { ChangeRun } from './run';

export type LotForm = ReturnType<typeof useLot>;

export function useLot(lot: Lot | null, finds: readonly Item[], changeRun: ChangeRun) {
  const save = useSave();
  const [attempt, setAttempt] = useState<{ refusal?: string }>();
  const outcome = lot && finds.length > 0 ? splitLot(lot, finds) : undefined;

  function change(next: Lot | null) {
    setAttempt(undefined);
    void changeRun({ lot: next });
  }

  /** Resolves to why the shares could not be saved, if they could not. */
  async function saveShares(): Promise<string | undefined> {
    if (!outcome) return undefined;
    const result = outcome.ok ? await save(outcome.commands) : undefined;
    const refusal = result?.ok === false ? result.refusal.message : undefined;
    setAttempt({ refusal });
    return outcome.ok ? refusal : outcome.message;
  }

  return { lot, outcome, attempt, change, saveShares };
}
