import type { Db } from '../db/tables';

/** A row that holds what a phone handed back, for as long as `version` is still the row's own. */
export interface RecoveredRow {
  owner_id: string;
  id: string;
  version: number;
  /** The row's version in the history that the restore cut short. */
  old_epoch: string;
  old_version: number;
}

declare module '../db/tables' {
  interface Tables {
    /** Where each feed stood in a backup that was restored, under the epoch that the backup was made in. */
    restore_marks: { feed_id: string; epoch: string; version: number };
    recovered_rows: RecoveredRow;
  }
}

export async function createRecoveryTables(tx: Db) {
  await tx.schema
    .createTable('restore_marks')
    .addColumn('feed_id', 'text', (column) => column.notNull())
    .addColumn('epoch', 'text', (column) => column.notNull())
    .addColumn('version', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('restore_marks_key', ['feed_id', 'epoch'])
    .execute();
  await tx.schema
    .createTable('recovered_rows')
    .addColumn('owner_id', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('version', 'bigint', (column) => column.notNull())
    .addColumn('old_epoch', 'text', (column) => column.notNull())
    .addColumn('old_version', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('recovered_rows_key', ['owner_id', 'id'])
    .execute();
}
