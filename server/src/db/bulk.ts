/**
 * Statements over any number of rows. Their text never changes, so nothing is built for each use: PostgreSQL
 * gets an array for each column, and SQLite, where a call costs next to nothing, runs one once for each row.
 */
import { CompiledQuery } from 'kysely';
import { isPostgres } from './isPostgres';
import { EachRow } from './sqliteDriver';
import type { Db } from './tables';
import { textArray } from './textArray';

type ColumnTypes<Given> = { [Column in keyof Given]: Given[Column] extends number ? 'bigint' : 'text' };

function unnested(types: object): string {
  const arrays = Object.values(types).map((type, index) => `$${index + 1}::${type}[]`);
  return `unnest(${arrays.join()}) as given (${Object.keys(types).join()})`;
}

function overRows<Given, Found>(types: ColumnTypes<Given>, forPostgres: string, forSqlite: string) {
  const columns = Object.keys(types) as (keyof Given)[];
  function arrayOf(given: readonly Given[], column: keyof Given) {
    const values = given.map((row) => row[column]);
    return types[column] === 'text' ? textArray(values as (string | null)[]) : values;
  }

  return async (db: Db, given: readonly Given[]): Promise<{ rows: Found[]; changed: number }> => {
    if (given.length === 0) return { rows: [], changed: 0 };
    const query = isPostgres(db)
      ? CompiledQuery.raw(
          forPostgres,
          columns.map((column) => arrayOf(given, column)),
        )
      : CompiledQuery.raw(forSqlite, [new EachRow(given.map((row) => columns.map((column) => row[column])))]);
    const { rows, numAffectedRows } = await db.executeQuery<Found>(query);
    return { rows, changed: Number(numAffectedRows ?? 0) };
  };
}

/**
 * A write that reads the rows as the table `given`. An insert takes them as `values`: to insert from a select,
 * SQLite first copies each page that the row touches, which doubles the cost. Resolves to how many rows changed.
 */
export function bulkWrite<Given>(
  types: ColumnTypes<Given>,
  statement: (given: string, values: string) => string,
) {
  const columns = Object.keys(types);
  const run = overRows(
    types,
    statement(unnested(types), `select * from ${unnested(types)}`),
    statement(
      `(select ${columns.map((column) => `? as ${column}`).join()}) as given`,
      `values (${columns.map(() => '?').join()})`,
    ),
  );
  return async (db: Db, given: readonly Given[]) => (await run(db, given)).changed;
}

/**
 * The rows of `select` that have any of the given keys. `offset 0` holds PostgreSQL to one index probe for each:
 * given a few hundred keys and a join, it would rather read a whole table of 30,000 rows, at seven times the cost.
 * Only PostgreSQL is given the `lock`, which it takes in the order of the keys.
 */
export function bulkLookUp<Key, Found>(types: ColumnTypes<Key>, select: string, lock = '') {
  const matching = (valueOf: (column: string) => string) =>
    `select * from (${select}) as candidates where ${Object.keys(types)
      .map((column) => `${column} = ${valueOf(column)}`)
      .join(' and ')}`;
  const run = overRows<Key, Found>(
    types,
    `select found.* from ${unnested(types)}, lateral (${matching((column) => `given.${column}`)} offset 0 ${lock}) as found`,
    matching(() => '?'),
  );
  return async (db: Db, keys: readonly Key[]) => (await run(db, keys)).rows;
}
