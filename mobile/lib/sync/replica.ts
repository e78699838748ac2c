/** One account's books on this phone: the cache, the outbox, and the view of the two together. */
import type { Kind } from '@booth/core/records';
import { BooksView, type Books } from './books';
import { RowCache } from './cache';
import { hasFailed, heldEntries, rowHeldUpBy, type OutboxEntry } from './entry';
import { Outbox, type Rewrite } from './outbox';
import type { Storage } from './storage';

export class Replica {
  readonly view: BooksView;
  private viewWithoutFailed: BooksView | undefined;
  private queue: Promise<unknown> = Promise.resolve();

  private constructor(
    readonly userId: string,
    readonly cache: RowCache,
    readonly outbox: Outbox,
    private readonly onChange: () => void,
  ) {
    this.view = new BooksView(userId);
    this.rebuildViews([]);
  }

  static async open(storage: Storage, userId: string, onChange: () => void): Promise<Replica> {
    const [cache, outbox] = await Promise.all([RowCache.open(storage), Outbox.open(storage)]);
    return new Replica(userId, cache, outbox, onChange);
  }

  /** Refused changes stay on screen, so that nothing typed is lost, but no total counts them or what waits for them. */
  get countedBooks(): Books {
    return (this.viewWithoutFailed ?? this.view).books;
  }

  /** Outbox changes run one at a time, each against the books as the last one left them. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }

  async append(entries: readonly OutboxEntry[]): Promise<void> {
    await this.outbox.append(entries);
    this.view.add(entries);
    this.viewWithoutFailed?.add(this.counted(entries));
    this.onChange();
  }

  async rewrite(change: Rewrite): Promise<void> {
    const before = this.outbox.entries;
    try {
      await this.outbox.rewrite(change);
    } finally {
      const after = this.outbox.entries;
      const showsTheSame = (entry: OutboxEntry, index: number) =>
        entry.command === after[index]?.command && hasFailed(entry) === hasFailed(after[index]);
      // An acknowledgement changes no row, and a long outbox gets one for every batch.
      if (!before.every(showsTheSame)) this.refresh();
      else if (after !== before) this.onChange();
    }
  }

  refresh(pulledKinds: Kind[] = []): void {
    this.rebuildViews(pulledKinds);
    this.onChange();
  }

  private counted(entries: readonly OutboxEntry[]): OutboxEntry[] {
    const held = heldEntries(this.outbox.entries, rowHeldUpBy);
    return entries.filter((entry) => !hasFailed(entry) && !held.has(entry));
  }

  private rebuildViews(pulledKinds: Kind[]): void {
    const { entries } = this.outbox;
    const counted = this.counted(entries);
    this.view.rebuild(this.cache.ledger, entries, pulledKinds);
    this.viewWithoutFailed = counted.length < entries.length ? new BooksView(this.userId) : undefined;
    this.viewWithoutFailed?.rebuild(this.cache.ledger, counted, pulledKinds);
  }
}
