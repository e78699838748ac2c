import { commandSchemas, type Command, type CommandType } from '@booth/core/schemas/commands';
import * as field from '@booth/core/schemas/fields';
import type { FastifyRequest, HTTPMethods } from 'fastify';
import { z } from 'zod';
import type { App } from '../context';
import { problemReply, versionReply } from '../replies';
import type { Outcome } from './submissions';

type CommandRoute = [method: HTTPMethods, url: string, type: CommandType, summary: string];

const commandRoutes: CommandRoute[] = [
  ['POST', '/booths', 'booth.create', 'Add an independent booth'],
  ['PATCH', '/booths/:id', 'booth.update', 'Rename, archive or set the fees of a booth'],
  ['POST', '/items', 'item.create', 'Add a find'],
  ['PATCH', '/items/:id', 'item.update', 'Edit, move, remove or restore an item'],
  ['DELETE', '/items/:id', 'item.delete', 'Delete an item entered by mistake'],
  ['POST', '/items/:id/restocks', 'item.restock', 'Add stock'],
  ['POST', '/items/:id/photos', 'item.addPhoto', 'Add a photo to an item'],
  ['DELETE', '/items/:id/photos', 'item.removePhoto', 'Take a photo from an item'],
  ['POST', '/sales', 'sale.create', 'Record a sale'],
  ['PATCH', '/sales/:id', 'sale.update', 'Edit a sale, or record its return'],
  ['DELETE', '/sales/:id', 'sale.delete', 'Delete a sale'],
  ['POST', '/expenses', 'expense.create', 'Add an expense'],
  ['PATCH', '/expenses/:id', 'expense.update', 'Edit an expense'],
  ['POST', '/expenses/:id/amounts', 'expense.changeAmount', 'Change a monthly expense from a month on'],
  ['DELETE', '/expenses/:id', 'expense.delete', 'Delete an expense'],
  ['POST', '/notifications/:id/read', 'notification.read', 'Mark a notification as read'],
];

/** A command's fields come from the path where it names them, and otherwise from the body or, for DELETE, the query. */
function schemaOf([method, url, type, summary]: CommandRoute) {
  const { type: _type, id, ...fields }: z.ZodRawShape = commandSchemas[type].shape;
  const idInPath = url.includes(':id');
  const given = z.object(idInPath ? fields : { id, ...fields });
  return {
    summary,
    ...(idInPath && { params: z.object({ id: field.id }) }),
    ...(Object.keys(given.shape).length > 0 && { [method === 'DELETE' ? 'querystring' : 'body']: given }),
    response: { 200: versionReply, default: problemReply },
  };
}

export function addCommandRoutes(
  app: App,
  run: (request: FastifyRequest, command: Command) => Promise<Outcome>,
) {
  for (const route of commandRoutes) {
    const [method, url, type] = route;
    const schema = schemaOf(route);
    app.route({
      method,
      url,
      schema,
      async handler(request, reply) {
        const fields = 'body' in schema ? request.body : 'querystring' in schema ? request.query : {};
        // In the order of the command's own schema, so that it has the same fingerprint as in a batch.
        const command = Object.assign({ type }, request.params, fields) as Command;
        const { status, body } = await run(request, command);
        return reply.status(status).send(body);
      },
    });
  }
}
