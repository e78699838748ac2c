/**
 * The rows the server has confirmed. Each row keeps the chunk it first arrived in, so a pull rewrites
 * only the chunks it touches, however large the account. The bookmark is stored after the rows it covers.
 */
import type { Instant } from '@booth/core/calendar';
import { changeOf } from '@booth/core/ledger/ledger';
import { MemoryLedger } from '@booth/core/ledger/memoryLedger';
import { kinds, type Change } from '@booth/core/records';
import type { SyncPage } from '@booth/core/wire';
import { readJson, removeAll, writeJson, type Storage } from './storage';

// Android cannot read a value over 2 MB, which this many of the longest rows stay under.
const rowsPerChunk = 64;
const bookmarkKey = 'cache/bookmark';
const chunkPrefix = 'cache/rows/';

interface Bookmark {
  cursor: string;
  chunkCount: number;
  /** When a pull last reached the end of the feed. */
  syncedAt: Instant | null;
}

const beginning: Bookmark = { cursor: '', chunkCount: 0, syncedAt: null };

export class RowCache {
  ledger = new MemoryLedger();
  /** Some rows could not be read. The rest still show, until everything can be pulled again. */
  isDamaged = false;
  bookmark = beginning;
  private chunks: Change[][] = [];
  // Built at the first pull that brings rows, to keep it out of start-up.
  private chunkOfRow: Map<string, number> | undefined;

  private constructor(private readonly storage: Storage) {}

  static async open(storage: Storage): Promise<RowCache> {
    const cache = new RowCache(storage);
    const [bookmark = beginning] = await readJson<Bookmark>(storage, [bookmarkKey]);
    const keys = Array.from({ length: bookmark.chunkCount }, (_, index) => chunkPrefix + index);
    const chunks = await readJson<Change[]>(storage, keys);
    cache.bookmark = bookmark;
    cache.isDamaged = chunks.includes(undefined);
    cache.chunks = chunks.map((chunk) => chunk ?? []);
    for (const chunk of cache.chunks) for (const change of chunk) cache.ledger.put(change);
    return cache;
  }

  /** Nothing changes in memory unless all of it was stored. */
  async store(page: SyncPage, now: Instant): Promise<Change[]> {
    const changes = kinds.flatMap((kind) => page[kind].map((row) => changeOf(kind, row)));
    const rewritten = this.chunksWith(changes);
    const bookmark = {
      cursor: page.cursor,
      chunkCount: Math.max(this.chunks.length, ...[...rewritten.keys()].map((index) => index + 1)),
      syncedAt: page.more ? this.bookmark.syncedAt : now,
    };

    if (rewritten.size > 0) {
      await writeJson(
        this.storage,
        [...rewritten].map(([index, chunk]) => [chunkPrefix + index, chunk]),
      );
    }
    await writeJson(this.storage, [[bookmarkKey, bookmark]]);

    this.bookmark = bookmark;
    for (const [index, chunk] of rewritten) {
      this.chunks[index] = chunk;
      for (const { row } of chunk) this.chunkOfRow?.set(row.id, index);
    }
    for (const change of changes) this.ledger.put(change);
    return changes;
  }

  async clear(): Promise<void> {
    await writeJson(this.storage, [[bookmarkKey, beginning]]);
    this.bookmark = beginning;
    this.ledger = new MemoryLedger();
    this.isDamaged = false;
    this.chunks = [];
    this.chunkOfRow = undefined;
    await removeAll(this.storage, chunkPrefix);
  }

  /** Copies of the chunks that these rows belong in, by index. */
  private chunksWith(changes: Change[]): Map<number, Change[]> {
    const rewritten = new Map<number, Change[]>();
    const copyOf = (index: number) => {
      const chunk = rewritten.get(index) ?? [...(this.chunks[index] ?? [])];
      rewritten.set(index, chunk);
      return chunk;
    };

    let last = Math.max(0, this.chunks.length - 1);
    for (const change of changes) {
      const index = this.indexRows().get(change.row.id);
      if (index === undefined) {
        if ((rewritten.get(last) ?? this.chunks[last] ?? []).length >= rowsPerChunk) last += 1;
        copyOf(last).push(change);
      } else {
        const chunk = copyOf(index);
        chunk[chunk.findIndex(({ row }) => row.id === change.row.id)] = change;
      }
    }
    return rewritten;
  }

  private indexRows(): Map<string, number> {
    return (this.chunkOfRow ??= new Map(
      this.chunks.flatMap((chunk, index) => chunk.map(({ row }) => [row.id, index] as const)),
    ));
  }
}
