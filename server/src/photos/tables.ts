import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    /** A row is written before its files and deleted after them, so no file is ever left without one. */
    photos: {
      id: string;
      owner_id: string;
      /** Of both sizes, as stored. */
      bytes: number;
      /** Of the file as it was sent, to tell a retry from a different picture. */
      digest: string;
      /** When the sweep first found no item naming it. */
      unnamed_since: string | null;
    };
  }
}

export async function createPhotoTables(tx: Db) {
  await tx.schema
    .createTable('photos')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('owner_id', 'text', (column) => column.notNull())
    .addColumn('bytes', 'bigint', (column) => column.notNull())
    .addColumn('digest', 'text', (column) => column.notNull())
    .addColumn('unnamed_since', 'text')
    .execute();
  await tx.schema.createIndex('photos_by_owner').on('photos').columns(['owner_id', 'bytes']).execute();
}
