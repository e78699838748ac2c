import type { ImportKind } from '@booth/core/imports/fields';
import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    /** The imports that can still be undone. */
    imports: {
      id: string;
      user_id: string;
      booth_id: string;
      kind: ImportKind;
      file_name: string;
      imported_at: string;
      /** The feed's version after it, which orders imports made in the same instant. */
      version: number;
      items: number;
      sales: number;
      /** JSON: the id of each row it made, with a fingerprint that shows later edits. */
      made: string;
    };
  }
}

export async function createImportTables(tx: Db) {
  let table = tx.schema.createTable('imports').addColumn('id', 'text', (column) => column.primaryKey());
  for (const name of ['user_id', 'booth_id', 'kind', 'file_name', 'imported_at']) {
    table = table.addColumn(name, 'text', (column) => column.notNull());
  }
  for (const name of ['version', 'items', 'sales'])
    table = table.addColumn(name, 'bigint', (column) => column.notNull());
  await table.addColumn('made', 'text', (column) => column.notNull()).execute();
  await tx.schema.createIndex('imports_by_user').on('imports').column('user_id').execute();
}

export async function deleteImportsOf(tx: Db, userId: string): Promise<void> {
  await tx.deleteFrom('imports').where('user_id', '=', userId).execute();
}
