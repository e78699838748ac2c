import type { Plan, SkippedItem } from '@booth/core/inventory/plan';
import { planUndo, type Undoable } from '@booth/core/inventory/undo';
import { nameItems } from '@booth/core/inventory/words';
import type { Item } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import { showToast } from '@/components/Toast';
import { useSave } from '@/hooks/useSave';
import { useAppStore } from '@/hooks/useStore';
import { useIsIndependent } from '../useIsIndependent';

export interface ItemsChanged {
  message: string;
  undoables: Undoable[];
}

export interface Telling {
  /** The toast, given the name of what changed: “Lamp”, or 12 items. */
  done: (what: string) => string;
  canUndo?: boolean;
  /** Runs before the vendor is told, so that a screen can close first. */
  onSaved?: () => void;
}

/** `runPlan` saves a plan, says what it did, and names each item that it could not change. */
export function useRunPlan() {
  const save = useSave();
  const store = useAppStore();
  const navigation = useNavigation();
  const isIndependent = useIsIndependent();
  const itemNow = (id: string) => store.getState().sync.books.row('items', id);

  function tellNoneChanged(skipped: SkippedItem[]) {
    const [first] = skipped;
    if (!first) return showToast({ tone: 'blue', message: 'Nothing needed changing.' });
    if (skipped.length > 1) return navigation.navigate('ItemsNotChanged', { skipped });
    const title = itemNow(first.itemId)?.title ?? 'That item';
    showToast({ tone: 'amber', message: `“${title}” was left as it is. ${first.reason}` });
  }

  /** A toast would be gone before a list of skipped items had been read, so that screen tells it all. */
  function tellChanged(done: ItemsChanged, skipped: SkippedItem[]) {
    if (skipped.length > 0) navigation.navigate('ItemsNotChanged', { skipped, done });
    else showToast({ message: done.message, action: undoActionFor(done) });
  }

  /** False if nothing could be stored. */
  async function runPlan({ commands, skipped }: Plan, { done, canUndo, onSaved }: Telling): Promise<boolean> {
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
    const unchanged = [...skipped, ...refused];
    const undoables = canUndo ? undoablesOf(changed) : [];
    if (changed.length > 0) tellChanged({ message: done(nameItems(changed)), undoables }, unchanged);
    else tellNoneChanged(unchanged);
    return true;
  }

  function undoablesOf(changed: readonly Item[]): Undoable[] {
    return changed.filter(isIndependent).flatMap((before) => {
      const after = itemNow(before.id);
      return after ? [{ id: before.id, before, after }] : [];
    });
  }

  function undoActionFor({ undoables }: ItemsChanged, onSaved?: () => void) {
    const onPress = () =>
      void runPlan(planUndo(undoables, itemNow), { done: (what) => `Put back ${what}`, onSaved });
    return undoables.length > 0 ? { label: 'Undo', onPress } : undefined;
  }

  return { runPlan, undoActionFor };
}
