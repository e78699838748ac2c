import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

/** A mail server's or a database's own error may quote an address or a code. */
const masked = (text = '') =>
  text.replace(/[\w.+'-]{1,64}@[\w-]{1,63}(\.[\w-]{1,63})+/g, '[address]').replace(/\b\d{6}\b/g, '[code]');

type LoggedError = { type: string; code?: string; message: string; stack: string; cause?: LoggedError };

/** Named fields only: libraries hang queries, rows and envelopes on their errors. */
function describeError(error: Error): LoggedError {
  const cause = error.cause instanceof Error ? describeError(error.cause) : undefined;
  const { code } = error as FastifyError;
  return { type: error.name, code, message: masked(error.message), stack: masked(error.stack), cause };
}

/** One JSON object a line. A request shows as its route: never its caller, headers, query or body. */
export function loggerOptions(level: Settings['logLevel']) {
  return {
    level,
    serializers: {
      req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
      err: describeError,
      msg: masked,
    },
  } satisfies FastifyServerOptions['logger'];
}
