import { dayOf, latestDayAnywhere, type Instant } from '@booth/core/calendar';
import type { CommandContext } from '@booth/core/commands/run';
import type { Command } from '@booth/core/schemas/commands';
import { chunksOf } from '../db/chunks';
import type { Db } from '../db/tables';
import { accountDeleted, refusalError } from '../errors';
import { editLockedFeeds } from './editFeeds';
import { lockFeeds } from './lockFeeds';

export interface Acting {
  userId: string;
  now: Date;
  /** When the user acted, with their offset. */
  at?: Instant;
  mode?: 'typed' | 'sync';
}

export function commandContext({ userId, now, at, mode = 'typed' }: Acting): CommandContext {
  return actedAt({ userId, at: now.toISOString(), latestDay: latestDayAnywhere(now), mode }, at);
}

/** A phone whose clock runs days ahead must not date anything in the future. */
export const actedAt = (context: CommandContext, at: Instant | undefined): CommandContext =>
  at && dayOf(at) <= context.latestDay ? { ...context, at } : context;

export function* idsNamedBy(commands: Iterable<Command>): Generator<string> {
  for (const command of commands) {
    yield command.id;
    if ('boothId' in command && command.boothId) yield command.boothId;
    if ('itemId' in command && command.itemId) yield command.itemId;
  }
}

/**
 * Runs well-formed commands in order, and returns the feed's version after them. The first refusal
 * is thrown, which undoes the whole transaction.
 */
export async function runCommands(tx: Db, acting: Acting, commands: readonly Command[]): Promise<number> {
  const context = commandContext(acting);
  let version = 0;
  // In parts, so that a long list never holds all of its rows at once.
  for (const part of commands.length > 0 ? chunksOf(commands) : [[]]) {
    version = await editLockedFeeds(
      tx,
      await lockFeeds(tx, [acting.userId]),
      (feedOf) => {
        const feed = feedOf(acting.userId);
        if (feed.closed) throw accountDeleted();
        // Every command runs even after a refusal, so that one pass notes all the rows to load.
        const refusal = part.map((command) => feed.run(command, context)).find(Boolean);
        if (refusal) throw refusalError(refusal);
        return feed.version;
      },
      idsNamedBy(part),
    );
  }
  return version;
}
