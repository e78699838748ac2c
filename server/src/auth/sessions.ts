import { hash, randomBytes } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import type { Context } from '../context';
import { sharedLookUp } from '../db/sharedLookUp';
import type { Db } from '../db/tables';
import { accountDeleted, RequestRefused } from '../errors';

export const SESSION_IDLE_MS = 90 * millisecondsInDay;

const sessionIdOf = (token: string) => hash('sha256', token);
const signedOut = () => new RequestRefused(401, 'signed_out', 'Sign in to continue.');

/** Returns the new token. Only its hash is kept. */
export async function openSession(tx: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), user_id: userId, last_used_at: now.toISOString() })
    .execute();
  return token;
}

export async function endSession(tx: Db, sessionId: string): Promise<void> {
  await tx.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** The sessions themselves stay, so that each device is told that the account is gone, and clears itself. */
export async function endSessionsOfDeletedAccount(tx: Db, userId: string): Promise<void> {
  await tx
    .updateTable('sessions')
    .set({ push_token: null, push_platform: null })
    .where('user_id', '=', userId)
    .execute();
}

interface Session {
  id: string;
  user_id: string;
  last_used_at: string;
  deleted_at: string | null;
}

/**
 * Returns the check that every signed-in request passes. Requests that arrive together share one read, and
 * a session is written to once a day.
 */
export function sessionCheck(context: Context) {
  const findSession = sharedLookUp<Session>(
    context.db,
    'select sessions.id, user_id, last_used_at, deleted_at from sessions join users on users.id = user_id',
  );

  return async (authorization = '') => {
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    if (!token) throw signedOut();
    const sessionId = sessionIdOf(token);
    const session = await findSession(sessionId);
    if (!session) throw signedOut();
    if (session.deleted_at) throw accountDeleted();

    const now = context.now();
    const idleMs = now.getTime() - Date.parse(session.last_used_at);
    if (idleMs > SESSION_IDLE_MS) throw signedOut();
    if (idleMs > millisecondsInDay) {
      await context.write((tx) =>
        tx
          .updateTable('sessions')
          .set({ last_used_at: now.toISOString() })
          .where('id', '=', sessionId)
          .execute(),
      );
    }
    return { sessionId, userId: session.user_id };
  };
}
