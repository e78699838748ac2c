import { enableScreens } from 'react-native-screens';
import type * as native from './history';

// Otherwise a tab that is out of sight stays in the page, where the keyboard can still reach it.
enableScreens();

/** Makes the browser's Back button go back one screen. Every screen has the same address. */
export const browserHistory: typeof native.browserHistory = {
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => undefined,
};
