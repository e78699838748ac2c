import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    photo_claims: { id: string; owner_id: string };
  }
}

export async function createLedgerTables(tx: Db) {
  await tx.schema
    .createTable('photo_claims')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('owner_id', 'text', (column) => column.notNull())
    .execute();
}
