import { limits } from '@booth/core/limits';
import { recoverableChange } from '@booth/core/schemas/recovery';
import type { RecoverableChange, RecoveryReply } from '@booth/core/wire';
import { z } from 'zod';
import type { Routes } from '../context';
import type { Db } from '../db/tables';
import { accountDeleted } from '../errors';
import { cursorText, parseCursor } from '../feed/cursor';
import { editLockedFeeds } from '../ledger/editFeeds';
import { lockFeeds } from '../ledger/lockFeeds';
import { commandContext } from '../ledger/run';
import { restoreMarkOf } from './marks';
import { Recovery } from './recovery';

const epochOf = (cursor: string | undefined) => parseCursor(cursor)?.epoch ?? '';

async function recover(tx: Db, userId: string, now: Date, epoch: string, rows: RecoverableChange[]) {
  const heads = await lockFeeds(tx, [userId]);
  const { restoredUpTo } = await restoreMarkOf(tx, userId, epoch);
  const ids = rows.flatMap(({ kind, row }) => [
    row.id,
    ...(kind === 'sales' && row.itemId ? [row.itemId] : []),
  ]);
  const earlier = await tx
    .selectFrom('recovered_rows')
    .selectAll()
    .where('owner_id', '=', userId)
    .where('id', 'in', [userId, ...ids])
    .execute();
  const earlierById = new Map(earlier.map((row) => [row.id, row]));
  const context = commandContext({ userId, now, mode: 'sync' });

  const { recovered, noted } = await editLockedFeeds(
    tx,
    heads,
    (feedOf) => {
      if (feedOf(userId).closed) throw accountDeleted();
      const recovery = new Recovery(feedOf(userId), context, { epoch, restoredUpTo }, earlierById);
      return {
        recovered: rows.filter((row) => recovery.offer(row)).length,
        noted: [...recovery.noted.values()],
      };
    },
    ids,
  );

  if (noted.length > 0) {
    const notedIds = noted.map(({ id }) => id);
    await tx
      .deleteFrom('recovered_rows')
      .where('owner_id', '=', userId)
      .where('id', 'in', notedIds)
      .execute();
    await tx.insertInto('recovered_rows').values(noted).execute();
  }
  return { recovered } satisfies RecoveryReply;
}

export const recoveryRoutes: Routes = (app, context) => {
  app.get(
    '/recoveries',
    {
      schema: {
        summary: 'After a restore: the version above which this phone should hand its rows back',
        querystring: z.object({ cursor: cursorText }),
      },
    },
    async ({ userId, query }) => ({
      afterVersion: (await restoreMarkOf(context.db, userId, epochOf(query.cursor))).sharedUpTo,
    }),
  );

  app.post(
    '/recoveries',
    {
      bodyLimit: limits.batchBytes,
      schema: {
        summary: 'After a restore: hand back independent rows. Sending one again changes nothing',
        body: z.object({ cursor: cursorText, rows: z.array(recoverableChange).max(limits.batchCommands) }),
      },
    },
    ({ userId, body }) =>
      context.write((tx) => recover(tx, userId, context.now(), epochOf(body.cursor), body.rows)),
  );
};
