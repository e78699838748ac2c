import { lazyScreen } from '../navigation/lazyScreen';
import type { Screens } from '../navigation/routes';

export type MallTabParams = undefined;

export type MallRoutes = {};

export const mallTab = lazyScreen(() => import('./MallScreen'));

export const mallScreens: Screens<MallRoutes> = {};
