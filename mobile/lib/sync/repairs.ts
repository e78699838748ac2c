/** What a vendor can do about a change the server refused. A mended entry keeps its place, under a new key. */
import { limits } from '@booth/core/limits';
import type { Command } from '@booth/core/schemas/commands';
import { dependantsOf, hasFailed, isCreate, isDelete, pending, type OutboxEntry } from './entry';
import type { Rewrite } from './outbox';
import type { Replica } from './replica';
import type { SaveTools } from './save';

type Ids = Pick<SaveTools, 'newId'>;

const resent = (entry: OutboxEntry, ids: Ids, command = entry.command): OutboxEntry => ({
  ...entry,
  key: ids.newId(),
  command,
  delivery: pending,
});

const failedEntry = (replica: Replica, key: string) =>
  replica.outbox.entries.find((entry) => entry.key === key && hasFailed(entry));

/** Editing a failed record is how it is fixed, and deleting one that never arrived withdraws it. */
export async function mendFailedEntries(
  replica: Replica,
  tools: SaveTools,
  saved: OutboxEntry[],
): Promise<void> {
  for (const failed of replica.outbox.entries.filter(hasFailed)) {
    const later = saved.map(({ command }) => command).filter(({ id }) => id === failed.command.id);
    const edits = later.filter(({ type }) => type.endsWith('.update'));

    if (later.some(isDelete)) {
      await discardEntry(replica, tools, failed.key, 'drop');
    } else if (edits.length > 0 && (isCreate(failed.command) || failed.command.type.endsWith('.update'))) {
      // Through JSON, so that a field left undefined does not wipe the value it was refused with.
      const fields: unknown = Object.assign({}, ...JSON.parse(JSON.stringify([failed.command, ...edits])));
      const mended = tools.parse({ ...(fields as Command), type: failed.command.type });
      if (mended.ok)
        await replaceFailed(replica, failed.key, (entry) => resent(entry, tools, mended.command));
    }
  }
}

function replaceFailed(replica: Replica, key: string, change: Rewrite): Promise<void> {
  const failed = failedEntry(replica, key);
  return replica.rewrite((entry) => (entry === failed ? change(entry) : entry));
}

export function retryEntry(replica: Replica, ids: Ids, key: string): Promise<void> {
  return replaceFailed(replica, key, (entry) => resent(entry, ids));
}

/** No edit can do this, since an item never moves out of a mall's booth. */
export function sendFindToBooth(replica: Replica, ids: Ids, key: string, boothId: string): Promise<void> {
  return replaceFailed(replica, key, (entry) =>
    entry.command.type === 'item.create' ? resent(entry, ids, { ...entry.command, boothId }) : entry,
  );
}

/** For a sale whose item another phone has removed. */
export function restoreSoldItem(replica: Replica, ids: Ids, key: string): Promise<void> {
  return replaceFailed(replica, key, (entry) => {
    const id = entry.command.type === 'sale.create' && entry.command.itemId;
    if (!id) return entry;
    const restoring = resent({ ...entry, rowIds: [id] }, ids, {
      type: 'item.update',
      id,
      status: 'available',
    });
    return [restoring, resent(entry, ids)];
  });
}

/** The sale under its item's title and cost, no longer counted against stock. */
function withoutItem(replica: Replica, ids: Ids, entry: OutboxEntry): OutboxEntry {
  const { command } = entry;
  if (command.type !== 'sale.create' || !command.itemId) return entry;
  const item = replica.view.books.lastKnown('items', command.itemId);
  const lineCost = item?.costCents == null ? null : item.costCents * (command.quantity ?? 1);
  const freeText: Command = {
    ...command,
    itemId: null,
    freeTitle: item?.title ?? command.freeTitle ?? 'Unlisted item',
    costCents: lineCost !== null && lineCost <= limits.amountCents ? lineCost : null,
  };
  return { ...resent(entry, ids, freeText), rowIds: [command.id] };
}

export function keepSaleWithoutItem(replica: Replica, ids: Ids, key: string): Promise<void> {
  return replaceFailed(replica, key, (entry) => withoutItem(replica, ids, entry));
}

/** Drops a failed entry and whatever depends on it, except that a discarded item's sales can be kept. */
export async function discardEntry(
  replica: Replica,
  ids: Ids,
  key: string,
  sales: 'keep' | 'drop',
): Promise<void> {
  const failed = failedEntry(replica, key);
  if (!failed) return;
  const dependants = new Set(dependantsOf(replica.outbox.entries, key));
  const keepsSales = sales === 'keep' && failed.command.type === 'item.create';

  // Dependants go first: were the app killed between the two steps, the failed entry would still be listed.
  await replica.rewrite((entry) => {
    if (!dependants.has(entry)) return entry;
    return keepsSales && entry.command.type.startsWith('sale.') ? withoutItem(replica, ids, entry) : null;
  });
  await replaceFailed(replica, key, () => null);
}
