import { dayOf } from '@booth/core/calendar';
import { applyCommand } from '@booth/core/commands/apply';
import { skuLookup } from '@booth/core/ledger/ledger';
import { MemoryLedger } from '@booth/core/ledger/memoryLedger';
import type { Change, Item, Kind, Rows, Sale } from '@booth/core/records';
import type { OutboxEntry } from './entry';
import { ReplayLedger } from './replayLedger';

// A list is copied for each change put in it, so a bulk action has it made afresh instead.
const fewEntries = 8;

/** What the screens show. Every change makes a new `Books`; unchanged rows and lists keep their identity. */
export interface Books {
  /** The live rows, in the order they reached this phone. */
  list<K extends Kind>(kind: K): readonly Rows[K][];
  row<K extends Kind>(kind: K, id: string | null | undefined): Rows[K] | undefined;
  /** The row even if it has been deleted, for naming a change that came too late. */
  lastKnown<K extends Kind>(kind: K, id: string | null | undefined): Rows[K] | undefined;
  /** The sales that count against the item's stock. */
  salesOf(itemId: string): readonly Sale[];
  /** With the refused ones, as they were typed. */
  shownSalesOf(itemId: string): readonly Sale[];
  itemWithSku(boothId: string, sku: string): Item | undefined;
}

/** The outbox replayed over the confirmed rows. */
export class BooksView {
  ledger: ReplayLedger;
  books = this.snapshot();
  private readonly lists = new Map<Kind, readonly Rows[Kind][] | undefined>();
  private replayedKinds = new Set<Kind>();

  constructor(
    private readonly userId: string,
    private confirmed = new MemoryLedger(),
  ) {
    this.ledger = new ReplayLedger(confirmed);
  }

  /** Replays entries on top of those already shown, at a cost that does not grow with the books. */
  add(entries: readonly OutboxEntry[]): void {
    for (const { command, at, delivery } of entries) {
      const context = { userId: this.userId, at, latestDay: dayOf(at), mode: 'replay' } as const;
      if (delivery.state === 'failed' && command.type.startsWith('sale.'))
        this.ledger.freezeStockOf(command.id);
      const result = applyCommand(this.ledger, command, context);
      for (const change of result.ok ? result.changes : []) {
        if (change.kind === 'items' && this.ledger.isStockFrozen(command.id)) continue;
        this.lists.set(change.kind, entries.length > fewEntries ? undefined : this.listAfter(change));
        this.ledger.put(change);
        this.replayedKinds.add(change.kind);
      }
    }
    this.books = this.snapshot();
  }

  rebuild(confirmed: MemoryLedger, entries: readonly OutboxEntry[], pulledKinds: Iterable<Kind>): void {
    if (confirmed !== this.confirmed) this.lists.clear();
    for (const kind of [...pulledKinds, ...this.replayedKinds]) this.lists.delete(kind);
    this.confirmed = confirmed;
    this.ledger = new ReplayLedger(confirmed);
    this.replayedKinds = new Set();
    this.add(entries);
  }

  /** Undefined where the list has to be made afresh, as when a pull has just replaced the row. */
  private listAfter({ kind, row }: Change): Rows[Kind][] | undefined {
    const rows = this.lists.get(kind)?.slice();
    if (!rows) return undefined;
    const earlier = this.ledger.row(kind, row.id);
    const place = earlier ? rows.indexOf(earlier) : rows.length;
    if (place < 0) return undefined;
    rows.splice(place, 1, ...(row.deletedAt ? [] : [row]));
    return rows;
  }

  private snapshot(): Books {
    const lastKnown: Books['lastKnown'] = (kind, id) => (id ? this.ledger.row(kind, id) : undefined);
    return {
      list: (kind) => this.list(kind),
      row: (kind, id) => {
        const row = lastKnown(kind, id);
        return row?.deletedAt ? undefined : row;
      },
      lastKnown,
      salesOf: (itemId) => this.ledger.rowsAt('sales', itemId),
      shownSalesOf: (itemId) => this.ledger.shownSalesOf(itemId),
      itemWithSku: (boothId, sku) => this.ledger.rowsAt('items', skuLookup(boothId, sku))[0],
    };
  }

  private list<K extends Kind>(kind: K): readonly Rows[K][] {
    const known = this.lists.get(kind) as readonly Rows[K][] | undefined;
    if (known) return known;

    const confirmed = this.confirmed.all(kind);
    const replayed = this.ledger.written.all(kind);
    const rows: Rows[K][] = [];
    const keep = (row: Rows[K]) => row.deletedAt === null && rows.push(row);
    confirmed.forEach((row, id) => keep(replayed.get(id) ?? row));
    replayed.forEach((row, id) => !confirmed.has(id) && keep(row));
    this.lists.set(kind, rows);
    return rows;
  }
}
