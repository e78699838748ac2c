import { CompiledQuery } from 'kysely';
import { isPostgres } from './isPostgres';
import { EachRow } from './sqliteDriver';
import type { Db } from './tables';

type ColumnTypes<Given> = { [Column in keyof Given]: Given[Column] extends number ? 'bigint' : 'text' };

/**
 * A statement over any number of rows, which it reads as the table `given`. Its text never changes, so
 * nothing is built or parsed for each use: PostgreSQL gets an array for each column, and SQLite, where
 * a call costs next to nothing, runs it once for each row. An insert takes them as `values`: to
 * insert from a select, SQLite first copies each page that the row touches, which doubles the cost.
 */
export function bulk<Given, Found = never>(
  types: ColumnTypes<Given>,
  statement: (given: string, values: string) => string,
) {
  const columns = Object.keys(types) as (keyof Given & string)[];
  const arrays = columns.map((column, index) => `$${index + 1}::${types[column]}[]`);
  const unnested = `unnest(${arrays.join()}) as given (${columns.join()})`;
  const forPostgres = statement(unnested, `select * from ${unnested}`);
  const forSqlite = statement(
    `(select ${columns.map((column) => `? as ${column}`).join()}) as given`,
    `values (${columns.map(() => '?').join()})`,
  );

  return async (db: Db, given: readonly Given[]): Promise<{ rows: Found[]; changed: number }> => {
    if (given.length === 0) return { rows: [], changed: 0 };
    const query = isPostgres(db)
      ? CompiledQuery.raw(
          forPostgres,
          columns.map((column) => given.map((row) => row[column])),
        )
      : CompiledQuery.raw(forSqlite, [new EachRow(given.map((row) => columns.map((column) => row[column])))]);
    const { rows, numAffectedRows } = await db.executeQuery<Found>(query);
    return { rows, changed: Number(numAffectedRows ?? 0) };
  };
}
