import { addMinutes } from 'date-fns/addMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { RequestRefused } from '../errors';
import { keyedHash } from './secretKey';

/** How often something may happen. The period starts with the first time that it does. */
export interface Allowance {
  name: string;
  limit: number;
  minutes: number;
  /** A sentence that names the limit. How long to wait is added to it. */
  refusal: string;
}

/**
 * Counts one use by `subject`, or refuses with a 429. The count is a single statement in the database, so it
 * holds across processes, and is undone if the transaction is.
 */
export async function takeAllowance(
  tx: Db,
  context: Pick<Context, 'now' | 'secretKey'>,
  allowance: Allowance,
  subject: string,
): Promise<void> {
  const now = context.now();
  const periodIsOver = sql`rate_counts.resets_at <= ${now.toISOString()}`;
  const { count, resets_at } = await tx
    .insertInto('rate_counts')
    .values({
      key: keyedHash(context.secretKey, allowance.name, subject),
      count: 1,
      resets_at: addMinutes(now, allowance.minutes).toISOString(),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${periodIsOver} then 1 else rate_counts.count + 1 end`,
        resets_at: sql`case when ${periodIsOver} then excluded.resets_at else rate_counts.resets_at end`,
      }),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (count <= allowance.limit) return;

  const wait = formatDistanceStrict(resets_at, now, { roundingMethod: 'ceil' });
  throw new RequestRefused(429, 'too_often', `${allowance.refusal} Try again in ${wait}.`);
}
