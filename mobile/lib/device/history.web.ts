import type * as native from './history';

/** Makes the browser's Back button go back one screen. Every screen has the same address. */
export const browserHistory: typeof native.browserHistory = {
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => undefined,
};
