import { z } from 'zod';
import type { Routes } from '../context';
import { inGroups } from '../db/inGroups';
import { accountDeleted } from '../errors';
import { cursorText, parseCursor } from './cursor';
import { readPage } from './page';

export const feedRoutes: Routes = (app, { db }) => {
  // Nearly every poll finds nothing new, so the polls of one moment share the query that says so.
  const latestOf = inGroups(async (userIds: string[]) => {
    const heads = await db
      .selectFrom(['feeds', 'meta'])
      .select(['id', 'version', 'value as epoch'])
      .where('id', 'in', userIds)
      .where('closed', '=', 0)
      .where('name', '=', 'epoch')
      .execute();
    const byId = new Map(heads.map((head) => [head.id, head]));
    return userIds.map((id) => byId.get(id));
  });

  app.get(
    '/sync',
    {
      schema: {
        summary: 'Read the rows changed after a cursor',
        querystring: z.object({ since: cursorText }),
      },
    },
    async ({ userId, query }, reply) => {
      const latest = await latestOf(userId);
      if (!latest) throw accountDeleted();
      const page = await readPage(db, userId, parseCursor(query.since), latest);
      return reply.type('application/json; charset=utf-8').send(page);
    },
  );
};
