import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { DrawnStoreContext, useAppStore } from '@/hooks/useStore';
import type { AppState, AppStore } from '@/lib/store/store';

function holdable(store: AppStore) {
  const listeners = new Set<() => void>();
  let held: AppState | undefined;
  return {
    ...store,
    getState: () => held ?? store.getState(),
    subscribe(listener: () => void) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => held || listener());
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    hold(): () => void {
      held = store.getState();
      return () => {
        held = undefined;
        for (const listener of listeners) listener();
      };
    },
  };
}

/** A screen out of sight draws nothing when the books change, and catches up before it is next seen. */
export function HeldWhileCovered({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const [drawn] = useState(() => holdable(store));
  const isShown = useIsFocused();
  useLayoutEffect(() => (isShown ? undefined : drawn.hold()), [drawn, isShown]);
  return (
    <Provider context={DrawnStoreContext} store={drawn}>
      {children}
    </Provider>
  );
}
