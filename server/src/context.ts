import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from './db/tables';
import type { Mailer } from './mail/mailer';
import type { PhotoStore } from './photos/photoStore';

/** Everything outside the process that a route may use. Tests bring their own. */
export interface Context extends Database {
  now(): Date;
  mailer: Mailer;
  photos: PhotoStore;
  secretKey: string;
  webFolder: string | null;
  pushGatewayUrl: string | null;
  /** Needed for pushes to iPhones once the app is published under an id of its own. */
  iosBundleId?: string;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds one area's routes. A route needs a signed-in caller unless its config says `public`. */
export type Routes = (app: App, context: Context) => void | Promise<void>;

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    sessionId: string;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}
