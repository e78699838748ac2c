import { randomUUID } from 'node:crypto';
import type { PairingCode } from '@booth/core/mall/wire';
import { createMall } from '../../server/src/malls/createMall';
import type { Account } from './client';
import type { Site } from './site';

/** "Old Mill", in Chicago with a 10% fee, and its manager. */
export async function startMall(site: Site) {
  const managerEmail = 'manager@example.com';
  const settings = { name: 'Old Mill', timezone: 'America/Chicago', defaultFeePct: 10, managerEmail };
  const url = `/malls/${(await createMall(site.context, settings)).id}`;
  return { url, manager: await site.signIn(managerEmail) };
}

/** The same, with its booths East and West, which no vendor has yet. */
export async function openMall(site: Site) {
  const { url, manager } = await startMall(site);

  async function post(path: string, fields: object) {
    return (await manager.post<{ id: string }>(url + path, { id: randomUUID(), ...fields })).id;
  }
  const east = await post('/booths', { name: 'East' });
  const west = await post('/booths', { name: 'West' });
  const newCode = async () =>
    (await manager.post<PairingCode>(`${url}/pairing-codes`, { boothIds: [east, west] })).code;

  return {
    url,
    manager,
    east,
    west,
    post,
    newCode,
    pair: async (vendor: Account) => vendor.post('/pairing/redeem', { code: await newCode() }),
    /** A sale at East, now, for 25.00, unless the fields say otherwise. */
    sell: (fields: object, seller: Account = manager) =>
      seller.post('/sales', {
        id: randomUUID(),
        boothId: east,
        priceCents: 2500,
        soldAt: site.context.now().toISOString(),
        ...fields,
      }),
  };
}
