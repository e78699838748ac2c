import type Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDriver, type DatabaseConnection, type SqliteStatement } from 'kysely';

const MOST_STATEMENTS_KEPT = 200;
/** A longer one lists its values, and is unlikely to come again. */
const LONGEST_STATEMENT_KEPT = 2_000;

/** As a statement's only parameter, runs it once for each of these lists of parameters. */
export class EachRow {
  constructor(readonly rows: readonly (readonly unknown[])[]) {}
}

function repeatable(statement: Sqlite.Statement): SqliteStatement {
  return {
    reader: statement.reader,
    iterate: (parameters) => statement.iterate(parameters),
    all: (parameters) =>
      parameters[0] instanceof EachRow
        ? parameters[0].rows.flatMap((row) => statement.all(...row))
        : statement.all(parameters),
    run(parameters) {
      if (!(parameters[0] instanceof EachRow)) return statement.run(parameters);
      const changes = parameters[0].rows.reduce((sum, row) => sum + statement.run(...row).changes, 0);
      return { changes, lastInsertRowid: 0 };
    },
  };
}

/** Kysely prepares every query afresh, which takes longer than running most of them. */
function keepingStatements(database: Sqlite.Database) {
  const kept = new Map<string, SqliteStatement>();
  return {
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(sql: string) {
      let statement = kept.get(sql);
      if (statement) return statement;
      statement = repeatable(database.prepare(sql));
      if (kept.size === MOST_STATEMENTS_KEPT) kept.clear();
      if (sql.length <= LONGEST_STATEMENT_KEPT) kept.set(sql, statement);
      return statement;
    },
  };
}

export class ServerSqliteDriver extends SqliteDriver {
  constructor(database: Sqlite.Database) {
    super({ database: keepingStatements(database) });
  }

  /** A deferred transaction fails, instead of waiting, when another process has written meanwhile. */
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}
