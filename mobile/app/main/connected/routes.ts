import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

export type ScheduleTabParams = undefined;

export type ConnectedRoutes = {
  Pairing: undefined;
  Notifications: undefined;
};

export const scheduleTab = lazyScreen(() => import('./ScheduleScreen'));

export const connectedScreens: Screens<ConnectedRoutes> = {
  Pairing: lazyScreen(() => import('./PairingScreen')),
  Notifications: lazyScreen(() => import('./NotificationsScreen')),
};
