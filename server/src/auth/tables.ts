import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    sign_in_codes: {
      /** A keyed hash, so that asking for a code leaves no address behind. */
      email_hash: string;
      /** Null once the code is used or void. */
      code_hash: string | null;
      expires_at: string;
      wrong_count: number;
      blocked_until: string | null;
    };
    rate_counts: { key: string; count: number; resets_at: string };
    sessions: {
      /** The hash of the sign-in token. */
      id: string;
      user_id: string;
      last_used_at: string;
      push_token: string | null;
      push_platform: string | null;
    };
  }
}

export async function createSignInTables(tx: Db) {
  await tx.schema
    .createTable('sign_in_codes')
    .addColumn('email_hash', 'text', (column) => column.primaryKey())
    .addColumn('code_hash', 'text')
    .addColumn('expires_at', 'text', (column) => column.notNull())
    .addColumn('wrong_count', 'integer', (column) => column.notNull())
    .addColumn('blocked_until', 'text')
    .execute();
  await tx.schema
    .createTable('rate_counts')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('resets_at', 'text', (column) => column.notNull())
    .execute();
  await tx.schema
    .createTable('sessions')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', (column) => column.notNull())
    .addColumn('last_used_at', 'text', (column) => column.notNull())
    .addColumn('push_token', 'text')
    .addColumn('push_platform', 'text')
    .execute();
  await tx.schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();
}
