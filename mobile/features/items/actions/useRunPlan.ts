import type { Plan, SkippedItem } from '@booth/core/inventory/plan';
import { planUndo, type Undoable } from '@booth/core/inventory/undo';
import { nameItems } from '@booth/core/inventory/words';
import type { Item } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import { showToast } from '@/components/Toast';
import { useSave } from '@/hooks/useSave';
import { useAppStore } from '@/hooks/useStore';
import { useIsIndependent } from '../useIsIndependent';

export interface Telling {
  /** The toast, given the name of what changed: “Lamp”, or 12 items. */
  done: (what: string) => string;
  canUndo?: boolean;
  /** Runs before the vendor is told, so that a screen can close first. */
  onSaved?: () => void;
}

/** The toast's button, given the changed items as they were before. */
type Offer = (changed: readonly Item[]) => { label: string; onPress: () => void } | undefined;

/** Returns a function that saves a plan, says what it did, and names each item that it could not change. */
export function useRunPlan() {
  const save = useSave();
  const store = useAppStore();
  const navigation = useNavigation();
  const isIndependent = useIsIndependent();
  const itemNow = (id: string) => store.getState().sync.books.row('items', id);

  function tellSkipped(skipped: SkippedItem[], changedAny: boolean) {
    const [first] = skipped;
    if (!first) return;
    if (changedAny || skipped.length > 1) return navigation.navigate('ItemsNotChanged', { skipped });
    const title = itemNow(first.itemId)?.title ?? 'That item';
    showToast({ tone: 'amber', message: `“${title}” was left as it is. ${first.reason}` });
  }

  /** False if nothing could be stored. */
  async function carryOut(
    { commands, skipped }: Plan,
    { done, onSaved }: Telling,
    offer?: Offer,
  ): Promise<boolean> {
    const planned = new Map(commands.map(({ id }) => [id, itemNow(id)]));
    const result = await save(commands, { onRefusal: 'skip' });
    if (!result.ok) {
      showToast({ tone: 'red', message: result.refusal.message });
      return false;
    }

    const refused = result.skipped.map(({ index, message }) => ({
      itemId: commands[index]?.id ?? '',
      reason: message,
    }));
    for (const { itemId } of refused) planned.delete(itemId);
    const changed = [...planned.values()].filter((item) => item !== undefined);

    onSaved?.();
    if (changed.length > 0) {
      showToast({ message: done(nameItems(changed)), action: offer?.(changed) });
    } else if (skipped.length + refused.length === 0) {
      showToast({ tone: 'blue', message: 'Nothing needed changing.' });
    }
    tellSkipped([...skipped, ...refused], changed.length > 0);
    return true;
  }

  function undoFor(changed: readonly Item[]) {
    const undoables = changed.filter(isIndependent).flatMap((before): Undoable[] => {
      const after = itemNow(before.id);
      return after ? [{ id: before.id, before, after }] : [];
    });
    const onPress = () => void carryOut(planUndo(undoables, itemNow), { done: (what) => `Put back ${what}` });
    return undoables.length > 0 ? { label: 'Undo', onPress } : undefined;
  }

  return (plan: Plan, telling: Telling) => carryOut(plan, telling, telling.canUndo ? undoFor : undefined);
}
