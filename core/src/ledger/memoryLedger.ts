import type { Change, Kind, Rows } from '../records';
import { changeOf, lookupOf, type Ledger } from './ledger';

class Table<K extends Kind> {
  readonly byId = new Map<string, Rows[K]>();
  liveCount = 0;
  // Built on first use, because opening the app only lists rows.
  private byLookup: Map<string, Rows[K][]> | undefined;

  constructor(private readonly kind: K) {}

  put(row: Rows[K]): void {
    const previous = this.byId.get(row.id);
    this.byId.set(row.id, row);
    this.liveCount += Number(!row.deletedAt) - Number(previous !== undefined && !previous.deletedAt);
    if (!this.byLookup) return;
    if (previous) this.unindex(previous);
    this.index(row);
  }

  rowsAt(lookup: string): readonly Rows[K][] {
    if (!this.byLookup) {
      this.byLookup = new Map();
      this.byId.forEach((row) => this.index(row));
    }
    return this.byLookup.get(lookup) ?? [];
  }

  private index(row: Rows[K]): void {
    this.reindex(row, (rows) => [...rows, row]);
  }

  private unindex(row: Rows[K]): void {
    this.reindex(row, (rows) => rows.filter((other) => other !== row));
  }

  private reindex(row: Rows[K], update: (rows: Rows[K][]) => Rows[K][]): void {
    if (!this.byLookup) return;
    const lookup = lookupOf(changeOf(this.kind, row));
    if (lookup !== null) this.byLookup.set(lookup, update(this.byLookup.get(lookup) ?? []));
  }
}

/** A ledger that holds all of its rows in memory, in the order they first arrived. */
export class MemoryLedger implements Ledger {
  private readonly tables = new Map<Kind, unknown>();

  row<K extends Kind>(kind: K, id: string): Rows[K] | undefined {
    return this.table(kind).byId.get(id);
  }

  rowsAt<K extends Kind>(kind: K, lookup: string): readonly Rows[K][] {
    return this.table(kind).rowsAt(lookup);
  }

  count(kind: Kind): number {
    return this.table(kind).liveCount;
  }

  /** Tombstones included. */
  all<K extends Kind>(kind: K): ReadonlyMap<string, Rows[K]> {
    return this.table(kind).byId;
  }

  put({ kind, row }: Change): void {
    this.table(kind).put(row);
  }

  putAll<K extends Kind>(kind: K, rows: readonly Rows[K][]): void {
    const table = this.table(kind);
    for (const row of rows) table.put(row);
  }

  protected table<K extends Kind>(kind: K): Table<K> {
    let table = this.tables.get(kind) as Table<K> | undefined;
    if (!table) this.tables.set(kind, (table = new Table(kind)));
    return table;
  }
}
