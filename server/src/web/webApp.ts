import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Nothing loads from, or is sent to, any other origin. */
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // The barcode reader is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos, share cards and tag sheets are made or held in the page.
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  frameSrc: ["'self'", 'blob:'],
  objectSrc: ['blob:'],
  fontSrc: ["'self'", 'data:'],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const NAMED_BY_CONTENT = /^[^?]*[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export async function webApp(app: FastifyInstance, { folder }: { folder: string }) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  await app.register(serveStatic, { root: folder, serve: false, preCompressed: true, cacheControl: false });

  app.addHook('onSend', async ({ url }, reply) => {
    if (reply.statusCode >= 400) return;
    const caching = NAMED_BY_CONTENT.test(url) ? 'public, max-age=31536000, immutable' : 'no-cache';
    reply.header('cache-control', caching).header('vary', 'Accept-Encoding');
  });

  const page = { config: { public: true }, schema: { hide: true }, compress: false as const };
  app.get('/', page, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', page, (_request, reply) => reply.redirect('/app/'));
  // Any address that is not a file's is one of the app's screens.
  app.get<{ Params: { '*': string } }>('/app/*', page, ({ params }, reply) =>
    reply.sendFile(extname(params['*']) ? params['*'] : 'index.html'),
  );
}
