import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Device } from './device';
import { keptReducer } from './keptSlice';
import type { OpenAccount } from './openAccount';
import { sessionReducer } from './sessionSlice';
import { syncReducer } from './syncSlice';

/** What thunks reach that is not state. */
export interface Runtime {
  device: Device;
  open?: OpenAccount;
}

const reducer = combineReducers({ session: sessionReducer, sync: syncReducer, kept: keptReducer });

export function createAppStore(device: Device) {
  const runtime: Runtime = { device };
  return configureStore({
    reducer,
    // Both checks would walk the books on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: runtime }, serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<typeof reducer>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, Runtime, UnknownAction>;
