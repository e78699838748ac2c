import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    users: {
      id: string;
      /** Null once the account is deleted. The row stays so that its tokens can be told so. */
      email: string | null;
      created_at: string;
      deleted_at: string | null;
    };
  }
}

export async function createUserTables(tx: Db) {
  await tx.schema
    .createTable('users')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('created_at', 'text', (column) => column.notNull())
    .addColumn('deleted_at', 'text')
    .execute();
}
