import type { Booth, Item } from '@booth/core/records';
import type { Books } from '@/lib/sync/books';

/** A SKU is unique only within its booth, so one tag can match an item in each. */
export const itemsWithSku = (books: Books, booths: readonly Booth[], sku: string): Item[] =>
  booths.flatMap(({ id }) => books.itemWithSku(id, sku) ?? []);
