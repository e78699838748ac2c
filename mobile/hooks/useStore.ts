import { createContext } from 'react';
import { createSelectorHook, useDispatch, useStore, type ReactReduxContextValue } from 'react-redux';
import type { AppState, AppStore } from '@/lib/store/store';

/** The store as screens draw it: see `HeldWhileCovered`. */
export const DrawnStoreContext = createContext<ReactReduxContextValue | null>(null);

/** On a screen that is covered, it keeps its value until that screen shows again. */
export const useAppSelector = createSelectorHook(DrawnStoreContext).withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
/** For reading the latest state inside a handler, without rendering on each change. */
export const useAppStore = useStore.withTypes<AppStore>();
