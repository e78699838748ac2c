import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

export type AccountRoutes = {
  Account: undefined;
  BoothForm: { boothId?: string } | undefined;
  Waiting: undefined;
};

export const accountScreens: Screens<AccountRoutes> = {
  Account: lazyScreen(() => import('./AccountScreen')),
  BoothForm: lazyScreen(() => import('./BoothFormScreen')),
  Waiting: lazyScreen(() => import('./WaitingScreen')),
};
