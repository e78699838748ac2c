import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  /** A `red` notice is an error, and is read out when it appears. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, title, tone = 'blue', icon, action }: NoticeProps) {
  const backgroundColor = useTheme().tones[tone].ground;
  const isError = tone === 'red';
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'assertive' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')} tone={tone} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" tone={tone}>
          {message}
        </Text>
        {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.button },
  words: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
});
