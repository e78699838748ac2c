/** What this phone keeps for an account without syncing it: the selected booth, preferences and drafts. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readJson, writeJson, type Storage } from '@/lib/sync/storage';
import type { AppThunk } from './store';

export type KeptValues = Record<string, unknown>;

const prefix = 'kept/';

const slice = createSlice({
  name: 'kept',
  initialState: {} as KeptValues,
  reducers: {
    keptValuesLoaded: (_state, { payload }: PayloadAction<KeptValues>) => payload,
    valueKept(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      state[payload.name] = payload.value;
    },
  },
});

export const { keptValuesLoaded } = slice.actions;
export const keptReducer = slice.reducer;

/** Whatever is typed but not yet saved is kept under a name that starts with `draft/`. */
export const holdsDrafts = (kept: KeptValues): boolean =>
  Object.entries(kept).some(([name, value]) => name.startsWith('draft/') && value !== undefined);

export async function readKeptValues(storage: Storage): Promise<KeptValues> {
  const keys = await storage.keys(prefix);
  const values = await readJson(storage, keys);
  return Object.fromEntries(keys.map((key, index) => [key.slice(prefix.length), values[index]]));
}

/** Shows at once, and resolves when stored. Undefined forgets the value. */
export const keepValue =
  (name: string, value: unknown): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { open, device }) => {
    if (!open) return;
    dispatch(slice.actions.valueKept({ name, value }));
    const key = prefix + name;
    const stored = value === undefined ? open.storage.remove([key]) : writeJson(open.storage, [[key, value]]);
    // The value is still on screen, and a full phone is reported when the vendor saves.
    await stored.catch(device.recordError);
  };
