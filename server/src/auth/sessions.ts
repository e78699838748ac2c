import { hash, randomBytes } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { accountDeleted, ApiError } from '../errors';

export const SESSION_IDLE_MS = 90 * millisecondsInDay;

const sessionIdOf = (token: string) => hash('sha256', token);
const signedOut = () => new ApiError(401, 'signedOut', 'Sign in to continue.');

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

/** Returns the check that every signed-in request passes: one indexed read, and a write once a day. */
export function sessionCheck(context: Context) {
  const findSession = context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['sessions.user_id', 'sessions.last_used_at', 'users.deleted_at'])
    .where('sessions.id', '=', '')
    .compile();

  return async (authorization = '') => {
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    if (!token) throw signedOut();
    const sessionId = sessionIdOf(token);
    const query: typeof findSession = { ...findSession, parameters: [sessionId] };
    const [session] = (await context.db.executeQuery(query)).rows;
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
