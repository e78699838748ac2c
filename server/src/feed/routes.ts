import { z } from 'zod';
import type { Routes } from '../context';
import { sharedLookUp } from '../db/sharedLookUp';
import { accountDeleted } from '../errors';
import { cursorText, parseCursor, type Cursor } from './cursor';
import { pageReader } from './readAhead';

export const feedRoutes: Routes = (app, { db, engine }) => {
  const pages = pageReader(db);
  // Nearly every poll finds nothing new, so the polls of one moment share the query that says so.
  const latestOf = sharedLookUp<Cursor & { id: string }>(
    db,
    `select id, version, (select value from meta where name = 'epoch') as epoch from feeds where closed = 0`,
  );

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
      if (next && engine === 'postgres') pages.readAhead(userId, next, latest);
      // Any sooner, and SQLite's read would hold up this reply.
      else if (next) reply.raw.once('finish', () => pages.readAhead(userId, next, latest));
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );
};
