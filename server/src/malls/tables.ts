import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    /** `body` is the `Mall` as JSON. Its other rows are in `records`, in its members' feeds. */
    malls: { id: string; body: string };
    pairing_codes: {
      code: string;
      mall_id: string;
      /** A JSON list. */
      booth_ids: string;
      expires_at: string;
      used_by: string | null;
    };
  }
}

export async function createMallTables(tx: Db) {
  await tx.schema
    .createTable('malls')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('body', 'text', (column) => column.notNull())
    .execute();
  await tx.schema
    .createTable('pairing_codes')
    .addColumn('code', 'text', (column) => column.primaryKey())
    .addColumn('mall_id', 'text', (column) => column.notNull())
    .addColumn('booth_ids', 'text', (column) => column.notNull())
    .addColumn('expires_at', 'text', (column) => column.notNull())
    .addColumn('used_by', 'text')
    .execute();
}
