import { formatDay, localDay } from '@booth/core/localTime';
import type { Notification } from '@booth/core/mall/records';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Pill } from '@/components/Pill';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';

const looks = {
  sale: { icon: 'sparkles-outline', tone: 'accent' },
  payout: { icon: 'cash-outline', tone: 'green' },
  rent: { icon: 'storefront-outline', tone: 'purple' },
  schedule: { icon: 'calendar-outline', tone: 'blue' },
} as const;

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const { type, title, message, createdAt, readAt } = notification;
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconDisc icon={looks[type].icon} tone={readAt ? 'slate' : looks[type].tone} />
      <View style={styles.words}>
        <Inline style={styles.heading}>
          <Text variant="strong" color={readAt ? 'muted' : 'text'}>
            {title}
          </Text>
          {!readAt && <Pill label="New" tone="accent" />}
        </Inline>
        <Text color={readAt ? 'muted' : 'secondary'}>{message}</Text>
        <Text variant="hint" color="muted">
          {formatDay(localDay(new Date(createdAt)))}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: space.sm, padding: space.md },
  heading: { justifyContent: 'space-between' },
  words: { flex: 1 },
});
