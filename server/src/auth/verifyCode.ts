import { addMinutes } from 'date-fns/addMinutes';
import type { Updateable } from 'kysely';
import { findOrCreateUser } from '../account/users';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { RequestRefused } from '../errors';
import { BLOCK_MINUTES, codeExpired, tooManyAttempts, WRONG_CODE_LIMIT, wrongCode } from './codeRules';
import { keyedHash } from './secretKey';
import { openSession } from './sessions';

export async function verifyCode(context: Context, email: string, code: string) {
  const now = context.now();
  const emailHash = keyedHash(context.secretKey, email);
  // Refusals are returned and thrown after the commit: throwing inside would undo the count of wrong codes.
  const outcome = await context.write(async (tx) => {
    const change = (values: Updateable<Tables['sign_in_codes']>) =>
      tx.updateTable('sign_in_codes').set(values).where('email_hash', '=', emailHash);

    // An update that changes nothing, for its lock: guesses sent together are judged one at a time.
    const sent = await change({ email_hash: emailHash }).returningAll().executeTakeFirst();
    if (sent?.blocked_until && new Date(sent.blocked_until) > now) return tooManyAttempts();
    if (!sent?.code_hash || new Date(sent.expires_at) <= now) return codeExpired();

    if (sent.code_hash === keyedHash(context.secretKey, email, code)) {
      await change({ code_hash: null, wrong_count: 0 }).execute();
      const user = await findOrCreateUser(tx, email, now);
      return { token: await openSession(tx, user.id, now), user };
    }
    if (sent.wrong_count + 1 < WRONG_CODE_LIMIT) {
      await change({ wrong_count: sent.wrong_count + 1 }).execute();
      return wrongCode();
    }
    const blockedUntil = addMinutes(now, BLOCK_MINUTES).toISOString();
    await change({ code_hash: null, wrong_count: 0, blocked_until: blockedUntil }).execute();
    return tooManyAttempts();
  });
  if (outcome instanceof RequestRefused) throw outcome;
  return outcome;
}
