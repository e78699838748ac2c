import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { Avatar } from '@/features/account/Avatar';
import { BoothSwitcher } from '@/features/booths/BoothSwitcher';
import { useWaitingSummary } from '@/features/waiting/useWaitingSummary';
import { useRows } from '@/hooks/useBooks';

export function TabHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  const waiting = useWaitingSummary();
  const unread = useRows('notifications').filter(({ readAt }) => readAt === null).length;
  return (
    <HeaderBar>
      <View accessible role="heading" aria-level={1} aria-label={title} style={styles.spokenOnly} />
      <BoothSwitcher />
      {waiting.needsNotice && (
        <IconButton
          icon={waiting.icon}
          label={`Waiting to sync: ${waiting.words}`}
          count={waiting.count}
          variant="onNavy"
          onPress={() => navigation.navigate('Waiting')}
        />
      )}
      <IconButton
        icon="notifications-outline"
        label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
        count={unread}
        variant="onNavy"
        onPress={() => navigation.navigate('Notifications')}
      />
      <Touchable aria-label="Account" onPress={() => navigation.navigate('Account')}>
        <Avatar />
      </Touchable>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ spokenOnly: { position: 'absolute', width: 1, height: 1 } });
