import { newEpoch, readEpoch } from '../db/epoch';
import type { Db } from '../db/tables';

/** A feed's first row is its profile, which says nothing that a phone's copy should yield to. */
const NEW_FEED_VERSION = 1;

/** Tells every phone, at its next sync, that the database has gone back in time. */
export async function markRestored(tx: Db): Promise<void> {
  const epoch = await readEpoch(tx);
  await tx
    .insertInto('restore_marks')
    .columns(['feed_id', 'epoch', 'version'])
    .expression((eb) =>
      eb.selectFrom('feeds').select(['id', eb.cast(eb.val(epoch), 'text').as('epoch'), 'version']),
    )
    .execute();
  await tx.updateTable('meta').set({ value: newEpoch() }).where('name', '=', 'epoch').execute();
}

export interface RestoreMark {
  /** The server has everything that a phone of this epoch read up to here. */
  sharedUpTo: number;
  /** A stored row with a higher version was written after the restore. */
  restoredUpTo: number;
}

export async function restoreMarkOf(db: Db, userId: string, epoch: string): Promise<RestoreMark> {
  const marks = await db.selectFrom('restore_marks').selectAll().where('feed_id', '=', userId).execute();
  const own = marks.find((mark) => mark.epoch === epoch);
  // With no mark for its epoch, the account or that whole history is newer than the backup.
  return own
    ? { sharedUpTo: own.version, restoredUpTo: own.version }
    : { sharedUpTo: 0, restoredUpTo: Math.max(NEW_FEED_VERSION, ...marks.map(({ version }) => version)) };
}
