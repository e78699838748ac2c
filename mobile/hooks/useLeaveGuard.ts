import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './useConfirm';

/**
 * Asks before a form with unsaved input closes, by any route: the back button, a swipe or Android's back key.
 * Call the returned `allowLeaving` after a save, just before navigating away.
 */
export function useLeaveGuard(hasUnsavedInput: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const allowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!allowed.current) {
      const discard = await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        tone: 'red',
      });
      if (!discard) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    allowed.current = true;
  };
}
