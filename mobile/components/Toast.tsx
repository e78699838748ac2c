import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, showMessage, type MessageOptions } from 'react-native-flash-message';
import { maxWidth, radius, shadow, space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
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

const isTrouble = ({ tone }: Toast) => tone === 'red' || tone === 'amber';

export function showToast(toast: Toast) {
  const duration = toast.action || isTrouble(toast) ? 8000 : 3500;
  const message: MessageOptions & Toast = { ...toast, duration };
  announce(toast.message);
  showMessage(message);
}

const ShownToast = createContext<Toast | null>(null);
const SetShownToast = createContext<(toast: Toast | null) => void>(() => {});

/** Holds the toast across screens. Each screen draws it, since only the screen knows where its buttons are. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  return (
    <>
      <ShownToast value={toast}>{children}</ShownToast>
      <SetShownToast value={setToast}>
        <FlashMessage animated={false} MessageComponent={HandOver} />
      </SetShownToast>
    </>
  );
}

function HandOver({ message }: { message: Toast }) {
  const setToast = use(SetShownToast);
  useEffect(() => {
    setToast(message);
    return () => setToast(null);
  }, [message, setToast]);
  return null;
}

/** Where a screen shows the toast. */
export function ToastSpot() {
  const toast = use(ShownToast);
  const isInNavigator = use(NavigationContext) !== undefined;
  return toast && isInNavigator && <ToastIfFocused {...toast} />;
}

function ToastIfFocused(toast: Toast) {
  const isFocused = useIsFocused();
  const [wasShownHere] = useState(isFocused);
  // On the next screen it would cover a control, and its Undo would seem to be about that screen.
  useEffect(() => {
    if (wasShownHere && !isFocused) hideMessage();
  }, [wasShownHere, isFocused]);
  return isFocused && <ToastCard {...toast} />;
}

/** A sheet covers its screen's toast, so it repeats one that tells of a failure since it opened. */
export function TroubleToastSpot() {
  const toast = use(ShownToast);
  const [beforeOpening] = useState(toast);
  return toast && toast !== beforeOpening && isTrouble(toast) && <ToastCard {...toast} />;
}

/** Taps pass through all but its button. */
function ToastCard({ message, tone = 'green', action }: Toast) {
  const { ink, ground } = useTheme().tones[tone];
  return (
    <View role="status" style={[styles.card, { borderColor: ink, backgroundColor: ground }]}>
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
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: maxWidth.sheet,
    minHeight: 56,
    borderWidth: 1,
    borderLeftWidth: 5,
    borderRadius: radius.button,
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
});
