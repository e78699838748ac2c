import { refusalStatuses, type Refusal } from '@booth/core/commands/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal whose message is fit to show, beside `field` when there is one. */
export class RequestRefused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** Also the answer for another account's record, so that ids reveal nothing. */
export const notFound = (what: string) =>
  new RequestRefused(404, 'not_found', `That ${what} could not be found.`);

export const refusalError = ({ code, message, field }: Refusal) =>
  new RequestRefused(refusalStatuses[code], code, message, field);

export const accountDeleted = () =>
  new RequestRefused(410, 'account_deleted', 'This account has been deleted.');

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, field } = toRequestRefused(error, request.routeOptions.bodyLimit);
  if (status >= 500) request.log.error(error);
  return reply.status(status).type('application/json').send({ code, message, field });
}

function toRequestRefused(error: FastifyError, bodyLimit: number): RequestRefused {
  if (error instanceof RequestRefused) return error;

  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.split('/').slice(1).join('.') || undefined;
    return new RequestRefused(400, 'invalid', issue.message ?? error.message, field);
  }

  const status = error.statusCode ?? 500;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new RequestRefused(
      413,
      'too_large',
      `This request can hold up to ${bodyLimit / 1024} KB. Send it in parts.`,
    );
  }
  if (status < 500) return new RequestRefused(status, 'invalid', error.message);
  return new RequestRefused(500, 'server_error', 'Something went wrong on the server. Try again shortly.');
}
