import type { Booth } from '@booth/core/records';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from './store';

export const selectedBoothName = 'selectedBooth';

export interface BoothScope {
  /** What the switcher lists: neither archived nor at a mall that has revoked access. */
  open: readonly Booth[];
  /** Every booth but those at a mall that has revoked access. */
  reachable: readonly Booth[];
  /** Such an account always says where a new find goes, since a mall booth's items cannot move. */
  hasMallBooth: boolean;
  /** Null under "All booths". */
  selected: Booth | null;
  /** The booths whose items and sales are listed. */
  listed: readonly Booth[];
  /** The booths that Money covers, which under "All booths" is every one the vendor has had. */
  reported: readonly Booth[];
}

export const selectBoothScope = createSelector(
  [
    (state: AppState) => state.sync.books.list('booths'),
    (state: AppState) => state.sync.books.list('memberships'),
    (state: AppState) => state.kept[selectedBoothName],
  ],
  (booths, memberships, choice): BoothScope => {
    const activeMalls = new Set(
      memberships.filter(({ status }) => status === 'active').map(({ mallId }) => mallId),
    );
    const all = [...booths].sort((a, b) => (a.createdAt + a.name < b.createdAt + b.name ? -1 : 1));
    const reachable = all.filter(({ mallId }) => mallId === null || activeMalls.has(mallId));
    const open = reachable.filter(({ archived }) => !archived);
    // Until the vendor chooses, their only booth is the selected one.
    const selected =
      choice === undefined && all.length === 1 ? open[0] : open.find(({ id }) => id === choice);
    const hasMallBooth = open.some(({ mallId }) => mallId !== null);
    return selected
      ? { open, reachable, hasMallBooth, selected, listed: [selected], reported: [selected] }
      : { open, reachable, hasMallBooth, selected: null, listed: reachable, reported: all };
  },
);
