/** One end of every copy is a backup, which is a SQLite file whatever the server runs on. */
import { sql } from 'kysely';
import type { Database, Db } from '../db/tables';

type Row = Record<string, unknown>;
type Table = 'meta';

const ROWS_AT_A_TIME = 1_000;

/** In the order they were made, so that a table comes after those it refers to. */
export async function tablesOf(backup: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master where type = 'table' and name not like 'sqlite%' order by rowid`.execute(
    backup,
  );
  return rows.map(({ name }) => name);
}

/** On PostgreSQL, `db` must be a transaction. */
async function* pagesOf(
  { db, engine }: Pick<Database, 'db' | 'engine'>,
  table: string,
): AsyncGenerator<Row[]> {
  if (engine === 'postgres') {
    await sql`declare page cursor for select * from ${sql.table(table)}`.execute(db);
    for (;;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_A_TIME)} from page`.execute(db);
      if (rows.length === 0) break;
      yield rows;
    }
    await sql`close page`.execute(db);
    return;
  }

  const page: Row[] = [];
  for await (const row of db
    .selectFrom(table as Table)
    .selectAll()
    .stream()) {
    if (page.push(row) === ROWS_AT_A_TIME) yield page.splice(0);
  }
  if (page.length > 0) yield page;
}

/** Replaces the target's rows with the source's. Those of the `merged` tables are kept beside them. */
export async function copyTables(
  source: Pick<Database, 'db' | 'engine'>,
  target: Db,
  tables: readonly string[],
  merged: readonly string[] = [],
): Promise<void> {
  for (const table of [...tables].reverse()) {
    if (!merged.includes(table)) await target.deleteFrom(table as Table).execute();
  }
  for (const table of tables) {
    for await (const rows of pagesOf(source, table)) {
      await target
        .insertInto(table as Table)
        .values(rows as never)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}
