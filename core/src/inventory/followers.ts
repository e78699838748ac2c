/** The steps from all of the items to the list on screen, each kept up to date at the cost of what changed. */
import { following } from '../following';
import type { Booth, Item } from '../records';
import { itemsOfBooths, shelfOf, type Shelf, type StatusChoice } from './filter';
import { replacingIn, sortItems, type SortOrder } from './sort';

type Step = (items: readonly Item[]) => readonly Item[];

export const sortFollower = (order: SortOrder, booths: readonly Booth[]): Step =>
  following((items) => sortItems(itemsOfBooths(items, booths), order), replacingIn(order), Infinity);

/** For items that are in `order`, and a `filter` that judges each on its own. */
export const filterFollower = (order: SortOrder, filter: Step): Step => following(filter, replacingIn(order));

/** For items that are in `order`. */
export function shelfFollower(order: SortOrder, choice: StatusChoice): (items: readonly Item[]) => Shelf {
  return following(
    (items) => shelfOf(items, choice),
    (last, gone, added) => {
      const counts = { ...last.counts };
      for (const status of Object.keys(counts) as StatusChoice[]) {
        counts[status] += added.counts[status] - gone.counts[status];
      }
      return {
        items: replacingIn(order)(last.items, gone.items, added.items),
        askingCents: last.askingCents + added.askingCents - gone.askingCents,
        counts,
      };
    },
  );
}
