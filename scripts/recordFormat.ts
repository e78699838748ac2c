/**
 * `npx tsx scripts/recordFormat.ts NAME` stores a small server and a phone with unsent work in fixtures/NAME,
 * for every later release to open. Run it once for each released format, and never over an earlier one.
 */
import { randomUUID as newId } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { keepValue } from '@/lib/store/keptSlice';
import { signIn } from '@/lib/store/session';
import { createAppStore } from '@/lib/store/store';
import { testDevice } from '@/lib/store/testing/testDevice';
import { save, syncNow } from '@/lib/store/writes';
import { Disk } from '@/lib/sync/testing/disk';
import { startSite } from '../e2e/support/site';
import { backUp } from '../server/src/backup/backUp';
import { createMall } from '../server/src/malls/createMall';
import { photoForm, plainPicture } from '../server/src/photos/testing/pictures';
import { root } from './checkout.js';

const [name] = process.argv.slice(2);
if (!name) throw new Error('Name the format, such as format-2.');
const folder = join(root, 'fixtures', name);
await mkdir(folder);

const now = new Date('2026-03-15T18:00:00Z');
const soldAt = '2026-03-14T23:30:00-05:00';
const site = await startSite(() => now);
const { context } = site;
const vendor = await site.signIn('vendor@example.com');
const manager = await site.signIn('manager@example.com');
const [boothId, stallId, lampId, mugsId, mistakeId] = [newId(), newId(), newId(), newId(), newId()];
const { photoUrl } = await vendor.post<{ photoUrl: string }>(
  '/photos',
  photoForm(await plainPicture(40, 30).jpeg().toBuffer()),
);
await vendor.post('/booths', { id: boothId, name: 'Booth 14', commissionPct: 10 });
await vendor.post('/items', {
  id: lampId,
  boothId,
  title: 'Étagère',
  sku: '007',
  priceCents: 2500,
  photoUrl,
});
await vendor.post('/items', {
  id: mugsId,
  boothId,
  title: 'Mug',
  priceCents: 1400,
  costCents: 350,
  quantity: 6,
});
await vendor.post('/sales', { id: mistakeId, boothId, itemId: mugsId, priceCents: 1400, soldAt });
await vendor.delete(`/sales/${mistakeId}`);
const rent = { id: newId(), boothId, kind: 'rent', amountCents: 9000, spentOn: '2026-01-31', monthly: true };
await vendor.post('/expenses', rent);

const details = { name: 'Mill Street', timezone: 'America/Chicago', defaultFeePct: 10 };
const mall = `/malls/${(await createMall(context, { ...details, managerEmail: manager.email })).id}`;
const march = { boothId: stallId, periodMonth: '2026-03', amountCents: 500 };
await manager.patch(mall, { scheduleEnabled: true, workCreditsEnabled: true });
await manager.post(`${mall}/booths`, { id: stallId, name: 'Stall 3' });
await vendor.post(
  '/pairing/redeem',
  await manager.post<{ code: string }>(`${mall}/pairing-codes`, { boothIds: [stallId] }),
);
await manager.post('/sales', {
  id: newId(),
  boothId: stallId,
  freeTitle: 'Postcard',
  priceCents: 200,
  soldAt,
});
await manager.post(`${mall}/payouts`, { ...march, id: newId(), paidAt: '2026-03-15' });
await manager.post(`${mall}/rents`, { ...march, dueDate: '2026-03-31' });
await manager.post(`${mall}/credits`, { ...march, id: newId() });
await manager.post(`${mall}/workdays`, {
  id: newId(),
  userId: vendor.id,
  date: '2026-03-20',
  shift: 'Morning',
});

const disk = new Disk();
const device = Object.assign(testDevice(fetch, disk), { serverUrl: site.origin });
const store = createAppStore(device);
const sale = (itemId: string, quantity = 1) =>
  ({ type: 'sale.create', id: newId(), boothId, itemId, quantity, priceCents: 2500, soldAt }) as const;
await store.dispatch(signIn({ token: vendor.token, user: { id: vendor.id, email: vendor.email } }));
await store.dispatch(syncNow());
await store.dispatch(keepValue('selectedBooth', boothId));

// One change that the server refuses, then three that it has yet to hear of.
await vendor.post('/sales', sale(lampId));
await store.dispatch(save(sale(lampId)));
await store.dispatch(syncNow());
device.isOnline = false;
await store.dispatch(
  save({ type: 'item.create', id: newId(), boothId, title: 'Unsent quilt', priceCents: 8000 }),
);
await store.dispatch(save([sale(mugsId, 2), { type: 'item.update', id: mugsId, priceCents: 1200 }]));
await store.dispatch(syncNow());
device.stopListeners();

const feed = await vendor.get('/sync');
await backUp(context, join(folder, 'server'));
const phone = { token: vendor.token, storage: Object.fromEntries(disk.values) };
await writeFile(join(folder, 'phone.json'), `${JSON.stringify(phone, null, 2)}\n`);
await writeFile(join(folder, 'feed.json'), `${JSON.stringify(feed, null, 2)}\n`);
await site.stop();
