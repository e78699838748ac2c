import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/**
 * In a browser a covered screen has no size. A list left running there finds every row zero high,
 * and draws thousands of them to fill its window.
 */
export function RestWhenCovered({ children }: { children: ReactNode }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
