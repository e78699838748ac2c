import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from './db/tables';

/** Everything outside the process that a route may use. Tests and the demo bring their own. */
export interface Context extends Database {
  now(): Date;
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
