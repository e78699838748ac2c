import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Account {
  id: string;
  email: string;
}

export type Session =
  | { phase: 'opening' }
  /** `email` is set when that account's books, and any unsent work, are still on this phone. */
  | { phase: 'signedOut'; reason?: 'expired' | 'accountDeleted'; email?: string }
  /** The server has a new account for this address, and the phone still holds the books of the old one. */
  | { phase: 'offeringReupload'; account: Account; token: string }
  | { phase: 'signedIn'; account: Account; token: string }
  | { phase: 'cannotOpen'; message: string };

const slice = createSlice({
  name: 'session',
  initialState: { phase: 'opening' } as Session,
  reducers: {
    sessionChanged: (_state, { payload }: PayloadAction<Session>) => payload,
  },
});

export const { sessionChanged } = slice.actions;
export const sessionReducer = slice.reducer;
