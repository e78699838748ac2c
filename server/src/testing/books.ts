import { randomUUID } from 'node:crypto';
import { kinds } from '@booth/core/records';
import type { BatchReply, SyncPage } from '@booth/core/wire';
import type { LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';
import type { TestUser } from './server';

/** The body of a reply that must have succeeded. */
export async function accepted<Body>(request: Promise<LightMyRequestResponse>): Promise<Body> {
  const reply = await request;
  expect(reply.statusCode, reply.body).toBe(200);
  return reply.json<Body>();
}

/** Posts a new record under a fresh id, and returns the id. */
export async function create(user: TestUser, url: string, fields: object): Promise<string> {
  const id = randomUUID();
  await accepted(user.post(url, { id, ...fields }));
  return id;
}

export const addBooth = (user: TestUser, fields = {}) =>
  create(user, '/booths', { name: 'Booth 14', ...fields });

export const addItem = (user: TestUser, boothId: string, fields = {}) =>
  create(user, '/items', { boothId, title: 'Brass lamp', priceCents: 2500, ...fields });

export const saleOf = (boothId: string, itemId: string | null, fields = {}) => ({
  boothId,
  itemId,
  freeTitle: itemId ? null : 'Postcard',
  priceCents: 2500,
  soldAt: '2026-03-15T10:00:00-07:00',
  ...fields,
});

export const addSale = (user: TestUser, ...sale: Parameters<typeof saleOf>) =>
  create(user, '/sales', saleOf(...sale));

export async function sendBatch(user: TestUser, commands: object[]) {
  const entries = commands.map((command) => ({ key: randomUUID(), command }));
  return (await accepted<BatchReply>(user.post('/batch', { commands: entries }))).outcomes;
}

/** Everything after the cursor, with the pages joined. */
export async function pull(user: TestUser, since = ''): Promise<SyncPage> {
  const page = await accepted<SyncPage>(user.get(`/sync?since=${since}`));
  if (!page.more) return page;
  const rest = await pull(user, page.cursor);
  return { ...rest, ...Object.fromEntries(kinds.map((kind) => [kind, [...page[kind], ...rest[kind]]])) };
}
