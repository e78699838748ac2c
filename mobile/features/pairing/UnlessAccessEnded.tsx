import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useEndedAccess } from './useEndedAccess';

/** Wraps a tab's empty state, whose usual reason would be untrue after a revocation. */
export function UnlessAccessEnded({ children }: { children: ReactElement }) {
  const navigation = useNavigation();
  const ended = useEndedAccess();
  if (!ended) return children;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={ended}
      hint="Your monthly summaries stay in Money. Ask the mall for a new code, or keep books for a booth of your own."
      action={{ label: 'Add a booth', onPress: () => navigation.navigate('BoothForm') }}
    />
  );
}
