import { randomBytes } from 'node:crypto';
import pg from 'pg';
import type { Database } from '../db/tables';

export type Engine = Database['engine'];
export const ENGINES: Engine[] = ['sqlite', 'postgres'];

/** The address of an empty database. On PostgreSQL it is a schema, which is far quicker to make. */
export async function emptyDatabase(engine: Engine): Promise<string> {
  if (engine === 'sqlite') return ':memory:';

  const cluster = process.env.TEST_POSTGRES_URL;
  if (!cluster) throw new Error('TEST_POSTGRES_URL is not set. Run the tests with vitest.');
  const schema = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(`create schema ${schema}`);
  await client.end();

  const address = new URL(cluster);
  address.searchParams.set('options', `-c search_path=${schema}`);
  return address.href;
}
