import { addDays, type Day } from '../calendar';
import type { Booth, Item, ItemStatus } from '../records';
import { stockedOn } from '../reports/stockOnHand';
import { isInStock, unitsLeft } from '../stock';
import { flags, type Flag } from './flags';

export const ages = {
  upTo30: { label: 'Up to 30 days', days: 30, older: false },
  over30: { label: 'Over 30 days', days: 30, older: true },
  over90: { label: 'Over 90 days', days: 90, older: true },
  over180: { label: 'Over 180 days', days: 180, older: true },
  overYear: { label: 'Over a year', days: 365, older: true },
} as const;

export type Age = keyof typeof ages;
export const ageNames = Object.keys(ages) as Age[];

/** `all` leaves out removed items, which show only when asked for. */
export type StatusChoice = ItemStatus | 'all';

export interface Refinements {
  flags: readonly Flag[];
  tag: string | null;
  /** Time in stock, so it matches no sold or removed item. */
  age: Age | null;
  minCents: number | null;
  maxCents: number | null;
}

export interface ItemFilter extends Refinements {
  status: StatusChoice;
}

export const noRefinements: Refinements = { flags: [], tag: null, age: null, minCents: null, maxCents: null };

/** An item removed from a mall booth cannot come back, so it is listed nowhere. */
export function itemsOfBooths(items: readonly Item[], booths: readonly Booth[]): Item[] {
  const keepsRemoved = new Map(booths.map(({ id, mallId }) => [id, mallId === null]));
  return items.filter((item) =>
    item.status === 'removed' ? keepsRemoved.get(item.boothId) : keepsRemoved.has(item.boothId),
  );
}

function ofAge(items: readonly Item[], age: Age, today: Day): Item[] {
  const { days, older } = ages[age];
  // Comparing days as text spares a date calculation for every item.
  const boundary = addDays(today, -days);
  return items.filter((item) => isInStock(item) && stockedOn(item, today) < boundary === older);
}

export function refineItems(items: readonly Item[], refinements: Refinements, today: Day): readonly Item[] {
  const { age, minCents, maxCents } = refinements;
  const tag = refinements.tag?.toLowerCase();
  let kept = items;
  if (minCents !== null) kept = kept.filter((item) => item.priceCents >= minCents);
  if (maxCents !== null) kept = kept.filter((item) => item.priceCents <= maxCents);
  for (const flag of refinements.flags) kept = kept.filter(flags[flag].appliesTo);
  if (tag) kept = kept.filter((item) => item.tags.some((own) => own.toLowerCase() === tag));
  return age ? ofAge(kept, age, today) : kept;
}

export interface Shelf {
  items: Item[];
  /** What the unsold units among them are priced at. */
  askingCents: number;
  /** How many each status would show. */
  counts: Record<StatusChoice, number>;
}

/** One pass, since it runs on every keystroke of a search. */
export function shelfOf(items: readonly Item[], choice: StatusChoice): Shelf {
  const counts = { all: 0, available: 0, offBooth: 0, sold: 0, removed: 0 };
  const shown: Item[] = [];
  let askingCents = 0;
  for (const item of items) {
    const { status } = item;
    counts[status] += 1;
    if (choice === 'all' ? status === 'removed' : status !== choice) continue;
    shown.push(item);
    if (isInStock(item)) askingCents += item.priceCents * unitsLeft(item);
  }
  counts.all = items.length - counts.removed;
  return { items: shown, askingCents, counts };
}
