import type { Generated } from 'kysely';
import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    users: {
      id: string;
      /** Null once the account is deleted. The row stays so that its tokens can be told so. */
      email: string | null;
      created_at: string;
      deleted_at: string | null;
      /** The version of the newest row in this user's feed. */
      version: Generated<number>;
      /** JSON: how many live rows of each kind the feed holds, for the account's limits. */
      counts: Generated<string>;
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
    .addColumn('version', 'bigint', (column) => column.notNull().defaultTo(0))
    .addColumn('counts', 'text', (column) => column.notNull().defaultTo('{}'))
    .execute();
}
