import { lazyScreen } from '../navigation/lazyScreen';
import type { Screens } from '../navigation/routes';

export type MallTabParams = undefined;

export type ConsolePage = 'till' | 'sales' | 'booths' | 'people' | 'workdays' | 'settings';

/** One route for every page: code that two lazy screens shared would load at every vendor's start-up. */
export type MallRoutes = {
  MallConsole: { mallId: string } & ({ page: ConsolePage } | { page: 'booth'; boothId: string });
};

export const mallTab = lazyScreen(() => import('./MallScreen'));

export const mallScreens: Screens<MallRoutes> = {
  MallConsole: lazyScreen(() => import('./ConsoleScreen')),
};
