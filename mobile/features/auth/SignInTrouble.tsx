import { Notice } from '@/components/Notice';
import type { Failure } from '@/services/http';

const advice: Record<string, string> = {
  code_expired: 'A code lasts 10 minutes. Send a new one below.',
  too_many_attempts: 'Wait 15 minutes, then ask for a new code.',
};

/** Why a sign-in step failed, and what to do next. */
export function SignInTrouble({ failure, onRetry }: { failure: Failure; onRetry?: () => void }) {
  if (failure.kind !== 'refused') {
    const message =
      failure.kind === 'timeout'
        ? failure.message
        : 'Sign-in needs a connection. Check your signal and try again.';
    return (
      <Notice
        tone="red"
        icon="cloud-offline-outline"
        message={message}
        action={onRetry && { label: 'Try again', onPress: onRetry }}
      />
    );
  }
  const next = advice[failure.code];
  return <Notice tone="red" title={next && failure.message} message={next ?? failure.message} />;
}
