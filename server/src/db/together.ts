import { isPostgres } from './isPostgres';
import type { Db } from './tables';

/**
 * Runs steps of a write that need nothing from each other's answers. PostgreSQL is sent them in order, without
 * waiting. SQLite takes them in turn, because a failure there can end the transaction, and a later step would
 * then be stored on its own.
 */
export async function together<Results extends unknown[]>(
  tx: Db,
  ...steps: { [Place in keyof Results]: () => Promise<Results[Place]> }
): Promise<Results> {
  const running: Promise<unknown>[] = [];
  for (const step of steps) {
    running.push(step());
    if (!isPostgres(tx)) await running.at(-1);
  }
  // None may still be under way when a failure rolls the transaction back.
  return Promise.all(running).finally(() => Promise.allSettled(running)) as Promise<Results>;
}
