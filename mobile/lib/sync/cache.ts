/**
 * The rows the server has confirmed. A chunk holds one kind, and each row keeps the chunk it first arrived in,
 * so a pull rewrites only the chunks it touches, however large the account.
 * The bookmark is stored after the rows it covers.
 */
import type { Instant } from '@booth/core/calendar';
import { MemoryLedger } from '@booth/core/ledger/memoryLedger';
import { kinds, type Kind, type Rows } from '@booth/core/records';
import type { SyncPage } from '@booth/core/wire';
import { packRows, type PackedRows } from './packedRows';
import { readJson, removeAll, writeJson, type Storage } from './storage';
import { PackedChunk, StoredLedger, type Chunk } from './storedLedger';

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

type StoredChunk = PackedRows & Pick<Chunk, 'kind'>;

const beginning: Bookmark = { cursor: '', chunkCount: 0, syncedAt: null };

export class RowCache {
  ledger = new MemoryLedger();
  /** Some rows could not be read. The rest still show, until everything can be pulled again. */
  isDamaged = false;
  bookmark = beginning;
  private chunks: Chunk[] = [];
  // Built at the first pull that brings rows, to keep it out of start-up.
  private chunkOfRow: Map<string, number> | undefined;

  private constructor(private readonly storage: Storage) {}

  static async open(storage: Storage): Promise<RowCache> {
    const cache = new RowCache(storage);
    const [bookmark = beginning] = await readJson<Bookmark>(storage, [bookmarkKey]);
    const keys = Array.from({ length: bookmark.chunkCount }, (_, index) => chunkPrefix + index);
    const stored = await readJson<StoredChunk>(storage, keys);
    cache.bookmark = bookmark;
    const chunks = stored.flatMap((chunk) => (chunk?.kind ? new PackedChunk(chunk.kind, chunk) : []));
    cache.chunks = chunks;
    cache.ledger = new StoredLedger(chunks);
    cache.isDamaged = chunks.length < keys.length;
    return cache;
  }

  /** Returns the kinds that the page changed. Nothing changes in memory unless all of it was stored. */
  async store(page: SyncPage, now: Instant): Promise<Kind[]> {
    const changedKinds = kinds.filter((kind) => page[kind].length > 0);
    const chunks = [...this.chunks];
    for (const kind of changedKinds) this.place(kind, page[kind], chunks);
    const rewritten = [...chunks.entries()].filter(([index, chunk]) => chunk !== this.chunks[index]);
    const bookmark = {
      cursor: page.cursor,
      chunkCount: chunks.length,
      syncedAt: page.more ? this.bookmark.syncedAt : now,
    };

    if (rewritten.length > 0) {
      await writeJson(
        this.storage,
        rewritten.map(([index, { kind, rows }]) => [chunkPrefix + index, { kind, ...packRows(rows) }]),
      );
    }
    await writeJson(this.storage, [[bookmarkKey, bookmark]]);

    this.bookmark = bookmark;
    this.chunks = chunks;
    for (const [index, { rows }] of rewritten) for (const { id } of rows) this.chunkOfRow?.set(id, index);
    for (const kind of changedKinds) this.ledger.putAll(kind, page[kind]);
    return changedKinds;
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

  /** Puts the rows in `chunks`, copying each stored chunk before it is changed. */
  private place(kind: Kind, rows: readonly Rows[Kind][], chunks: Chunk[]): void {
    const rowsToChange = (index: number) => {
      const chunk = chunks[index];
      if (chunk && chunk !== this.chunks[index]) return chunk.rows;
      return (chunks[index] = { kind, rows: [...(chunk?.rows ?? [])] }).rows;
    };

    let last = chunks.map((chunk) => chunk.kind).lastIndexOf(kind);
    for (const row of rows) {
      const index = this.indexRows().get(row.id);
      if (index === undefined) {
        if ((chunks[last]?.rows.length ?? rowsPerChunk) === rowsPerChunk) last = chunks.length;
        rowsToChange(last).push(row);
      } else {
        const held = rowsToChange(index);
        held[held.findIndex(({ id }) => id === row.id)] = row;
      }
    }
  }

  private indexRows(): Map<string, number> {
    return (this.chunkOfRow ??= new Map(
      this.chunks.flatMap(({ rows }, index) => rows.map(({ id }) => [id, index] as const)),
    ));
  }
}
