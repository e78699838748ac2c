/** Stands in for expo-notifications, with a tray that a test can read and tap. */
import type { NotificationRequestInput } from 'expo-notifications';

type Response = { notification: { request: NotificationRequestInput } };

const tapListeners = new Set<(response: Response) => void>();

export const tray = {
  allowed: true,
  shown: [] as NotificationRequestInput[],
  lastTap: null as Response | null,
  tap(request: NotificationRequestInput) {
    const response = { notification: { request } };
    tray.lastTap = response;
    for (const listener of tapListeners) listener(response);
  },
};

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => ({ granted: tray.allowed });
export const requestPermissionsAsync = getPermissionsAsync;
export const getDevicePushTokenAsync = async () => ({ data: 'device-token' });
export const scheduleNotificationAsync = async (request: NotificationRequestInput) =>
  tray.shown.push(request);
export const dismissAllNotificationsAsync = async () => void tray.shown.splice(0);
export const unregisterForNotificationsAsync = async () => {};
export const getLastNotificationResponse = () => tray.lastTap;
export const clearLastNotificationResponse = () => void (tray.lastTap = null);
export const addNotificationReceivedListener = () => ({ remove() {} });

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
