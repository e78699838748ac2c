import Fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';
import { accepted, addSale } from '../testing/books';
import { openMall } from '../testing/mall';
import { startServer } from '../testing/server';

interface Push {
  notif_id: string;
  tokens: string[];
}

/** A stand-in for gorush, and a mall whose vendor has an iPhone and an Android phone. */
async function withGateway(answer: (pushes: Push[]) => Promise<object>) {
  const received: Push[][] = [];
  const gateway = Fastify({ forceCloseConnections: true });
  gateway.post<{ Body: { notifications: Push[] } }>('/api/push', ({ body }) => {
    received.push(body.notifications);
    return answer(body.notifications);
  });
  const server = await startServer('sqlite', {
    pushGatewayUrl: await gateway.listen({ host: '127.0.0.1', port: 0 }),
  });
  onTestFinished(() => gateway.close());

  const mall = await openMall(server);
  const android = await server.signIn(mall.vendor.email);
  await accepted(mall.vendor.patch('/me', { pushToken: 'apple', pushPlatform: 'ios' }));
  await accepted(android.patch('/me', { pushToken: 'google', pushPlatform: 'android' }));
  async function pushesOfSale() {
    const count = received.length;
    const saleId = await addSale(mall.staff, mall.boothId, null);
    await vi.waitFor(() => expect(received).toHaveLength(count + 1), 30_000);
    return {
      saleId,
      pushes: received[count]?.sort((a, b) => a.tokens.join().localeCompare(b.tokens.join())) ?? [],
    };
  }
  return { ...server, ...mall, pushesOfSale };
}

it('pushes a sale to each device without waiting for the gateway, with a topic on iOS only', async () => {
  const { pushesOfSale } = await withGateway(() => new Promise(() => {}));
  const { saleId, pushes } = await pushesOfSale();
  const shared = { title: 'You made a sale', data: { type: 'sale', refId: saleId } };
  expect(pushes).toMatchObject([
    { ...shared, tokens: ['apple'], platform: 1, topic: 'com.example.boothvendorsales' },
    { ...shared, tokens: ['google'], platform: 2 },
  ]);
  expect(pushes[1]).not.toHaveProperty('topic');
});

it('pushes nothing of a type that is switched off, or to a phone that another account took over', async () => {
  const { pushesOfSale, vendor, staff, manager, url, boothId } = await withGateway(async () => ({
    logs: [],
  }));
  await accepted(vendor.patch('/me', { pushTypes: { rent: false } }));
  await accepted(staff.patch('/me', { pushToken: 'google', pushPlatform: 'android' }));
  await accepted(
    manager.post(`${url}/rents`, { boothId, periodMonth: '2026-03', amountCents: 1, dueDate: '2026-03-31' }),
  );

  expect((await pushesOfSale()).pushes).toMatchObject([{ tokens: ['apple'], data: { type: 'sale' } }]);
  expect((await pushesOfSale()).pushes).toMatchObject([{ tokens: ['apple'], data: { type: 'sale' } }]);
  expect(await accepted(vendor.get('/notifications'))).toMatchObject({ unreadCount: 3 });
});

it('forgets a token once the gateway says that the app is gone', async () => {
  const { pushesOfSale, context } = await withGateway(async (pushes) => ({
    logs: pushes.map(({ notif_id, tokens }) => ({
      notif_id,
      error: tokens[0] === 'apple' ? 'Unregistered' : 'Timeout',
    })),
  }));
  await pushesOfSale();
  const tokens = context.db.selectFrom('sessions').select('push_token').where('push_token', 'is not', null);
  await vi.waitFor(async () => expect(await tokens.execute()).toEqual([{ push_token: 'google' }]), 30_000);
});
