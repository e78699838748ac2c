import { LedgerOverlay } from '@booth/core/ledger/overlay';
import type { Kind, Rows, Sale } from '@booth/core/records';

/** The ledger that the outbox is replayed into. A sale that the server refused shows, but takes no stock. */
export class ReplayLedger extends LedgerOverlay {
  private readonly salesBeforeRefusal = new Map<string, Sale | undefined>();

  /** From here on, the sale counts against its item as it does now, however it changes. */
  freezeStockOf(saleId: string): void {
    if (!this.isStockFrozen(saleId)) this.salesBeforeRefusal.set(saleId, this.row('sales', saleId));
  }

  isStockFrozen(saleId: string): boolean {
    return this.salesBeforeRefusal.has(saleId);
  }

  shownSalesOf(itemId: string): readonly Sale[] {
    return super.rowsAt('sales', itemId);
  }

  override rowsAt<K extends Kind>(kind: K, lookup: string): readonly Rows[K][] {
    const shown = super.rowsAt(kind, lookup);
    if (kind !== 'sales' || this.salesBeforeRefusal.size === 0) return shown;
    const frozen = [...this.salesBeforeRefusal.values()].filter(
      (sale) => sale?.itemId === lookup && !sale.deletedAt,
    );
    return shown.filter(({ id }) => !this.isStockFrozen(id)).concat(frozen as Rows[K][]);
  }
}
