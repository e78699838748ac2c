import { millisecondsInDay } from 'date-fns/constants';
import { SESSION_IDLE_MS } from '../auth/sessions';
import type { Context } from '../context';

/** Removes what no longer has any effect: old codes, finished rate periods and idle tokens. */
export async function sweepSignIns({ write, now }: Context): Promise<void> {
  const ago = (ms: number) => new Date(now().getTime() - ms).toISOString();
  // A code's row also holds its address's wrong guesses and block, so it outlives the code by a day.
  await write((tx) =>
    tx.deleteFrom('sign_in_codes').where('expires_at', '<', ago(millisecondsInDay)).execute(),
  );
  await write((tx) => tx.deleteFrom('rate_counts').where('resets_at', '<', ago(0)).execute());
  await write((tx) => tx.deleteFrom('sessions').where('last_used_at', '<', ago(SESSION_IDLE_MS)).execute());
}
