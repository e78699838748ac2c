import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Database, Db, Tables } from './tables';

const kyselyOn = (pool: PostgresPool) => new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

function lendingOnly(client: pg.PoolClient): PostgresPool {
  const lent = { query: client.query.bind(client), release() {} };
  return { connect: async () => lent, end: async () => {} };
}

export function openPostgres(connectionString: string): Database {
  // Every count and sum here is far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString, types, pipeline: true, connectionTimeoutMillis: 10_000 });
  // Unheard, a lost connection would end the process. Its query fails by itself, and the pool
  // opens a new one.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  async function write<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    // Kysely's own `tx` would hold each statement back until the one before it is answered.
    const tx = kyselyOn(lendingOnly(client));
    try {
      return await tx.transaction().execute(() => work(tx));
    } finally {
      client.release(client.getTransactionStatus() !== 'I');
    }
  }

  return { engine: 'postgres', db: kyselyOn(pool), write };
}
