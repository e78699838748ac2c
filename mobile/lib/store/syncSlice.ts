import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { BooksView } from '@/lib/sync/books';
import type { SyncSnapshot } from '@/lib/sync/engine';

const noBooks = new BooksView('').books;

export const nothingSynced: SyncSnapshot = {
  books: noBooks,
  countedBooks: noBooks,
  outbox: [],
  photos: [],
  link: 'untried',
  syncedAt: null,
  progress: null,
  hasUnreadableChanges: false,
};

export const syncChanged = createAction<SyncSnapshot>('sync/changed');

// A plain reducer, because Immer would walk and freeze the whole outbox on every change.
export const syncReducer = (state = nothingSynced, action: UnknownAction): SyncSnapshot =>
  syncChanged.match(action) ? action.payload : state;
