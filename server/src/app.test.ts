import { randomUUID } from 'node:crypto';
import { TAG_STOCK_IDS } from '@booth/core/tags/stocks';
import { expect, it } from 'vitest';
import { photoForm } from './photos/testing/pictures';
import { accessScene, PRIVATE_TITLE, privateImport, SECRETS, type AccessScene } from './testing/accessScene';
import { saleOf } from './testing/books';
import { describeOnEachEngine } from './testing/server';

type Caller = keyof AccessScene['callers'];
type Method = 'get' | 'post' | 'patch' | 'delete';
/** Who succeeds. Everyone else must be refused, and change nothing. */
type Rule = [method: Method, url: string, allowed: Caller[], body?: () => object];

const VENDOR: Caller[] = ['vendor'];
const MANAGER: Caller[] = ['manager'];
const STAFF: Caller[] = ['staff', 'manager'];
const SIGNED_IN: Caller[] = ['stranger', 'vendor', 'revoked', 'staff', 'manager', 'otherManager'];
const ANYONE: Caller[] = ['signedOut', ...SIGNED_IN];
const NOBODY: Caller[] = [];
const MARCH = 'from=2026-03-01&to=2026-03-31';

const fresh = (fields: object) => () => ({ id: randomUUID(), ...fields });
const same = (fields: object) => () => fields;

function rulesFor(scene: AccessScene): Rule[] {
  const { url, booth, item, mallBooth, mallItem, fields } = scene;
  const find = { title: 'Bowl', priceCents: 100 };
  const stock = TAG_STOCK_IDS[0];
  return [
    ['get', '/health', ANYONE],
    ['get', '/openapi.json', ANYONE],
    ['post', '/auth/code', ANYONE, () => ({ email: `${randomUUID()}@example.com` })],
    ['post', '/auth/verify', NOBODY, () => ({ email: `${randomUUID()}@example.com`, code: '123456' })],

    ...[
      '/me',
      '/sync',
      '/schedule',
      '/notifications',
      '/imports',
      '/export',
      '/recoveries',
      `/money?${MARCH}`,
    ].map((own): Rule => ['get', own, SIGNED_IN]),
    ['patch', '/me', SIGNED_IN, same({ currency: 'CAD' })],
    ['post', '/booths', SIGNED_IN, fresh({ name: 'Corner' })],
    ['post', '/batch', SIGNED_IN, same({ commands: [] })],
    ['post', '/recoveries', SIGNED_IN, same({ rows: [] })],
    ['post', '/tags/alignment', SIGNED_IN, same({ stock })],

    ['patch', `/booths/${booth}`, VENDOR, same({ name: 'Renamed' })],
    ['patch', `/booths/${mallBooth}`, NOBODY, same({ name: 'Renamed' })],
    ['post', '/items', VENDOR, fresh({ ...find, boothId: booth })],
    ['post', '/items', VENDOR, fresh({ ...find, boothId: mallBooth })],
    ['post', '/items', NOBODY, fresh({ ...find, boothId: scene.revokedBooth })],
    ['patch', `/items/${item}`, VENDOR, same({ priceCents: 1 })],
    ['patch', `/items/${mallItem}`, VENDOR, same({ priceCents: 1 })],
    ['patch', `/items/${scene.revokedItem}`, NOBODY, same({ priceCents: 1 })],
    ['post', `/items/${mallItem}/restocks`, VENDOR, same({ restockId: randomUUID(), units: 1 })],
    ['delete', `/items/${scene.spareItem}`, VENDOR],
    ['get', scene.photo, VENDOR],
    ['get', scene.mallPhoto, [...VENDOR, ...STAFF]],
    ['post', '/photos', VENDOR, () => photoForm(scene.picture, scene.photo.slice(-36))],
    ['delete', `/items/${item}/photos?photoUrl=${scene.photo}`, VENDOR],
    ['post', `/items/${item}/photos`, VENDOR, same({ photoUrl: scene.photo })],
    ['post', '/sales', VENDOR, fresh(saleOf(booth, item))],
    ['post', '/sales', STAFF, fresh(saleOf(mallBooth, mallItem))],
    ['patch', `/sales/${scene.sale}`, VENDOR, same({ feeCents: 1 })],
    ['patch', `/sales/${scene.mallSale}`, NOBODY, same({ feeCents: 1 })],
    ['post', `/notifications/${scene.notification}/read`, VENDOR],
    ['delete', `/sales/${scene.sale}`, VENDOR],
    ['delete', `/sales/${scene.mallSale}`, MANAGER],
    ['post', '/expenses', VENDOR, fresh(fields.expense)],
    ['patch', `/expenses/${scene.expense}`, VENDOR, same({ note: 'Rent' })],
    ['post', `/expenses/${scene.expense}/amounts`, VENDOR, same({ fromMonth: '2026-03', amountCents: 1 })],
    ['delete', `/expenses/${scene.expense}`, VENDOR],
    ['get', `/money?${MARCH}&boothId=${mallBooth}`, VENDOR],
    ['post', '/tags', VENDOR, same({ stock, itemIds: [item] })],
    ['delete', `/imports/${scene.importId}`, VENDOR],
    ['post', '/imports', VENDOR, () => privateImport(booth)],
    ['post', '/pairing/redeem', VENDOR, same({ code: scene.code })],

    ['get', url, STAFF],
    ['get', `${url}/items?sku=a`, STAFF],
    ['get', `${url}/sales?${MARCH}`, STAFF],
    ['get', `${url}/workdays?${MARCH}`, STAFF],
    ['patch', url, MANAGER, same({ defaultFeePct: 12 })],
    ['post', `${url}/booths`, MANAGER, fresh({ name: 'Booth 9' })],
    ['get', `${url}/booths/${mallBooth}`, MANAGER],
    ['get', `${url}/booths/${booth}`, NOBODY],
    ['patch', `${url}/booths/${mallBooth}`, MANAGER, same({ label: 'Upstairs' })],
    ['patch', `${url}/booths/${booth}`, NOBODY, same({ label: 'Upstairs' })],
    ['post', `${url}/members`, MANAGER, same({ email: 'hired@example.com' })],
    ['post', `${url}/pairing-codes`, MANAGER, same({ boothIds: [mallBooth] })],
    ['post', `${url}/pairing-codes`, NOBODY, same({ boothIds: [booth] })],
    ['post', `${url}/payouts`, MANAGER, fresh(fields.payout)],
    ['post', `${url}/payouts`, NOBODY, same({ ...fields.payout, id: item })],
    ['delete', `${url}/payouts/${scene.payout}`, MANAGER],
    ['post', `${url}/rents`, MANAGER, same({ ...fields.rent, amountCents: 1 })],
    ['patch', `${url}/rents/${scene.rent}`, MANAGER, same({ paid: true })],
    ['delete', `${url}/rents/${scene.rent}`, MANAGER],
    ['post', `${url}/credits`, MANAGER, fresh({ boothId: mallBooth, amountCents: 1 })],
    ['post', `${url}/workdays`, MANAGER, fresh(fields.workday)],
    ['patch', `${url}/workdays/${scene.workday}`, MANAGER, same({ shift: 'Late' })],
    ['delete', `${url}/workdays/${scene.workday}`, MANAGER],
    ['delete', `${url}/members/${scene.callers.vendor.id}`, MANAGER],
  ];
}

