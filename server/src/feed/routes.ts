import { z } from 'zod';
import type { Routes } from '../context';
import { bulk } from '../db/bulk';
import { inGroups } from '../db/inGroups';
import { accountDeleted } from '../errors';
import { cursorText, parseCursor, type Cursor } from './cursor';
import { readPage } from './page';

const openFeeds = bulk<{ id: string }, Cursor & { id: string }>(
  { id: 'text' },
  (given) => `
    select id, version, (select value from meta where name = 'epoch') as epoch
    from ${given} join feeds using (id) where closed = 0`,
);

export const feedRoutes: Routes = (app, { db }) => {
  // Nearly every poll finds nothing new, so the polls of one moment share the query that says so.
  const latestOf = inGroups(async (userIds: string[]) => {
    const { rows: heads } = await openFeeds(
      db,
      userIds.map((id) => ({ id })),
    );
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
