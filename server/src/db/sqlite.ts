import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { inGroups } from './inGroups';
import { ServerSqliteDriver } from './sqliteDriver';
import type { Database, Db, Tables, Write } from './tables';

const BUSY_TIMEOUT_MS = 30_000;
/** 32 MB. Busy index pages are then copied to the main file once, and not after every few commits. */
const CHECKPOINT_PAGES = 8_000;

export function openSqlite(path: string): Database {
  const database = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);

  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ServerSqliteDriver(database);
  const db = new Kysely<Tables>({ dialect });
  return { engine: 'sqlite', db, write: groupCommit(db) };
}

/** Writes that arrive together share one commit. A savepoint each keeps their failures apart. */
function groupCommit(db: Db): Write {
  const inGroup = inGroups((works: ((tx: Db) => Promise<unknown>)[]) =>
    db.transaction().execute(async (tx) => {
      const [only, another] = works;
      // A savepoint copies every page that is changed under it.
      if (only && !another) return [{ status: 'fulfilled' as const, value: await only(tx) }];

      const results: PromiseSettledResult<unknown>[] = [];
      for (const work of works) {
        await sql`savepoint work`.execute(tx);
        try {
          results.push({ status: 'fulfilled', value: await work(tx) });
        } catch (reason) {
          // A full disk ends the whole transaction, and the savepoint with it.
          await sql`rollback to work`.execute(tx).catch(() => Promise.reject(reason));
          results.push({ status: 'rejected', reason });
        }
        await sql`release work`.execute(tx);
      }
      return results;
    }),
  );

  return async <Result>(work: (tx: Db) => Promise<Result>) => {
    const result = await inGroup(work);
    if (result.status === 'rejected') throw result.reason;
    return result.value as Result;
  };
}
