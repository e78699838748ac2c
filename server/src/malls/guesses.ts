import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { takeAllowance, type Allowance } from '../auth/allowance';
import { clientOf } from '../auth/clientOf';
import type { Context } from '../context';
import { findCode } from './pairingCodes';

const wrongCodes = (name: string, limit: number): Allowance => ({
  name,
  limit,
  minutes: 60,
  refusal: `Only ${limit} wrong pairing codes can be tried in an hour.`,
});
const BY_ACCOUNT = wrongCodes('pairing by account', 10);
const BY_CLIENT = wrongCodes('pairing by client', 50);

/** Counts the guess before looking, so that guesses sent together all count, and takes it back if it was right. */
export function countIfWrong(context: Context, request: FastifyRequest, code: string): Promise<void> {
  return context.write(async (tx) => {
    await sql`savepoint guess`.execute(tx);
    await takeAllowance(tx, context, BY_ACCOUNT, request.userId);
    await takeAllowance(tx, context, BY_CLIENT, clientOf(request));
    if (await findCode(tx, code)) await sql`rollback to savepoint guess`.execute(tx);
  });
}
