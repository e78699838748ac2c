import { redeemSchema } from '@booth/core/mall/schemas';
import type { Routes } from '../context';
import { writeOnce } from '../ledger/outcomes';
import { addConsoleRoutes } from './consoleRoutes';
import { countIfWrong } from './guesses';
import { redeem } from './pairing';
import { scheduleOf } from './schedule';

export const mallRoutes: Routes = (app, context) => {
  app.post(
    '/pairing/redeem',
    { schema: { summary: 'Connect to a mall with a pairing code', body: redeemSchema } },
    async (request) => {
      const { code } = request.body;
      await countIfWrong(context, request, code);
      return writeOnce(context, request, (tx) => redeem(tx, request.userId, code, context.now()));
    },
  );

  app.get('/schedule', { schema: { summary: 'The caller’s workdays and work credits' } }, ({ userId }) =>
    scheduleOf(context.db, userId),
  );

  addConsoleRoutes(app, context);
};
