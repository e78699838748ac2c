import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyServerOptions } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import type { App, Context, Routes } from './context';
import { handleError, notFound } from './errors';
import { exportRoutes } from './exports/routes';
import { feedRoutes } from './feed/routes';
import { importRoutes } from './imports/routes';
import { ledgerRoutes } from './ledger/routes';
import { mallRoutes } from './malls/routes';
import { moneyRoutes } from './money/routes';
import { notificationRoutes } from './notifications/routes';
import { photoRoutes } from './photos/routes';
import { recoveryRoutes } from './recovery/routes';
import { tagRoutes } from './tags/routes';
import { webRoutes } from './web/routes';

/** In order: the web and sign-in areas add hooks that apply to all the others. */
const AREAS: Routes[] = [
  webRoutes,
  authRoutes,
  photoRoutes,
  ledgerRoutes,
  feedRoutes,
  accountRoutes,
  mallRoutes,
  notificationRoutes,
  moneyRoutes,
  recoveryRoutes,
  tagRoutes,
  exportRoutes,
  importRoutes,
];

export async function buildApp(context: Context, options: FastifyServerOptions = {}): Promise<App> {
  const app = Fastify(options).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler({}, () => Promise.reject(notFound('page')));
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');

  allowEmptyJson(app);

  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      info: { title: 'Booth Vendor Sales', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });
  for (const addRoutes of AREAS) await addRoutes(app, context);

  const open = { config: { public: true }, schema: { security: [] } };
  app.get('/health', open, (_request, reply) => reply.status(204).send());
  app.get('/openapi.json', open, () => app.swagger());
  return app;
}

/** Many clients label every request as JSON, even a DELETE with no body. */
function allowEmptyJson(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parse(request, text, done),
  );
}
