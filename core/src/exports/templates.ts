import type { ImportKind } from '../imports/fields';

/** Headers only: an example row would end up in somebody's books. */
export const templateHeaders: Record<ImportKind, readonly string[]> = {
  items: ['Title', 'Price', 'Cost', 'SKU', 'Quantity', 'Tags', 'Description', 'Date acquired', 'Source'],
  sales: ['Date sold', 'Title', 'SKU', 'Quantity', 'Line total', 'Fee'],
};