describeOnEachEngine('every route, for every kind of caller,', (start) => {
  it('lets in only those it is for, and shows nobody else a vendor’s private notes', async () => {
    const server = await start();
    const scene = await accessScene(server);
    const feeds = () => server.context.db.selectFrom('feeds').selectAll().orderBy('id').execute();
    const rules: Rule[] = [
      ...rulesFor(scene),
      ['delete', '/me', SIGNED_IN],
      ['post', '/auth/sign-out', NOBODY],
    ];

    for (const [method, url, allowed, body] of rules) {
      async function statusFor(caller: Caller) {
        const reply = await (method === 'get'
          ? scene.callers[caller].get(url)
          : scene.callers[caller][method](url, body?.()));
        if (caller !== 'vendor') {
          for (const secret of [`:${SECRETS.costCents}`, SECRETS.source, PRIVATE_TITLE])
            expect(reply.body).not.toContain(secret);
        }
        return [reply.statusCode, `${method} ${url} as ${caller}: ${reply.body.slice(0, 200)}`] as const;
      }

      const before = await feeds();
      for (const caller of ANYONE.filter((caller) => !allowed.includes(caller))) {
        const [status, what] = await statusFor(caller);
        expect(
          caller === 'signedOut' && !url.startsWith('/auth/verify')
            ? [401]
            : [400, 401, 403, 404, 409, 410, 422],
          what,
        ).toContain(status);
      }
      expect(await feeds(), `${method} ${url}`).toEqual(before);
      for (const caller of allowed) {
        const [status, what] = await statusFor(caller);
        expect([200, 204], what).toContain(status);
      }
    }

    const anyId = (url: string) => url.replace(/\?.*/, '').replace(/[0-9a-f-]{36}|\{\w+\}/g, ':id');
    const served = Object.entries(server.app.swagger().paths ?? {}).flatMap(([path, methods]) =>
      Object.keys(methods ?? {}).map((method) => `${method} ${anyId(path)}`),
    );
    expect(new Set(rules.map(([method, url]) => `${method} ${anyId(url)}`))).toEqual(new Set(served));
  });
});
