import { PostgresAdapter } from 'kysely';
import type { Db } from './tables';

export const isPostgres = (db: Db) => db.getExecutor().adapter instanceof PostgresAdapter;
