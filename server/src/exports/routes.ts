import { dayOf, latestDayAnywhere } from '@booth/core/calendar';
import * as field from '@booth/core/schemas/fields';
import { z } from 'zod';
import type { Routes } from '../context';
import { readWholeAccount } from '../ledger/inOrder';

export const exportRoutes: Routes = (app, context) => {
  const schema = {
    summary: 'All of the account’s data and photos, as a ZIP',
    querystring: z.object({ today: field.day.optional() }),
  };
  app.get('/export', { schema }, async ({ userId, query }, reply) => {
    const { archiveOf } = await import('./archive');
    const now = context.now();
    const today =
      query.today && query.today <= latestDayAnywhere(now) ? query.today : dayOf(now.toISOString());
    return reply
      .type('application/zip')
      .header('content-disposition', `attachment; filename="booth-vendor-sales-${today}.zip"`)
      .send(archiveOf(await readWholeAccount(context.db, userId), context.photos, today));
  });
};
