import { randomBytes } from 'node:crypto';
import type { Db } from './tables';

/** Names one unbroken history of the database. A restore from backup starts a new one. */
export const newEpoch = () => randomBytes(6).toString('hex');

export async function readEpoch(db: Db): Promise<string> {
  const { value } = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', 'epoch')
    .executeTakeFirstOrThrow();
  return value;
}

export async function createMetaTable(tx: Db) {
  await tx.schema
    .createTable('meta')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
  await tx.insertInto('meta').values({ name: 'epoch', value: newEpoch() }).execute();
}
