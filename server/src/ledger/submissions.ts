/** Requests to run a vendor's own commands. Any number of them share the same few statements. */
import type { Instant } from '@booth/core/calendar';
import { refusalStatuses, type Refusal } from '@booth/core/commands/refusal';
import type { Command } from '@booth/core/schemas/commands';
import type { Problem } from '@booth/core/wire';
import { readEpoch } from '../db/epoch';
import type { Db } from '../db/tables';
import { together } from '../db/together';
import { accountDeleted, RequestRefused } from '../errors';
import { isFromBeforeRestore, type Cursor } from '../feed/cursor';
import { settleEdit } from './editFeeds';
import type { Feed } from './feed';
import { lockFeeds, type WhenBusy } from './lockFeeds';
import { fingerprintOf, keyReused, loadOutcomes, saveOutcomes, type StoredOutcome } from './outcomes';
import { actedAt, commandContext, idsNamedBy, type Acting } from './run';
import { StoredRows } from './storedRows';

export interface Entry {
  key?: string;
  at?: Instant;
  command: Command;
}

export interface Submission extends Acting {
  cursor?: Cursor;
  entries: Entry[];
}

export interface Outcome {
  status: number;
  body: { version: number; notice?: string } | Problem;
}

export const refusedOutcome = (refusal: Refusal): Outcome => ({
  status: refusalStatuses[refusal.code],
  body: refusal,
});

const restored = () =>
  new RequestRefused(
    409,
    'restored',
    'The server was restored from a backup. Sync first, then send this again.',
  );

/** Runs each submission whose feed it can lock. It is answered with an outcome for each entry, or refused whole. */
export async function runSubmissions(
  tx: Db,
  submissions: readonly Submission[],
  whenBusy: WhenBusy,
): Promise<Map<Submission, Outcome[] | RequestRefused>> {
  const userIds = submissions.map(({ userId }) => userId);
  const keys = submissions.flatMap(({ userId, entries }) =>
    entries.flatMap(({ key }) => (key ? { user_id: userId, key } : [])),
  );
  const commands = submissions.flatMap(({ entries }) => entries.map(({ command }) => command));
  const [heads, earlier, stored, epoch] = await together(
    tx,
    // First, so that the rest is read under the lock.
    () => lockFeeds(tx, userIds, whenBusy),
    () => loadOutcomes(tx, keys),
    () => StoredRows.withLikely(tx, idsNamedBy(commands)),
    async () => (submissions.some(({ cursor }) => cursor) ? readEpoch(tx) : ''),
  );
  const locked = new Set(heads.map(({ id }) => id));

  const { result, save } = await settleEdit(tx, heads, stored, (feedOf) => {
    const memory = new KeyMemory(earlier);
    const answers = submissions
      .filter(({ userId }) => locked.has(userId))
      .map(
        (submission) => [submission, answer(submission, feedOf(submission.userId), memory, epoch)] as const,
      );
    return { answers, outcomes: memory.added };
  });
  await together(tx, save, () => saveOutcomes(tx, result.outcomes));
  return new Map(result.answers);
}

function answer(
  submission: Submission,
  feed: Feed,
  memory: KeyMemory,
  epoch: string,
): Outcome[] | RequestRefused {
  const { cursor, entries } = submission;
  if (feed.closed) return accountDeleted();
  if (cursor && isFromBeforeRestore(cursor, { epoch, version: feed.head.version })) return restored();

  const context = commandContext(submission);
  return entries.map((entry) =>
    memory.once(feed.id, entry, () => {
      const refusal = feed.run(entry.command, actedAt(context, entry.at));
      return refusal
        ? refusedOutcome(refusal)
        : { status: 200, body: { version: feed.version, notice: noticeOf(feed, entry.command) } };
    }),
  );
}

function noticeOf(feed: Feed, command: Command): string | undefined {
  const item = command.type === 'item.create' ? feed.row('items', command.id) : undefined;
  return item?.replacedSku
    ? `SKU ${item.replacedSku} is taken in this booth, so the item has SKU ${item.sku}.`
    : undefined;
}

class KeyMemory {
  readonly added: StoredOutcome[] = [];
  private readonly seen: Map<string, StoredOutcome>;

  constructor(earlier: readonly StoredOutcome[]) {
    this.seen = new Map(earlier.map((outcome) => [outcome.user_id + outcome.key, outcome]));
  }

  once(userId: string, { key, command }: Entry, run: () => Outcome): Outcome {
    if (!key) return run();
    const fingerprint = fingerprintOf(command);
    const seen = this.seen.get(userId + key);
    if (seen?.fingerprint === fingerprint)
      return { status: seen.status, body: JSON.parse(seen.body) as Outcome['body'] };
    if (seen) return { status: 422, body: keyReused };

    const outcome = run();
    const stored = {
      user_id: userId,
      key,
      fingerprint,
      status: outcome.status,
      body: JSON.stringify(outcome.body),
    };
    this.seen.set(userId + key, stored);
    this.added.push(stored);
    return outcome;
  }
}
