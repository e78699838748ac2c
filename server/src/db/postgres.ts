import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Db, Tables } from './tables';

/** Kysely's own `tx` would hold each statement back until the one before it is answered. */
class PipelinedTransaction extends Kysely<Tables> {
  constructor(client: pg.PoolClient) {
    const lent = { query: client.query.bind(client), release() {} };
    super({ dialect: new PostgresDialect({ pool: { connect: async () => lent, end: async () => {} } }) });
  }

  run<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    return super.transaction().execute(() => work(this));
  }

  override transaction(): never {
    throw new Error('A transaction inside a write would commit that write early.');
  }

  override startTransaction(): never {
    return this.transaction();
  }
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
    try {
      return await new PipelinedTransaction(client).run(work);
    } finally {
      client.release(client.getTransactionStatus() !== 'I');
    }
  }

  return { engine: 'postgres', db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }), write };
}
