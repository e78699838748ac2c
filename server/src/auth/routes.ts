import * as field from '@booth/core/schemas/fields';
import type { SignInReply } from '@booth/core/wire';
import { z } from 'zod';
import type { Routes } from '../context';
import { clientOf } from './clientOf';
import { sendCode } from './sendCode';
import { endSession, sessionCheck } from './sessions';
import { verifyCode } from './verifyCode';

const codeMessage = 'Enter the 6 digits from the email.';
const codeSchema = z
  .string(codeMessage)
  .trim()
  .regex(/^\d{6}$/, codeMessage);

export const authRoutes: Routes = (app, context) => {
  const checkSession = sessionCheck(context);
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    Object.assign(request, await checkSession(request.headers.authorization));
  });

  const open = { config: { public: true }, bodyLimit: 4096 };
  app.post(
    '/auth/code',
    {
      ...open,
      schema: { summary: 'Email a sign-in code', security: [], body: z.object({ email: field.email }) },
    },
    async (request, reply) => {
      await sendCode(context, request.body.email, clientOf(request));
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      ...open,
      schema: {
        summary: 'Exchange the code for `{ token, user }`, opening an account if there is none',
        security: [],
        body: z.object({ email: field.email, code: codeSchema }),
      },
    },
    ({ body }): Promise<SignInReply> => verifyCode(context, body.email, body.code),
  );

  app.post('/auth/sign-out', { schema: { summary: "End this device's token" } }, async (request, reply) => {
    await context.write((tx) => endSession(tx, request.sessionId));
    return reply.status(204).send();
  });
};
