import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Database } from './tables';

/** Opens a `postgres://` address, a SQLite file or `:memory:`, and brings its tables up to date. */
export async function openDatabase(address: string): Promise<Database> {
  const database = /^postgres(ql)?:\/\//.test(address) ? openPostgres(address) : openSqlite(address);
  try {
    await migrate(database);
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
  return database;
}
