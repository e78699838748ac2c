import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import type { AppState } from '@/lib/store/store';

/** Holds its value while another screen covers this one, so that a hidden list costs a save nothing. */
export function useWhileShown<Value>(select: (state: AppState) => Value): Value {
  const isFocused = useIsFocused();
  // One render late: a resting FlashList crashes if it wakes to fewer rows than it had drawn.
  const isShown = useDeferredValue(isFocused) && isFocused;
  return useAppSelector(select, (held, latest) => !isShown || held === latest);
}
