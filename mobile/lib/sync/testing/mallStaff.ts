import { createMall } from '../../../../server/src/malls/createMall';
import type { Dice } from './dice';
import type { World } from './world';

/** A mall whose manager pairs with the vendor, sells their stock, posts money and revokes them, at random. */
export async function openMall(world: World, dice: Dice, vendorEmail: string) {
  const managerEmail = 'manager@example.com';
  const details = { name: 'Mill Street', timezone: 'America/Chicago', defaultFeePct: 10, managerEmail };
  const mall = await createMall(world.context, details);
  const manager = await world.signIn(managerEmail);
  const path = `/malls/${mall.id}`;
  const boothId = dice.id();
  await manager.post(`${path}/booths`, { id: boothId, name: 'Stall 3' });
  const soldAt = world.clock.now.toISOString();

  async function pair() {
    const { code } = (await manager.post(`${path}/pairing-codes`, { boothIds: [boothId] })).json();
    await (await world.signIn(vendorEmail)).post('/pairing/redeem', { code });
  }

  async function sell() {
    const { items = [] } = (await manager.get(`${path}/items?sku=A`)).json<{ items?: { id: string }[] }>();
    const sale = {
      id: dice.id(),
      boothId,
      itemId: dice.pick(items)?.id,
      freeTitle: 'Postcard',
      priceCents: 200,
      soldAt,
    };
    const key = { 'idempotency-key': dice.id() };
    await Promise.all([manager.post('/sales', sale, key), manager.post('/sales', sale, key)]);
  }

  const revoke = async () => manager.delete(`${path}/members/${(await world.signIn(vendorEmail)).id}`);
  const setRent = () =>
    manager.post(`${path}/rents`, {
      boothId,
      periodMonth: '2026-03',
      amountCents: dice.below(9999),
      dueDate: '2026-03-31',
    });

  return { act: () => dice.pick([pair, pair, pair, sell, sell, sell, setRent, revoke])!() };
}
