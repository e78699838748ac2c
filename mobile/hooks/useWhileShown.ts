import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '@/hooks/useStore';
import type { AppState } from '@/lib/store/store';

/** Holds its value while another screen covers this one, so that a hidden list costs a save nothing. */
export function useWhileShown<Value>(select: (state: AppState) => Value): Value {
  const isShown = useIsFocused();
  return useAppSelector(select, (held, latest) => !isShown || held === latest);
}
