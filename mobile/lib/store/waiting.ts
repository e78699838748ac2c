import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from './store';

export type SyncState = 'pending' | 'failed';

const selectOutbox = (state: AppState) => state.sync.outbox;
const selectPhotos = (state: AppState) => state.sync.photos;

/** The rows that have not reached the server, by id. A failure outranks a wait. */
export const selectSyncStates = createSelector([selectOutbox, selectPhotos], (outbox, photos) => {
  const states = new Map<string, SyncState>();
  const mark = (id: string, state: SyncState) => states.get(id) !== 'failed' && states.set(id, state);
  for (const { command, delivery } of outbox) if (delivery.state !== 'sent') mark(command.id, delivery.state);
  for (const { itemId, problem } of photos) mark(itemId, problem ? 'failed' : 'pending');
  return states;
});

/** How many changes and photos exist only on this phone. */
export const selectWaitingCounts = createSelector([selectOutbox, selectPhotos], (outbox, photos) => {
  const counts = { pending: 0, failed: 0 };
  for (const { delivery } of outbox) if (delivery.state !== 'sent') counts[delivery.state] += 1;
  for (const { problem } of photos) counts[problem ? 'failed' : 'pending'] += 1;
  return counts;
});
