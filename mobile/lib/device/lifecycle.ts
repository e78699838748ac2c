import { AppState, type AppStateStatus } from 'react-native';

function onAppState(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === wanted && listener());
  return () => subscription.remove();
}

/** Each returns the function that stops listening. */
export const onForeground = (listener: () => void) => onAppState('active', listener);
export const onBackground = (listener: () => void) => onAppState('background', listener);
