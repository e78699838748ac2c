import { commandSchemas } from '@booth/core/schemas/commands';
import { z } from 'zod';
import type { Routes } from '../context';
import type { Db } from '../db/tables';
import { writeOnce } from '../ledger/outcomes';
import { readProfile } from '../ledger/read';
import { runCommands } from '../ledger/run';
import { forgetPushTokens } from '../notifications/push';
import { removePhotosOf } from '../photos/removePhotos';
import { problemReply, versionReply } from '../replies';
import { deleteAccount } from './deleteAccount';

const accountChange = commandSchemas['profile.update'].omit({ type: true, id: true }).extend({
  pushToken: z
    .string()
    .regex(/^[!-~]{1,4096}$/, 'That is not a push token.')
    .nullish(),
  pushPlatform: z.enum(['ios', 'android']).nullish(),
});

/** A token names one device, so it leaves whichever sign-in held it before. */
async function setPushToken(tx: Db, sessionId: string, token: string | null, platform?: string | null) {
  if (token) await forgetPushTokens(tx, [token]);
  await tx
    .updateTable('sessions')
    .set({ push_token: token, push_platform: platform ?? null })
    .where('id', '=', sessionId)
    .execute();
}

export const accountRoutes: Routes = (app, context) => {
  app.get('/me', { schema: { summary: 'The account and its preferences' } }, ({ userId }) =>
    readProfile(context.db, userId),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change preferences, or this device’s push token',
        body: accountChange,
        response: { 200: versionReply, default: problemReply },
      },
    },
    (request) =>
      writeOnce(context, request, async (tx) => {
        const { userId, sessionId } = request;
        const { pushToken, pushPlatform, ...preferences } = request.body;
        const commands =
          Object.keys(preferences).length > 0
            ? [{ type: 'profile.update' as const, id: userId, ...preferences }]
            : [];
        const version = await runCommands(tx, { userId, now: context.now() }, commands);
        if (pushToken !== undefined) await setPushToken(tx, sessionId, pushToken, pushPlatform);
        return { version };
      }),
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account, its independent books and its photos' } },
    async ({ userId, log }, reply) => {
      await context.write((tx) => deleteAccount(tx, userId, context.now()));
      // The account is gone either way, and the sweep removes any file that is left.
      await removePhotosOf(context, userId).catch((error: unknown) => log.error(error));
      return reply.status(204).send();
    },
  );
};
