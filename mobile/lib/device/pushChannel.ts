import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushEventIn, type PushChannel } from './pushEvent';

// Named in app.config.ts too, as the channel for remote messages.
const channelId = 'mall';

const isRemote = ({ request: { trigger } }: Notifications.Notification) =>
  trigger !== null && 'type' in trigger && trigger.type === 'push';

function eventOf({ request: { trigger, content } }: Notifications.Notification) {
  // On iOS a remote message's own fields are in the trigger, not in the content.
  return pushEventIn(trigger && 'payload' in trigger && trigger.payload ? trigger.payload : content.data);
}

// While the app is open, the feed raises each notification. Showing the remote one too would double it.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const show = !isRemote(notification);
    return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
  },
});

export const pushChannel: PushChannel = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  async register() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: 'News from your mall',
      importance: Notifications.AndroidImportance.HIGH,
    });
    if (!(await Notifications.requestPermissionsAsync()).granted) return null;
    // A build without push credentials has no token, and still raises local notifications.
    return Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    );
  },

  async raise(event, { title, message }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await Notifications.scheduleNotificationAsync({
      identifier: event.notificationId,
      content: { title, body: message, data: { ...event } },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
    return true;
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const event = eventOf(notification);
      if (event && isRemote(notification)) handler(event);
    });
    return () => subscription.remove();
  },

  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const event = eventOf(response.notification);
      if (event) handler(event);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
