/**
 * One account's sync, with storage, network, clock and ids passed in, so that it runs in plain Node too.
 * It keeps no timers: `schedule.ts` decides when `sync` runs.
 */
import type { Instant } from '@booth/core/calendar';
import type { Command } from '@booth/core/schemas/commands';
import { endsSession, type Failure, type Http } from '@/services/http';
import type { Books } from './books';
import type { OutboxEntry } from './entry';
import { oneAtATime } from './oneAtATime';
import { PhotoQueue, type PhotoFiles, type WaitingPhoto } from './photoQueue';
import { pullFeed } from './pull';
import { Pusher } from './push';
import { recoverRows } from './recovery';
import { discardEntry, keepSaleWithoutItem, restoreSoldItem, retryEntry, sendToBooth } from './repairs';
import { Replica } from './replica';
import { saveCommands, type SaveOptions, type SaveResult } from './save';
import type { Storage } from './storage';

export interface EngineSetup {
  userId: string;
  storage: Storage;
  http: Http;
  photoFiles: PhotoFiles;
  now(): Date;
  newId(): string;
  onChange(snapshot: SyncSnapshot): void;
  recordError(error: Error): void;
}

/** How the last attempt to sync ended. */
export type Link =
  'untried' | 'online' | 'offline' | 'serverTrouble' | 'storageFull' | 'signedOut' | 'accountDeleted';

export interface SyncSnapshot {
  books: Books;
  countedBooks: Books;
  outbox: readonly OutboxEntry[];
  photos: readonly WaitingPhoto[];
  link: Link;
  /** Null until this phone has pulled the whole account. */
  syncedAt: Instant | null;
  /** The share done of a pull that takes several pages. */
  progress: number | null;
  /** Some waiting changes are in storage but could not be read. */
  hasUnreadableChanges: boolean;
}

const storageFull = {
  code: 'storage_full',
  message: 'This phone could not store the change. Free some space, then save again.',
  index: 0,
};

function linkAfter(failure: Failure | undefined): Link {
  if (!failure) return 'online';
  if (failure.kind !== 'refused') return 'offline';
  if (!endsSession(failure)) return 'serverTrouble';
  return failure.status === 410 ? 'accountDeleted' : 'signedOut';
}

export class SyncEngine {
  /** Pushes, then pulls even if the push failed. It never throws. */
  readonly sync = oneAtATime(() => this.runOnce());
  readonly uploadPhotos = oneAtATime(() =>
    this.photos.upload(this.setup.http).catch((error) => this.report(error)),
  );
  private readonly pusher: Pusher;
  private readonly photos: PhotoQueue;
  private link: Link = 'untried';
  private progress: number | null = null;

  private constructor(
    private readonly setup: EngineSetup,
    private readonly replica: Replica,
  ) {
    this.pusher = new Pusher(replica, setup.newId, (code) => this.report(new Error(`Sync refused: ${code}`)));
    this.photos = new PhotoQueue(replica, setup.photoFiles, () => this.announce());
  }

  static async open(setup: EngineSetup): Promise<SyncEngine> {
    const replica = await Replica.open(setup.storage, setup.userId, () => engine.announce());
    const engine: SyncEngine = new SyncEngine(setup, replica);
    return engine;
  }

  get snapshot(): SyncSnapshot {
    const { view, countedBooks, outbox, cache } = this.replica;
    return {
      books: view.books,
      countedBooks,
      outbox: outbox.entries,
      photos: this.photos.waiting,
      link: this.link,
      syncedAt: cache.bookmark.syncedAt,
      progress: this.progress,
      hasUnreadableChanges: outbox.unreadableParts.length > 0,
    };
  }

  /** Resolves once the commands are stored on the phone, or with the reason they are not. */
  async save(commands: readonly Command[], options: SaveOptions = {}): Promise<SaveResult> {
    // Loaded here to keep zod off the start-up path.
    const { parseCommand } = await import('@booth/core/schemas/parseCommand');
    const tools = { now: this.setup.now, newId: this.setup.newId, parse: parseCommand };
    try {
      return await this.replica.inTurn(() => saveCommands(this.replica, tools, commands, options));
    } catch (error) {
      this.report(error);
      return { ok: false, refusal: storageFull };
    }
  }

  retry(key: string): Promise<void> {
    return this.replica.inTurn(() => retryEntry(this.replica, this.setup, key));
  }

  keepSaleWithoutItem(key: string): Promise<void> {
    return this.replica.inTurn(() => keepSaleWithoutItem(this.replica, this.setup, key));
  }

  restoreSoldItem(key: string): Promise<void> {
    return this.replica.inTurn(() => restoreSoldItem(this.replica, this.setup, key));
  }

  sendToBooth(key: string, boothId: string): Promise<void> {
    return this.replica.inTurn(() => sendToBooth(this.replica, this.setup, key, boothId));
  }

  discard(key: string, sales: 'keep' | 'drop'): Promise<void> {
    return this.replica.inTurn(() => discardEntry(this.replica, this.setup, key, sales));
  }

  retryPhotos(): Promise<void> {
    this.photos.forgetProblems();
    return this.uploadPhotos();
  }

  /** Gives the server the books that this phone kept for an account it no longer has. */
  reupload(): Promise<Failure | undefined> {
    return recoverRows(this.replica, this.setup.http);
  }

  private async runOnce(): Promise<Link> {
    const before = this.link;
    try {
      this.link = linkAfter(await this.pushThenPull());
    } catch (error) {
      this.link = 'storageFull';
      if (before !== this.link) this.report(error);
    }
    if (this.link === 'serverTrouble' && before !== this.link)
      this.report(new Error('Sync failed at the server'));
    this.progress = null;
    this.announce();
    return this.link;
  }

  private async pushThenPull(): Promise<Failure | undefined> {
    const { http, now } = this.setup;
    // Without a cursor the phone could not tell later that a restore had lost what it sent, so it pulls first.
    const canPush = this.replica.cache.bookmark.cursor !== '';
    const pushFailure = canPush ? await this.pusher.push(http) : undefined;
    if (pushFailure && endsSession(pushFailure)) return pushFailure;

    const pullFailure = await pullFeed(this.replica, http, {
      now,
      onProgress: (fraction) => {
        this.progress = fraction;
        this.announce();
      },
    });
    if (pullFailure) return pullFailure;
    // The pull may have found a restore, which puts accepted entries back to waiting.
    const canGoOn = !pushFailure || pushFailure.code === 'restored';
    if (!canGoOn) return pushFailure;
    return this.pusher.ready().length > 0 ? this.pushThenPull() : undefined;
  }

  private announce(): void {
    this.setup.onChange(this.snapshot);
  }

  private report(error: unknown): void {
    this.setup.recordError(error instanceof Error ? error : new Error(String(error)));
  }
}
