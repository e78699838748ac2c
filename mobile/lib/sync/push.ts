/** Sends the outbox in order. Only an answer from our own API about one entry can mark that entry failed. */
import type { BatchOutcome } from '@booth/core/wire';
import { pushBatch, serverAnswers } from '@/services/feed';
import { endsSession, isPassing, type Failure, type Http } from '@/services/http';
import {
  hasFailed,
  heldEntries,
  isCreate,
  isDelete,
  isPending,
  isSaleEdit,
  pending,
  rowHeldUpBy,
} from './entry';
import type { Delivery, OutboxEntry } from './entry';
import type { Replica } from './replica';
import { nextRequestful } from './requestSize';

const failuresBeforeParking = 3;

function deliveryOf({ command }: OutboxEntry, outcome: BatchOutcome): Delivery {
  if ('version' in outcome) return { state: 'sent', version: outcome.version };
  const { code, message, field } = outcome;
  // Another phone, or this one before a restore, has already done what was asked.
  const isDone = code === 'already_exists' ? isCreate(command) : code === 'not_found' && isDelete(command);
  return isDone ? { state: 'sent', version: 0 } : { state: 'failed', problem: { code, message, field } };
}

/** A sale's second edit builds on its first, and the server would take it even after refusing that one. */
function upToSecondEdit(entries: OutboxEntry[]): OutboxEntry[] {
  const edited = new Set<string>();
  for (const [index, { command }] of entries.entries()) {
    if (!isSaleEdit(command)) continue;
    if (edited.has(command.id)) return entries.slice(0, index);
    edited.add(command.id);
  }
  return entries;
}

export class Pusher {
  /** How often each entry has led a batch that failed while the server was otherwise answering. */
  private readonly failures = new Map<string, number>();
  /** Halved after such a failure, to close in on the entry at fault. */
  private batchSize = Infinity;

  constructor(
    private readonly replica: Replica,
    private readonly newId: () => string,
    private readonly onRefused: (code: string) => void,
  ) {}

  /** What the next batches would carry. */
  ready(): OutboxEntry[] {
    return this.sendable().filter(({ key }) => !this.isParked(key));
  }

  private isParked(key: string): boolean {
    return (this.failures.get(key) ?? 0) >= failuresBeforeParking;
  }

  async push(http: Http): Promise<Failure | undefined> {
    const parked = this.sendable().filter(({ key }) => this.isParked(key));
    for (const entry of parked) {
      const failure = await this.send(http, [entry]);
      if (failure && (endsSession(failure) || failure.code === 'restored')) return failure;
    }

    for (;;) {
      const batch = upToSecondEdit(nextRequestful(this.ready().slice(0, this.batchSize)));
      if (batch.length === 0) return undefined;
      const failure = await this.send(http, batch);
      if (!failure) {
        this.batchSize *= 2;
      } else if (!(await this.narrowDown(http, batch, failure))) {
        return failure;
      }
    }
  }

  private sendable(): OutboxEntry[] {
    const { entries } = this.replica.outbox;
    const held = heldEntries(entries, (entry) =>
      isPending(entry) && this.isParked(entry.key) ? [entry.command.id, ...entry.rowIds] : rowHeldUpBy(entry),
    );
    return entries.filter((entry) => isPending(entry) && !held.has(entry));
  }

  /** Whether it is worth going on now, with a smaller batch or without a newly parked entry. */
  private async narrowDown(http: Http, batch: OutboxEntry[], failure: Failure): Promise<boolean> {
    const [first] = batch;
    const isAboutTheBatch = !endsSession(failure) && failure.code !== 'restored' && failure.status !== 429;
    if (!first || !isAboutTheBatch || !(await serverAnswers(http))) return false;

    if (batch.length > 1) {
      this.batchSize = Math.floor(batch.length / 2);
      // A time-out has already cost a minute, so the pull goes first.
      return failure.kind === 'refused';
    }
    if (failure.kind === 'refused' && !isPassing(failure)) {
      await this.record(batch, [{ ...failure, key: first.key }]);
      return true;
    }
    this.failures.set(first.key, (this.failures.get(first.key) ?? 0) + 1);
    return this.isParked(first.key);
  }

  private async send(http: Http, batch: OutboxEntry[]): Promise<Failure | undefined> {
    const commands = batch.map(({ key, at, command }) => ({ key, at, command }));
    const reply = await pushBatch(http, {
      cursor: this.replica.cache.bookmark.cursor || undefined,
      commands,
    });
    if (!reply.ok) return reply;
    await this.record(batch, reply.data.outcomes);
    return undefined;
  }

  private async record(batch: OutboxEntry[], outcomes: BatchOutcome[]): Promise<void> {
    const answered = batch.map((entry, index) => {
      const outcome = outcomes[index];
      return outcome ? { ...entry, delivery: deliveryOf(entry, outcome) } : entry;
    });

    // An entry refused only because a create earlier in the batch was goes back to waiting for that create.
    const updated = new Map<string, OutboxEntry | []>();
    const asWaiting = answered.map((entry) =>
      entry.delivery.state === 'failed' && entry.delivery.problem.code === 'not_found'
        ? { ...entry, delivery: pending }
        : entry,
    );
    const failedKeys = new Set(answered.filter(hasFailed).map(({ key }) => key));
    const held = heldEntries(asWaiting, ({ key, command }) =>
      isCreate(command) && failedKeys.has(key) ? [command.id] : [],
    );
    const heldKeys = new Set([...held].map(({ key }) => key));
    const deletes = this.replica.outbox.entries.filter(
      (entry) => isDelete(entry.command) && isPending(entry),
    );
    const deletedIds = new Set(deletes.map(({ command }) => command.id));
    for (const entry of answered) {
      const { key, command, delivery } = entry;
      this.failures.delete(key);
      if (heldKeys.has(key)) {
        updated.set(key, { ...entry, key: this.newId(), delivery: pending });
      } else if (hasFailed(entry) && !isDelete(command) && deletedIds.has(command.id)) {
        // Kept as Failed, it would bring back a record that the vendor has since deleted.
        updated.set(key, []);
      } else {
        updated.set(key, entry);
        if (delivery.state === 'failed') this.onRefused(delivery.problem.code);
      }
    }
    await this.replica.inTurn(() => this.replica.rewrite((entry) => updated.get(entry.key) ?? entry));
  }
}
