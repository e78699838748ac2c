import { sql } from 'kysely';
import { OperatorError } from '../settings';
import { MIGRATIONS } from './migrations';
import type { Database } from './tables';

declare module './tables' {
  interface Tables {
    migrations: { number: number };
  }
}

const MIGRATION_LOCK = 4_000_001;

/**
 * One transaction, which other processes wait for. Kysely's own migrator gives SQLite no
 * transaction, so a crash could leave half a migration behind.
 */
export function migrate({ engine, write }: Database): Promise<void> {
  return write(async (tx) => {
    if (engine === 'postgres') await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await tx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('number', 'integer', (column) => column.primaryKey())
      .execute();

    const applied = await tx.selectFrom('migrations').select('number').execute();
    if (applied.length > MIGRATIONS.length) {
      throw new OperatorError(
        'This database was last used by a newer version of Booth Vendor Sales. Nothing was changed. Update the program and start it again.',
      );
    }
    for (const [index, steps] of MIGRATIONS.entries()) {
      if (index < applied.length) continue;
      for (const step of steps) await step(tx, engine);
      await tx
        .insertInto('migrations')
        .values({ number: index + 1 })
        .execute();
    }
  });
}
