import type { Day } from '@booth/core/calendar';
import type { TypedTags } from '@booth/core/inventory/tags';
import type { Lot } from './lot';

/** What every find takes from the run, so that it is entered once. */
export interface CarriedOver {
  boothId: string | null;
  source: string;
  acquiredOn: Day;
  tags: TypedTags;
}

/** The finds of one outing. It lasts, across restarts, until the vendor finishes it. */
export interface Run extends CarriedOver {
  /** Oldest first. An id is listed before its find is saved, so a crash between the two loses nothing. */
  itemIds: string[];
  /** Prices typed in the list and not yet saved, by item id. */
  typedPrices: Record<string, string>;
  lot: Lot | null;
}

export type ChangeRun = (change: Partial<Run> | ((latest: Run) => Partial<Run>)) => Promise<void>;
