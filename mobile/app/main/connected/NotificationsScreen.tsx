import type { Notification } from '@booth/core/mall/records';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { space } from '@/constants/layout';
import { markRead } from '@/features/notifications/markRead';
import { NotificationCard } from '@/features/notifications/NotificationCard';
import { useOpenSubject } from '@/features/notifications/useOpenSubject';
import { useRows } from '@/hooks/useBooks';
import { useAppDispatch } from '@/hooks/useStore';
import { usePullToRefresh } from '@/hooks/useSync';

export default function NotificationsScreen() {
  const dispatch = useAppDispatch();
  const openSubject = useOpenSubject();
  const refresh = usePullToRefresh();
  const notifications = [...useRows('notifications')].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  const unreadIds = notifications.filter(({ readAt }) => !readAt).map(({ id }) => id);

  async function read(ids: string[]) {
    const result = await dispatch(markRead(ids));
    if (!result.ok) showToast({ tone: 'red', message: result.refusal.message });
  }

  function open(notification: Notification) {
    if (!notification.readAt) void read([notification.id]);
    openSubject(notification);
  }

  return (
    <Screen
      title="Notifications"
      layout="fill"
      actions={
        unreadIds.length > 0 && (
          <Button label="Mark all read" variant="onNavy" size="small" onPress={() => read(unreadIds)} />
        )
      }
    >
      {notifications.length === 0 ? (
        <EmptyState
          icon="notifications-outline"
          title="Nothing yet"
          hint="Sales, payouts, rent and workdays from a connected mall show here."
        />
      ) : (
        <List
          {...refresh}
          data={notifications}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => <NotificationCard notification={item} onPress={() => open(item)} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.gutter } });
