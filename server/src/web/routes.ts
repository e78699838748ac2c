import compress from '@fastify/compress';
import cors from '@fastify/cors';
import type { Routes } from '../context';
import { webApp } from './webApp';

/** Metro's web build in development. A served build shares the API's origin, and phones send none. */
const THIS_MACHINE = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export const webRoutes: Routes = async (app, { webFolder }) => {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff').header('cache-control', 'no-store');
    done();
  });
  await app.register(cors, {
    origin: THIS_MACHINE,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 3600,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    threshold: 1024,
    // A compressed request could unpack to far more than it cost to send.
    globalDecompression: false,
  });
  if (webFolder) await app.register(webApp, { folder: webFolder });
};
