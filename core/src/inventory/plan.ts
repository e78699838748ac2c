/** A change to many items is planned first, so that the vendor can be told which it leaves alone, and why. */
import type { Item } from '../records';
import type { CommandOf } from '../schemas/commands';

export type ItemChange = Omit<CommandOf<'item.update'>, 'type' | 'id'>;

export interface SkippedItem {
  itemId: string;
  reason: string;
}

export interface Plan {
  commands: CommandOf<'item.update'>[];
  skipped: SkippedItem[];
}

/** `decide` gives an item's changes in order, none if it is already as wanted, or the reason to skip it. */
export function planFor<Subject extends { id: string }>(
  items: readonly Subject[],
  decide: (item: Subject) => ItemChange[] | string,
): Plan {
  const plan: Plan = { commands: [], skipped: [] };
  for (const item of items) {
    const decision = decide(item);
    if (typeof decision === 'string') plan.skipped.push({ itemId: item.id, reason: decision });
    else for (const change of decision) plan.commands.push({ type: 'item.update', id: item.id, ...change });
  }
  return plan;
}

export function whyNotInStock({ status }: Item): string | undefined {
  if (status === 'sold') return 'It is sold.';
  return status === 'removed' ? 'It is removed.' : undefined;
}
