import { localInstant } from '@booth/core/localTime';
import type { Command } from '@booth/core/schemas/commands';
import { randomUUID as newId } from 'node:crypto';
import type { Deliver } from './network';
import { Phone, type PhoneSetup } from './phone';
import { startWorld } from './world';

const email = 'vendor@example.com';
export const lost = () => Promise.reject(new TypeError('Network request failed'));

export async function twoPhones(photoFiles?: PhoneSetup['photoFiles']) {
  const world = await startWorld('sqlite');
  const boothId = newId();
  await (await world.signIn(email)).post('/booths', { id: boothId, name: 'Booth 14' });
  /** Stands between the first phone and the server. */
  const line: { interfere?: (request: Request, deliver: Deliver) => Promise<Response> } = {};
  const common = { signIn: () => world.signIn(email), now: () => world.clock.now };
  const deliver: Deliver = (request) => line.interfere?.(request, world.deliver) ?? world.deliver(request);
  const phone = await new Phone({ ...common, name: 'first', deliver, photoFiles }).restart();
  const other = await new Phone({ ...common, name: 'second', deliver: world.deliver }).restart();
  await Promise.all([phone.sync(), other.sync()]);

  const item = (fields = {}): Command => ({
    type: 'item.create',
    id: newId(),
    boothId,
    title: 'Lamp',
    priceCents: 2500,
    ...fields,
  });
  const sale = (itemId: string | null, fields = {}): Command => ({
    type: 'sale.create',
    id: newId(),
    boothId,
    itemId,
    freeTitle: itemId ? null : 'Postcard',
    priceCents: 2500,
    soldAt: localInstant(world.clock.now),
    ...fields,
  });
  const dropReplies = () => (line.interfere = (request, send) => send(request).then(lost));
  const mend = () => (line.interfere = undefined);
  return {
    world,
    boothId,
    phone,
    other,
    line,
    item,
    sale,
    dropReplies,
    mend,
    stored: () => world.rowsOf(email),
  };
}

export const states = (phone: Phone) => phone.outbox.map(({ delivery }) => delivery.state);
