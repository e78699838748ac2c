import { View } from 'react-native';
import FlashMessage, { hideMessage, showMessage, type MessageOptions } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { headerHeight, maxWidth, radius, shadow, space } from '@/constants/layout';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { announce } from '@/lib/device/announce';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const icons = {
  green: 'checkmark-circle',
  blue: 'information-circle',
  amber: 'warning',
  red: 'alert-circle',
} as const;

interface Toast {
  message: string;
  tone?: keyof typeof icons;
  action?: { label: string; onPress: () => void };
}

export function showToast(toast: Toast) {
  const needsTime = toast.action !== undefined || toast.tone === 'red' || toast.tone === 'amber';
  announce(toast.message);
  showMessage({
    message: toast.message,
    duration: needsTime ? 8000 : 3500,
    renderCustomContent: () => <ToastCard {...toast} />,
  });
}

export function ToastHost() {
  return <FlashMessage position="top" animated={false} MessageComponent={ToastContent} />;
}

function ToastContent({ message }: { message: MessageOptions }) {
  return message.renderCustomContent?.(message);
}

/** Sits below the header, so that Back stays in sight. Taps pass through all but its button. */
function ToastCard({ message, tone = 'green', action }: Toast) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const borderLeftColor = useTheme().tones[tone].ink;
  return (
    <View style={[styles.frame, { paddingTop: top + headerHeight + space.xs }]}>
      <View role="status" style={[styles.card, { borderLeftColor }]}>
        <View style={styles.words}>
          <Icon name={icons[tone]} tone={tone} size={22} />
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            size="small"
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { alignItems: 'center', paddingHorizontal: space.sm, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: maxWidth.sheet,
    minHeight: 56,
    borderLeftWidth: 5,
    borderRadius: radius.button,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
