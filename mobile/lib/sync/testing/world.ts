/** The real server, for one simulation after another. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { kinds, type RowsByKind } from '@booth/core/records';
import type { SyncPage } from '@booth/core/wire';
import { onTestFinished } from 'vitest';
import { buildApp } from '../../../../server/src/app';
import { backUp } from '../../../../server/src/backup/backUp';
import { copyTables, tablesOf } from '../../../../server/src/backup/copyTables';
import { restore } from '../../../../server/src/backup/restore';
import { openDatabase } from '../../../../server/src/db/open';
import type { Engine } from '../../../../server/src/testing/databases';
import { startServer } from '../../../../server/src/testing/server';
import { deliverTo } from './network';

export type World = Awaited<ReturnType<typeof startWorld>>;

export async function startWorld(engine: Engine) {
  const server = await startServer(engine);
  const { context } = server;
  const empty = await openDatabase(':memory:');
  const tables = await tablesOf(empty.db);
  const scratch = await mkdtemp(join(tmpdir(), 'booth-simulation-'));
  const backup = join(scratch, 'backup');
  let restarted: typeof server.app | undefined;
  onTestFinished(async () => {
    await restarted?.close();
    await empty.db.destroy();
    await rm(scratch, { recursive: true });
  });

  return {
    ...server,
    deliver: (request: Request) => deliverTo(restarted ?? server.app, request),
    wipe: () => context.write((tx) => copyTables(empty, tx, tables)),
    expireTokens: (userId: string) =>
      context.write((tx) =>
        tx
          .updateTable('sessions')
          .set({ last_used_at: '2020-01-01T00:00:00Z' })
          .where('user_id', '=', userId)
          .execute(),
      ),
    async restart() {
      await restarted?.close();
      restarted = await buildApp(context, { logger: { level: 'error' } });
    },
    async backUp() {
      await rm(backup, { recursive: true, force: true });
      await backUp(context, backup);
    },
    restore: () => restore(context, backup, { replace: true }),
    /** Tombstones included. */
    async rowsOf(email: string): Promise<RowsByKind> {
      const user = await server.signIn(email);
      const pages: SyncPage[] = [];
      while (pages.at(-1)?.more !== false)
        pages.push((await user.get(`/sync?since=${pages.at(-1)?.cursor ?? ''}`)).json());
      return Object.fromEntries(
        kinds.map((kind) => [kind, pages.flatMap((page): object[] => page[kind])]),
      ) as RowsByKind;
    },
  };
}
