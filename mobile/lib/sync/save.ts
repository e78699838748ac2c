import { dayOf } from '@booth/core/calendar';
import { applyAndWrite } from '@booth/core/commands/apply';
import { LedgerOverlay } from '@booth/core/ledger/overlay';
import { localInstant } from '@booth/core/localTime';
import type { Change } from '@booth/core/records';
import type { Command } from '@booth/core/schemas/commands';
import type { parseCommand } from '@booth/core/schemas/parseCommand';
import type { Problem } from '@booth/core/wire';
import { pending, type OutboxEntry } from './entry';
import { mendFailedEntries } from './repairs';
import type { Replica } from './replica';

export interface RefusedCommand extends Problem {
  /** Its place among the commands given. */
  index: number;
}

/** `skipped` is empty unless the save was asked to skip refused commands. */
export type SaveResult = { ok: true; skipped: RefusedCommand[] } | { ok: false; refusal: RefusedCommand };

export interface SaveOptions {
  /** By default one refusal stops the whole save. A bulk action skips it and saves the rest. */
  onRefusal?: 'stop' | 'skip';
}

export interface SaveTools {
  now(): Date;
  newId(): string;
  parse: typeof parseCommand;
}

/** A generated SKU is sent as it was shown, so that the server notices if it has to choose another. */
function withShownSku(command: Command, [own]: Change[]): Command {
  const setsSku =
    command.type === 'item.create' || (command.type === 'item.update' && command.sku !== undefined);
  return setsSku && own?.kind === 'items' ? { ...command, sku: own.row.sku } : command;
}

/** Checks the commands against the books, then stores them together. Throws if the phone cannot store them. */
export async function saveCommands(
  replica: Replica,
  tools: SaveTools,
  commands: readonly Command[],
  { onRefusal = 'stop' }: SaveOptions,
): Promise<SaveResult> {
  const at = localInstant(tools.now());
  const context = { userId: replica.userId, at, latestDay: dayOf(at), mode: 'typed' } as const;
  const saveId = tools.newId();
  const trial = new LedgerOverlay(replica.view.ledger);
  const entries: OutboxEntry[] = [];
  const skipped: RefusedCommand[] = [];

  for (const [index, typed] of commands.entries()) {
    const parsed = tools.parse(typed);
    const result = parsed.ok ? applyAndWrite(trial, parsed.command, context) : parsed;
    if (!result.ok) {
      if (onRefusal === 'stop') return { ok: false, refusal: { ...result.refusal, index } };
      skipped.push({ ...result.refusal, index });
    } else if (parsed.ok) {
      const command = withShownSku(parsed.command, result.changes);
      const rowIds = result.changes.map(({ row }) => row.id);
      entries.push({ key: `${saveId}/${index}`, at, command, rowIds, delivery: pending });
    }
  }

  if (entries.length === 0) return { ok: true, skipped };
  await replica.append(entries);
  // The save itself is stored by now. If this fails, the earlier entry simply stays marked as failed.
  await mendFailedEntries(replica, tools, entries).catch(() => undefined);
  return { ok: true, skipped };
}
