import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { hasAccounts } from '../account/users';
import type { Context } from '../context';
import { openDatabase } from '../db/open';
import type { Database, Db } from '../db/tables';
import { markRestored } from '../recovery/marks';
import { OperatorError } from '../settings';
import { backupAt } from './backupFolder';
import { copyPhotos, type OnProgress, type PhotoCount } from './copyPhotos';
import { copyTables, tablesOf } from './copyTables';

/** Photos uploaded since the backup stay if their files survived, for the items that phones bring back. */
const PHOTO_TABLES = ['photos', 'photo_claims'];

/** A copy is opened, because bringing an older backup's tables up to date must not alter the backup. */
async function withCopyOf<Result>(records: string, work: (backup: Database) => Promise<Result>) {
  const scratch = await mkdtemp(join(tmpdir(), 'booth-restore-'));
  const copy = join(scratch, 'records.sqlite');
  try {
    const backup = await copyFile(records, copy)
      .then(() => openDatabase(copy))
      .catch((error: Error) => Promise.reject(error instanceof OperatorError ? error : damaged(records)));
    return await work(backup).finally(() => backup.db.destroy());
  } finally {
    await rm(scratch, { recursive: true });
  }
}

const damaged = (records: string) =>
  new OperatorError(`${records} is damaged. Nothing was changed. Restore another backup.`);

async function isSound(db: Db): Promise<boolean> {
  const check = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db).catch(() => undefined);
  return check?.rows[0]?.quick_check === 'ok';
}

/** The records change in one transaction, after the photos are in place, so a failure leaves them as they were. */
export async function restore(
  context: Context,
  folder: string,
  { replace = false, onProgress }: { replace?: boolean; onProgress?: OnProgress } = {},
): Promise<PhotoCount> {
  const { records, photos, receipt } = backupAt(folder);
  if (!existsSync(receipt))
    throw new OperatorError(`${folder} is not a finished backup. Nothing was changed.`);
  if (!replace && (await hasAccounts(context.db))) {
    throw new OperatorError(
      'This server already has accounts. Add --replace to put the backup in their place.',
    );
  }

  return withCopyOf(records, async (backup) => {
    if (!(await isSound(backup.db))) throw damaged(records);
    // An emptied file opens as a new database, and would wipe the server.
    if (replace && !(await hasAccounts(backup.db)))
      throw new OperatorError(`${records} holds no accounts. Nothing was changed.`);
    const count = await copyPhotos(backup.db, photos, context.photos, onProgress);
    const tables = await tablesOf(backup.db);
    await context.write(async (tx) => {
      await copyTables(backup, tx, tables, PHOTO_TABLES);
      await tx
        .deleteFrom('photo_claims')
        .where('owner_id', 'not in', tx.selectFrom('users').select('id'))
        .execute();
      await markRestored(tx);
    });
    return count;
  });
}
