import type { Change, Kind, Rows } from '../records';
import type { Ledger } from './ledger';
import { MemoryLedger } from './memoryLedger';

/** Changes laid over a ledger, which stays untouched: a batch on the server, the outbox on a phone. */
export class LedgerOverlay implements Ledger {
  readonly written = new MemoryLedger();
  private readonly hiddenLiveRows = new Map<Kind, number>();

  constructor(private readonly base: Ledger) {}

  row<K extends Kind>(kind: K, id: string): Rows[K] | undefined {
    return this.written.row(kind, id) ?? this.base.row(kind, id);
  }

  rowsAt<K extends Kind>(kind: K, lookup: string): readonly Rows[K][] {
    const untouched = this.base.rowsAt(kind, lookup).filter((row) => !this.written.row(kind, row.id));
    return untouched.concat(this.written.rowsAt(kind, lookup));
  }

  count(kind: Kind): number {
    return this.base.count(kind) - (this.hiddenLiveRows.get(kind) ?? 0) + this.written.count(kind);
  }

  put(change: Change): void {
    const { kind, row } = change;
    if (!this.written.row(kind, row.id) && this.base.row(kind, row.id)?.deletedAt === null) {
      this.hiddenLiveRows.set(kind, (this.hiddenLiveRows.get(kind) ?? 0) + 1);
    }
    this.written.put(change);
  }
}
