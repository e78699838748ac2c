import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before a form with unsaved input closes, by any route: the back button, a swipe or Android's back key.
 * Call the returned `allowLeaving` after a save, just before navigating away.
 */
export function useLeaveGuard(hasUnsavedInput: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const allowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!allowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    allowed.current = true;
  };
}
