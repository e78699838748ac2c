/** What a vendor can do about a change the server refused. A mended entry keeps its place, under a new key. */
import { limits } from '@booth/core/limits';
import type { Command } from '@booth/core/schemas/commands';
import { dependantsOf, hasFailed, isCreate, isDelete, isSaleEdit, pending, type OutboxEntry } from './entry';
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

// Through JSON, so that a field left undefined does not wipe the value it was refused with.
const withEdits = (command: Command, edits: readonly Command[]): Command =>
  Object.assign({}, ...JSON.parse(JSON.stringify([command, ...edits])), { type: command.type });

/** The edits that waited behind a refused sale go again as one with it. A return stays a step of its own. */
function replaceFailed(replica: Replica, key: string, change: Rewrite): Promise<void> {
  const failed = failedEntry(replica, key);
  const edits = dependantsOf(replica.outbox.entries, key).filter(
    ({ command }) => command.id === failed?.command.id && isSaleEdit(command) && !('returnedOn' in command),
  );
  const commands = edits.map(({ command }) => command);
  return replica.rewrite((entry) => {
    if (entry === failed) return change({ ...entry, command: withEdits(entry.command, commands) });
    return edits.includes(entry) ? [] : entry;
  });
}

const drop = (replica: Replica, dropped: OutboxEntry) =>
  replica.rewrite((entry) => (entry === dropped ? [] : entry));

/** Editing a failed record is how it is fixed, and deleting one that never arrived withdraws it. */
export async function mendFailedEntries(
  replica: Replica,
  tools: SaveTools,
  saved: OutboxEntry[],
): Promise<void> {
  for (const failed of replica.outbox.entries.filter(hasFailed)) {
    const { key, command } = failed;
    const later = saved.map((entry) => entry.command).filter(({ id }) => id === command.id);
    const edits = later.filter(({ type }) => type.endsWith('.update'));

    if (later.some(isDelete)) {
      await (isCreate(command) ? discardEntry(replica, tools, key, 'drop') : drop(replica, failed));
    } else if (edits.length > 0 && (isCreate(command) || command.type.endsWith('.update'))) {
      await replaceFailed(replica, key, (entry) => {
        const mended = tools.parse(withEdits(entry.command, edits));
        return mended.ok ? resent(entry, tools, mended.command) : entry;
      });
    }
  }
}

export function retryEntry(replica: Replica, ids: Ids, key: string): Promise<void> {
  return replaceFailed(replica, key, (entry) => resent(entry, ids));
}

/** No edit can do this for a find, since an item never moves out of a mall's booth. */
export function sendToBooth(replica: Replica, ids: Ids, key: string, boothId: string): Promise<void> {
  return replaceFailed(replica, key, (entry) =>
    'boothId' in entry.command ? resent(entry, ids, { ...entry.command, boothId }) : entry,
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
    return keepsSales && entry.command.type.startsWith('sale.') ? withoutItem(replica, ids, entry) : [];
  });
  await drop(replica, failed);
}
