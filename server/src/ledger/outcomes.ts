/** What each idempotency key was answered with, so that a retry gets the same answer and changes nothing. */
import { hash } from 'node:crypto';
import type { Problem } from '@booth/core/wire';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { bulkLookUp, bulkWrite } from '../db/bulk';
import type { Db, Tables } from '../db/tables';
import { RequestRefused } from '../errors';

export type StoredOutcome = Tables['outcomes'];

export const idempotencyKey = z
  .string()
  .regex(/^[ -~]{1,200}$/, 'An idempotency key must be 1 to 200 printable ASCII characters.');

const optionalKey = idempotencyKey.optional();

export const keyReused = {
  code: 'key_reused',
  message: 'That idempotency key was already used for a different change. Send this one with a new key.',
} satisfies Problem;

export const fingerprintOf = (request: unknown) =>
  hash('sha256', JSON.stringify(request), 'base64').slice(0, 22);

export function keyOf(request: FastifyRequest): string | undefined {
  const { data, error } = optionalKey.safeParse(request.headers['idempotency-key']);
  if (error) throw new RequestRefused(400, 'invalid', error.issues[0]?.message ?? error.message);
  return data;
}

export const loadOutcomes = bulkLookUp<Pick<StoredOutcome, 'user_id' | 'key'>, StoredOutcome>(
  { user_id: 'text', key: 'text' },
  'select * from outcomes',
);

export const saveOutcomes = bulkWrite<StoredOutcome>(
  { user_id: 'text', key: 'text', fingerprint: 'text', status: 'bigint', body: 'text' },
  (_, values) => `insert into outcomes (user_id, key, fingerprint, status, body) ${values}`,
);

/**
 * A write that is not a vendor's command, done once for each `Idempotency-Key`. A thrown refusal
 * stores nothing. `content` is what makes two requests the same, when that is not the JSON body.
 */
export async function writeOnce<Reply extends object>(
  { write }: Pick<Context, 'write'>,
  request: FastifyRequest,
  work: (tx: Db) => Promise<Reply>,
  content: unknown = request.body,
): Promise<Reply> {
  const key = keyOf(request);
  if (key === undefined) return write(work);
  const fingerprint = fingerprintOf([request.method, request.url, content]);

  return write(async (tx) => {
    // Inserting first makes a second request with this key wait for the first one's commit.
    const { numInsertedOrUpdatedRows: isFirst } = await tx
      .insertInto('outcomes')
      .values({ user_id: request.userId, key, fingerprint, status: 200, body: '' })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (!isFirst) {
      const [earlier] = await loadOutcomes(tx, [{ user_id: request.userId, key }]);
      if (earlier?.fingerprint !== fingerprint)
        throw new RequestRefused(422, keyReused.code, keyReused.message);
      return JSON.parse(earlier.body) as Reply;
    }

    const reply = await work(tx);
    await tx
      .updateTable('outcomes')
      .set({ body: JSON.stringify(reply) })
      .where('user_id', '=', request.userId)
      .where('key', '=', key)
      .execute();
    return reply;
  });
}
