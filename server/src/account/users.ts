import { randomUUID } from 'node:crypto';
import type { Db } from '../db/tables';

export interface User {
  id: string;
  email: string;
  createdAt: string;
}

/** `email` must already be trimmed and in lower case. */
export async function findOrCreateUser(tx: Db, email: string, now: Date): Promise<User> {
  await tx
    .insertInto('users')
    .values({ id: randomUUID(), email, created_at: now.toISOString() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  const user = await tx
    .selectFrom('users')
    .select(['id', 'created_at as createdAt'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return { ...user, email };
}
