import { utcInstant } from '@booth/core/calendar';
import type { Ledger } from '@booth/core/ledger/ledger';
import type { Change } from '@booth/core/records';
import { foldSku } from '@booth/core/sku';
import { isInStock } from '@booth/core/stock';
import type { StoredRecord } from './tables';

type MallColumns = Pick<StoredRecord, 'mall_id' | 'mall_booth_id' | 'mall_key'>;

const independent: MallColumns = { mall_id: null, mall_booth_id: null, mall_key: null };

/** How a mall finds its rows across its vendors' feeds. No query of a mall's can reach a row without them. */
export function mallColumns(ledger: Ledger, change: Change): MallColumns {
  const { kind, row } = change;
  const boothId = kind === 'booths' ? row.id : 'boothId' in row ? row.boothId : null;
  const mallId = 'mallId' in row ? row.mallId : boothId && ledger.row('booths', boothId)?.mallId;
  return mallId ? { mall_id: mallId, mall_booth_id: boothId, mall_key: mallKeyOf(change) } : independent;
}

function mallKeyOf({ kind, row }: Change): string | null {
  switch (kind) {
    case 'items':
      return isInStock(row) ? foldSku(row.sku) : null;
    case 'sales':
      return `${row.soldOn} ${utcInstant(row.soldAt)}`;
    case 'rents':
      return row.status === 'due' ? row.dueDate : null;
    case 'workdays':
      return row.date;
    default:
      return null;
  }
}
