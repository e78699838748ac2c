import * as field from '@booth/core/schemas/fields';
import { z } from 'zod';
import type { Routes } from '../context';
import { notFound } from '../errors';
import { readMoneyBooks } from './moneyBooks';
import { moneyReply } from './moneyReply';

const moneyQuery = z
  .object({
    from: field.day,
    to: field.day,
    boothId: field.id.optional(),
    /** The caller's own day, up to which expenses count. It defaults to the day in UTC. */
    today: field.day.optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day cannot be before the first.' });

export const moneyRoutes: Routes = (app, context) => {
  app.get(
    '/money',
    { schema: { summary: 'Sales, fees, costs and net for a range of days', querystring: moneyQuery } },
    async ({ userId, query }) => {
      const { from, to, boothId, today = context.now().toISOString().slice(0, 10) } = query;
      const books = await readMoneyBooks(context.db, userId, { from, to });
      const booths = books.booths.filter(({ id }) => id === (boothId ?? id));
      if (boothId && booths.length === 0) throw notFound('booth');
      return moneyReply(books, booths, { from, to }, today);
    },
  );
};
