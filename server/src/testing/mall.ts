import type { PairingCode } from '@booth/core/mall/wire';
import { createMall } from '../malls/createMall';
import { accepted, create } from './books';
import type { TestServer, TestUser } from './server';

/** A mall in Chicago with a 10% fee and every feature on, its manager and staff, and a vendor paired with one booth. */
export async function openMall({ context, signIn }: TestServer, name = 'elm') {
  const mall = await createMall(context, {
    name: `${name} mall`,
    timezone: 'America/Chicago',
    defaultFeePct: 10,
    managerEmail: `manager@${name}.example.com`,
  });
  const url = `/malls/${mall.id}`;
  const manager = await signIn(`manager@${name}.example.com`);
  const staff = await signIn(`staff@${name}.example.com`);
  const vendor = await signIn(`vendor@${name}.example.com`);
  await accepted(manager.post(`${url}/members`, { email: staff.email }));
  await accepted(manager.patch(url, { scheduleEnabled: true, workCreditsEnabled: true }));

  const newBooth = (boothName = 'Booth 7') => create(manager, `${url}/booths`, { name: boothName });
  const codeFor = async (...boothIds: string[]) =>
    (await accepted<PairingCode>(manager.post(`${url}/pairing-codes`, { boothIds }))).code;
  async function pairedBooth(user: TestUser) {
    const id = await newBooth();
    await accepted(user.post('/pairing/redeem', { code: await codeFor(id) }));
    return id;
  }

  return {
    mall,
    url,
    manager,
    staff,
    vendor,
    boothId: await pairedBooth(vendor),
    newBooth,
    codeFor,
    pairedBooth,
  };
}
