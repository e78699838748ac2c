import type { PushChannel, PushEvent } from './pushEvent';

const tapped = 'booth-notification-tapped';

/** A browser has no token and receives nothing remotely. It shows notifications while the app's tab is open. */
export const pushChannel: PushChannel = {
  platform: 'web',

  async register() {
    await globalThis.Notification?.requestPermission();
    return null;
  },

  async raise(event, { title, message }) {
    if (globalThis.Notification?.permission !== 'granted') return false;
    try {
      new Notification(title, { body: message, tag: event.notificationId }).onclick = () => {
        focus();
        dispatchEvent(new CustomEvent(tapped, { detail: event }));
      };
      return true;
    } catch {
      // Browsers on phones grant the permission, then refuse the constructor.
      return false;
    }
  },

  onReceive: () => () => {},

  onOpen(handler) {
    const listener = (tap: Event) => handler((tap as CustomEvent<PushEvent>).detail);
    addEventListener(tapped, listener);
    return () => removeEventListener(tapped, listener);
  },
};
