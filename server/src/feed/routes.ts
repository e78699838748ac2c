import { z } from 'zod';
import type { Routes } from '../context';
import { bulkLookUp } from '../db/bulk';
import { inGroups } from '../db/inGroups';
import { accountDeleted } from '../errors';
import { cursorText, parseCursor, type Cursor } from './cursor';
import { pageReader } from './readAhead';

const openFeeds = bulkLookUp<{ id: string }, Cursor & { id: string }>(
  { id: 'text' },
  `select id, version, (select value from meta where name = 'epoch') as epoch from feeds where closed = 0`,
);

export const feedRoutes: Routes = (app, { db }) => {
  const pages = pageReader(db);
  // Nearly every poll finds nothing new, so the polls of one moment share the query that says so.
  const latestOf = inGroups(async (userIds: string[]) => {
    const heads = await openFeeds(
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
      const { json, next } = await pages.read(userId, parseCursor(query.since), latest);
      // Any sooner, and SQLite's read would hold up this reply.
      if (next) reply.raw.once('finish', () => pages.readAhead(userId, next, latest));
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );
};
