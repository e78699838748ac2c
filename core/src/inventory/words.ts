import { countOf } from '../countOf';
import type { ItemStatus, RemovalReason } from '../records';

export const statusLabels: Record<ItemStatus, string> = {
  available: 'Available in booth',
  offBooth: 'Off booth',
  sold: 'Sold',
  removed: 'Removed',
};

export const removalLabels: Record<RemovalReason, string> = {
  broken: 'Broken',
  missing: 'Missing',
  donated: 'Donated',
  kept: 'Kept',
  other: 'Other',
};

export const itemCount = (count: number): string => countOf(count, 'item');

/** A lone item goes by its title, and several by their number. */
export const nameItems = (items: readonly { title: string }[]): string =>
  items.length === 1 ? `“${items[0]?.title}”` : itemCount(items.length);
