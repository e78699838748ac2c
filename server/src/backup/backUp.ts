import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Context } from '../context';
import { openDatabase } from '../db/open';
import { OperatorError } from '../settings';
import { backupAt } from './backupFolder';
import { copyPhotos, type OnProgress, type PhotoCount } from './copyPhotos';
import { copyTables, tablesOf } from './copyTables';
import { requireAccounts } from './requireAccounts';

/** Reads one snapshot of the records without holding up any write, then the photos that it lists. */
export async function backUp(context: Context, folder: string, onProgress?: OnProgress): Promise<PhotoCount> {
  await requireAccounts(context.db);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  const { records, photos, receipt } = backupAt(folder);
  const madeAt = context.now().toISOString();

  if (context.engine === 'sqlite') await sql`vacuum into ${records}`.execute(context.db);
  const backup = await openDatabase(records);
  try {
    if (context.engine === 'postgres') {
      const tables = await tablesOf(backup.db);
      await context.db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((db) => backup.write((tx) => copyTables({ db, engine: 'postgres' }, tx, tables)));
    }
    const count = await copyPhotos(backup.db, context.photos, photos, onProgress);
    // Folds the log into the file, so that the file alone is the backup.
    await sql`pragma journal_mode = delete`.execute(backup.db);
    await writeFile(receipt, `${JSON.stringify({ madeAt, photos: count.copied })}\n`, { flush: true });
    return count;
  } finally {
    await backup.db.destroy();
  }
}
