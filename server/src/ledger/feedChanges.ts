import type { Ledger } from '@booth/core/ledger/ledger';
import { LedgerOverlay } from '@booth/core/ledger/overlay';
import type { Change, Kind } from '@booth/core/records';

export interface FeedHead {
  id: string;
  version: number;
  counts: Partial<Record<Kind, number>>;
  closed: boolean;
}

/** A ledger over one owner's rows as of `head`, which gives each row put in it the next version. */
export class FeedChanges extends LedgerOverlay {
  readonly id: string;
  readonly closed: boolean;
  version: number;

  constructor(
    readonly head: FeedHead,
    rows: Pick<Ledger, 'row' | 'rowsAt'>,
  ) {
    super({
      row: (kind, id) => rows.row(kind, id),
      rowsAt: (kind, lookup) => rows.rowsAt(kind, lookup),
      count: (kind) => head.counts[kind] ?? 0,
    });
    this.id = head.id;
    this.closed = head.closed;
    this.version = head.version;
  }

  override put({ kind, row }: Change): void {
    super.put({ kind, row: { ...row, version: ++this.version } } as Change);
  }
}
