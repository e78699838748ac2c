import type { Instant } from '@booth/core/calendar';
import type { Command } from '@booth/core/schemas/commands';
import type { Problem } from '@booth/core/wire';

export type Delivery =
  | { state: 'pending' }
  /** Accepted, and kept until a pull has reached `version`. */
  | { state: 'sent'; version: number }
  | { state: 'failed'; problem: Problem };

/** One saved change. Once it may have been sent, its command changes only together with its key. */
export interface OutboxEntry {
  key: string;
  at: Instant;
  command: Command;
  /** The rows it changed when it was saved, such as a sale and its item. */
  rowIds: string[];
  delivery: Delivery;
}

export const pending: Delivery = { state: 'pending' };

export const isPending = (entry: OutboxEntry): boolean => entry.delivery.state === 'pending';

export const hasFailed = (entry: OutboxEntry): boolean => entry.delivery.state === 'failed';

export const isCreate = (command: Command): boolean => command.type.endsWith('.create');

export const isDelete = (command: Command): boolean => command.type.endsWith('.delete');

export const isSaleEdit = (command: Command): boolean => command.type === 'sale.update';

function namedIds({ command, rowIds }: OutboxEntry): (string | null | undefined)[] {
  const { id, boothId, itemId } = command as { id: string; boothId?: string; itemId?: string | null };
  return [id, boothId, itemId, ...rowIds];
}

/**
 * The pending entries that must wait, because they name a row that an earlier entry has yet to deliver.
 * `blockedBy` gives the rows that an entry holds up on its own account.
 */
export function heldEntries(
  entries: readonly OutboxEntry[],
  blockedBy: (entry: OutboxEntry) => readonly string[],
): Set<OutboxEntry> {
  const blockedIds = new Set<string | null | undefined>();
  const held = new Set<OutboxEntry>();
  for (const entry of entries) {
    if (blockedIds.size > 0 && isPending(entry) && namedIds(entry).some((id) => blockedIds.has(id))) {
      held.add(entry);
      blockedIds.add(entry.command.id);
    }
    for (const id of blockedBy(entry)) blockedIds.add(id);
  }
  return held;
}

/** A failed create holds others back. So does a sale's failed edit, since its amounts and quantity go together. */
export const rowHeldUpBy = (entry: OutboxEntry): string[] =>
  hasFailed(entry) && (isCreate(entry.command) || isSaleEdit(entry.command)) ? [entry.command.id] : [];

/** What could never be sent if this entry were discarded. */
export const dependantsOf = (entries: readonly OutboxEntry[], key: string): OutboxEntry[] => [
  ...heldEntries(entries, (entry) => (entry.key === key ? rowHeldUpBy(entry) : [])),
];
