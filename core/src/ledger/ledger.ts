import type { Change, Kind, Rows } from '../records';
import { foldSku } from '../sku';

/** One account's rows, as the commands read them. */
export interface Ledger {
  /** Tombstones included. */
  row<K extends Kind>(kind: K, id: string): Rows[K] | undefined;
  /** The live rows whose `lookupOf` is this key. */
  rowsAt<K extends Kind>(kind: K, lookup: string): readonly Rows[K][];
  /** How many live rows there are. */
  count(kind: Kind): number;
}

export const skuLookup = (boothId: string, sku: string): string => `${boothId}/${foldSku(sku)}`;

/** A live row's one secondary key: an item's booth and SKU, a sale's item, a membership's mall. */
export function lookupOf(change: Change): string | null {
  if (change.row.deletedAt) return null;
  switch (change.kind) {
    case 'items':
      return skuLookup(change.row.boothId, change.row.sku);
    case 'sales':
      return change.row.itemId;
    case 'memberships':
      return change.row.mallId;
    default:
      return null;
  }
}

/** TypeScript cannot see that a generic kind and its row belong together. */
export const changeOf = <K extends Kind>(kind: K, row: Rows[K]): Change => ({ kind, row }) as Change;
