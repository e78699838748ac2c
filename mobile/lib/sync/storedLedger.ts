import { MemoryLedger } from '@booth/core/ledger/memoryLedger';
import type { Kind, Rows } from '@booth/core/records';
import { groupAt } from '@booth/core/reports/rows';
import { unpackRows, type PackedRows } from './packedRows';

/** Each is a search through every stored id, so past this many the index is the quicker way. */
const mostRowsFoundAlone = 32;

export interface Chunk {
  readonly kind: Kind;
  readonly rows: Rows[Kind][];
}

/** A chunk as it was stored, until its rows are first read. */
export class PackedChunk implements Chunk {
  constructor(
    readonly kind: Kind,
    private contents: PackedRows | Rows[Kind][],
  ) {}

  get rows(): Rows[Kind][] {
    if (!Array.isArray(this.contents)) this.contents = unpackRows(this.contents);
    return this.contents;
  }

  row(id: string): Rows[Kind] | undefined {
    if (!Array.isArray(this.contents) && this.contents.varying.id?.includes(id) === false) return undefined;
    return this.rows.find((row) => row.id === id);
  }
}

/**
 * A ledger that unpacks and indexes a kind of row when more than a few of that kind are needed. The first screen
 * names only a handful of items, and so does not wait for the rest.
 */
export class StoredLedger extends MemoryLedger {
  private readonly unindexed = new Map<Kind, PackedChunk[]>();
  private readonly foundAlone = new Map<string, Rows[Kind] | undefined>();

  constructor(chunks: readonly PackedChunk[]) {
    super();
    for (const chunk of chunks) groupAt(this.unindexed, chunk.kind, () => []).push(chunk);
  }

  override row<K extends Kind>(kind: K, id: string): Rows[K] | undefined {
    const chunks = this.unindexed.get(kind);
    if (!chunks || this.foundAlone.size === mostRowsFoundAlone) return super.row(kind, id);
    const key = kind + id;
    if (!this.foundAlone.has(key)) this.foundAlone.set(key, chunks.find((chunk) => chunk.row(id))?.row(id));
    return this.foundAlone.get(key) as Rows[K] | undefined;
  }

  protected override table<K extends Kind>(kind: K) {
    const chunks = this.unindexed.get(kind);
    if (chunks) {
      this.unindexed.delete(kind);
      for (const { rows } of chunks) this.putAll<Kind>(kind, rows);
    }
    return super.table(kind);
  }
}
