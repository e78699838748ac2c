/** Refusals that need the whole books, such as a SKU taken in the other booth, come from the commands. */
import type { Item, RemovalReason } from '../records';
import { planFor, whyNotInStock, type Plan } from './plan';
import { withTags } from './tags';

export const planStatus = (items: readonly Item[], status: 'available' | 'offBooth'): Plan =>
  planFor(items, (item) => (item.status === status ? [] : (whyNotInStock(item) ?? [{ status }])));

export const planMove = (items: readonly Item[], boothId: string): Plan =>
  planFor(items, (item) => (item.boothId === boothId ? [] : (whyNotInStock(item) ?? [{ boothId }])));

export const planRemoval = (items: readonly Item[], removedReason: RemovalReason | null): Plan =>
  planFor(items, (item) =>
    item.status === 'removed' ? [] : (whyNotInStock(item) ?? [{ status: 'removed', removedReason }]),
  );

export const planRestore = (items: readonly Item[]): Plan =>
  planFor(items, (item) => (item.status === 'removed' ? [{ status: 'available' }] : 'It is not removed.'));

export const planTagging = (items: readonly Item[], added: readonly string[]): Plan =>
  planFor(items, (item) => {
    const tags = withTags(item.tags, added);
    return tags.length > item.tags.length ? [{ tags }] : [];
  });
