import { planMove, planRemoval, planRestore, planStatus, planTagging } from '@booth/core/inventory/bulk';
import { planMarkdownEnd } from '@booth/core/inventory/markdown';
import { nameItems, statusLabels } from '@booth/core/inventory/words';
import type { Booth, Item, RemovalReason } from '@booth/core/records';
import { isInStock } from '@booth/core/stock';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsIndependent } from '../useIsIndependent';
import { useRunPlan } from './useRunPlan';

export type ItemChanges = ReturnType<typeof useItemChanges>;

/** The changes that work alike on one item and on many. */
export function useItemChanges(items: readonly Item[], onSaved?: () => void) {
  const { runPlan } = useRunPlan();
  const confirm = useConfirm();
  const isIndependent = useIsIndependent();

  async function remove(reason: RemovalReason | null) {
    const inMall = items.filter((item) => isInStock(item) && !isIndependent(item));
    const mayRemove =
      inMall.length === 0 ||
      (await confirm({
        title: `Remove ${nameItems(inMall)}?`,
        message: 'What you remove from a mall booth cannot be brought back.',
        confirmLabel: 'Remove',
        icon: 'archive-outline',
        tone: 'red',
      }));
    if (!mayRemove) return;
    await runPlan(planRemoval(items, reason), { done: (what) => `Removed ${what}`, canUndo: true, onSaved });
  }

  return {
    remove,
    mark: (status: 'available' | 'offBooth') =>
      runPlan(planStatus(items, status), {
        done: (what) => `Marked ${what} ${statusLabels[status].toLowerCase()}`,
        onSaved,
      }),
    move: (booth: Booth) =>
      runPlan(planMove(items, booth.id), { done: (what) => `Moved ${what} to ${booth.name}`, onSaved }),
    tag: (tags: string[]) => runPlan(planTagging(items, tags), { done: (what) => `Tagged ${what}`, onSaved }),
    restore: () => runPlan(planRestore(items), { done: (what) => `Restored ${what}`, onSaved }),
    endMarkdown: () =>
      runPlan(planMarkdownEnd(items), {
        done: (what) => `Put ${what} back to full price`,
        canUndo: true,
        onSaved,
      }),
  };
}
