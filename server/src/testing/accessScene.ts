import type { Rent } from '@booth/core/mall/records';
import { importForm } from '../imports/testing/uploads';
import { photoForm, plainPicture } from '../photos/testing/pictures';
import { accepted, addBooth, addItem, addSale, create, pull } from './books';
import { openMall } from './mall';
import type { TestServer } from './server';

/** What a vendor wrote for their own eyes only. */
export const SECRETS = { costCents: 7_654_321, source: 'Secret barn' };
export const PRIVATE_TITLE = 'Private find';

export const privateImport = (boothId: string) =>
  importForm(`Title,Price\n${PRIVATE_TITLE} ${crypto.randomUUID()},5.00\n`, {
    boothId,
    kind: 'items',
    commit: 'true',
  });

export type AccessScene = Awaited<ReturnType<typeof accessScene>>;

/** Every kind of caller, around one vendor who has one of every kind of record. */
export async function accessScene(server: TestServer) {
  const { url, manager, staff, vendor, boothId: mallBooth, pairedBooth, codeFor } = await openMall(server);
  const revoked = await server.signIn('revoked@example.com');
  const revokedBooth = await pairedBooth(revoked);
  const revokedItem = await addItem(revoked, revokedBooth);
  await accepted(manager.post(`${url}/members`, { email: revoked.email }));
  await accepted(manager.delete(`${url}/members/${revoked.id}`));

  const picture = await plainPicture(8, 8).jpeg().toBuffer();
  const upload = async () =>
    (await accepted<{ photoUrl: string }>(vendor.post('/photos', photoForm(picture)))).photoUrl;
  const [photo, mallPhoto] = [await upload(), await upload()];
  const booth = await addBooth(vendor);
  const find = { ...SECRETS, sku: 'A1', quantity: 9 };
  const mallItem = await addItem(vendor, mallBooth, { ...find, photoUrl: mallPhoto });
  await accepted(vendor.post('/imports', privateImport(booth)));
  const { imports } = await accepted<{ imports: { id: string }[] }>(vendor.get('/imports'));
  const rent = { boothId: mallBooth, periodMonth: '2026-03', amountCents: 9000, dueDate: '2026-03-31' };
  const payout = { boothId: mallBooth, periodMonth: '2026-02', amountCents: 100, paidAt: '2026-03-05' };
  const workday = { userId: vendor.id, date: '2026-03-20', shift: 'Morning' };
  const expense = { boothId: booth, kind: 'rent', amountCents: 100, spentOn: '2026-01-01', monthly: true };

  return {
    callers: {
      signedOut: server.signedOut,
      stranger: await server.signIn('stranger@example.com'),
      vendor,
      revoked,
      staff,
      manager,
      otherManager: (await openMall(server, 'oak')).manager,
    },
    ...{ url, picture, photo, mallPhoto, booth, mallBooth, mallItem, revokedBooth, revokedItem },
    fields: { rent, payout, workday, expense },
    item: await addItem(vendor, booth, { ...find, title: PRIVATE_TITLE, photoUrl: photo }),
    spareItem: await addItem(vendor, booth),
    sale: await addSale(vendor, booth, null),
    mallSale: await addSale(staff, mallBooth, mallItem),
    expense: await create(vendor, '/expenses', expense),
    rent: (await accepted<Rent>(manager.post(`${url}/rents`, rent))).id,
    payout: await create(manager, `${url}/payouts`, payout),
    workday: await create(manager, `${url}/workdays`, workday),
    notification: (await pull(vendor)).notifications[0]?.id,
    importId: imports[0]?.id,
    code: await codeFor(mallBooth),
  };
}
