import { PassThrough } from 'node:stream';
import type { ImportResult, PastImport, UndoResult } from '@booth/core/imports/wire';
import { expect, it } from 'vitest';
import { accepted, addBooth, addSale, pull } from '../testing/books';
import { describeOnEachEngine, startServer, type TestUser } from '../testing/server';
import { lines } from './testing/memoryBooks';
import { importForm, zipOf } from './testing/uploads';

const stock = lines('Title,Price,Date sold', 'Lamp,25,', 'Rug,60,', 'Crock,45,', 'Clock,40,2026-03-02');

async function liveRows(vendor: TestUser) {
  const { items, sales } = await pull(vendor);
  return { items: items.filter((row) => !row.deletedAt), sales: sales.filter((row) => !row.deletedAt) };
}

describeOnEachEngine('imports', (start) => {
  it('previews, commits once however it is retried, and undoes what is untouched', async () => {
    const server = await start();
    const [vendor, stranger] = [await server.signIn('a@example.com'), await server.signIn('b@example.com')];
    const boothId = await addBooth(vendor);
    const form = (commit: string, file = stock) => importForm(file, { boothId, kind: 'items', commit });
    const commit = (key: string, file?: string) =>
      vendor.post('/imports', form('true', file), { 'idempotency-key': key });

    const preview = await accepted<ImportResult>(vendor.post('/imports', form('false')));
    expect(preview.totals).toMatchObject({ items: 4, itemPriceCents: 17000, sales: 1 });
    expect((await stranger.post('/imports', form('true'))).statusCode).toBe(404);
    expect((await liveRows(vendor)).items).toEqual([]);

    const racing = await Promise.all(['a', 'b'].map((key) => accepted<ImportResult>(commit(key))));
    const winner = racing.findIndex(({ importId }) => importId);
    const result = await accepted<ImportResult>(commit(winner === 0 ? 'a' : 'b'));
    expect(result).toEqual(racing[winner]);
    expect(result).toMatchObject(preview);
    expect((await commit('a', `${stock}\nUrn,5,`)).json()).toMatchObject({ code: 'key_reused' });
    const { items, sales } = await liveRows(vendor);
    expect([items.length, sales.length]).toEqual([4, 1]);

    const idOf = (title: string) => items.find((item) => item.title === title)?.id ?? '';
    await addSale(vendor, boothId, idOf('Lamp'));
    await accepted(vendor.patch(`/items/${idOf('Rug')}`, { priceCents: 5500 }));
    await accepted(vendor.patch(`/items/${idOf('Crock')}`, { taggedPriceCents: 4500 }));
    const past = async (user: TestUser) =>
      (await accepted<{ imports: PastImport[] }>(user.get('/imports'))).imports;
    expect(await past(vendor)).toMatchObject([
      { id: result.importId, fileName: 'my sheet.csv', items: 4, sales: 1 },
    ]);
    expect(await past(stranger)).toEqual([]);
    expect((await stranger.delete(`/imports/${result.importId}`)).statusCode).toBe(404);

    const undone = await accepted<UndoResult>(vendor.delete(`/imports/${result.importId}`));
    expect(undone).toMatchObject({ items: 2, sales: 1 });
    expect(undone.kept.map(({ title }) => title).sort()).toEqual(['Lamp', 'Rug']);
    expect((await liveRows(vendor)).items.map(({ title }) => title).sort()).toEqual(['Lamp', 'Rug']);
    expect(await past(vendor)).toEqual([]);
  });
});

it('refuses open questions, bad fields and files past the limits, and stores nothing', async () => {
  const vendor = await (await startServer()).signIn('a@example.com');
  const boothId = await addBooth(vendor);
  const refusal = async (file: string | Uint8Array, fields = {}) => {
    const reply = await vendor.post(
      '/imports',
      importForm(file, { boothId, kind: 'sales', commit: 'true', ...fields }),
    );
    return `${reply.statusCode} ${reply.json<{ message: string }>().message}`;
  };

  const sheet = 'xl/worksheets/sheet1.xml';
  const claiming = async (size: number) => {
    const zip = await zipOf(sheet, Buffer.alloc(100_000));
    zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
    return zip;
  };
  expect(await refusal(lines('Date,Item,Amount', '03/02/2026,Cup,2'))).toMatch(/^422 .*day or the month/);
  expect(await refusal(stock, { mapping: '{"0":"colour"}' })).toMatch(/^400 A column can be/);
  expect(await refusal(stock, { answers: 'yes' })).toMatch(/^400 /);
  expect(await refusal(Buffer.alloc(20 * 1024 * 1024 + 1, 'a'))).toMatch(/^413 .*20 MB/);
  expect(await refusal(`Item,Amount\n${'Cup,2\n'.repeat(50_001)}`)).toMatch(/^422 .*50,000 rows/);
  expect(await refusal('\r\n'.repeat(1_100_000))).toMatch(/^422 .*50,000 rows/);
  for (const row of ['a,'.repeat(501), ','.repeat(200_000)]) {
    expect(await refusal(`Item,Amount\nCup,2\n${row}`)).toMatch(/^422 .*500 columns/);
  }
  expect(await refusal(await zipOf(sheet, Buffer.from('<row><c><v>1</v></c></row>'.repeat(60_000))))).toMatch(
    /^422 .*50,000 rows/,
  );
  expect(await refusal(await zipOf(sheet, Buffer.from('<c r="XFD9"><v>1</v></c>')))).toMatch(
    /^422 .*500 columns/,
  );
  expect(await refusal(await claiming(201 * 1024 * 1024))).toMatch(/^422 .*200 MB/);
  expect(await refusal(await claiming(10))).toMatch(/^422 .*damaged/);
  expect(await refusal(await zipOf('letter.txt', Buffer.from('Hello')))).toMatch(
    /^422 .*not an Excel workbook/,
  );
  expect(await liveRows(vendor)).toEqual({ items: [], sales: [] });
});

it('refuses a fourth import at once from one account, and frees each turn however it ends', async () => {
  const vendor = await (await startServer()).signIn('a@example.com');
  const uploads = Array.from({ length: 4 }, () => new PassThrough());
  const replies = uploads.map((upload) =>
    vendor.post('/imports', upload, { 'content-type': 'multipart/form-data; boundary=x' }),
  );
  // Those with a turn wait for their bodies, so only the refusal can come.
  const first = await Promise.race(replies);
  expect([first.statusCode, first.json().code]).toEqual([429, 'busy']);

  for (const upload of uploads) upload.end('--x--\r\n');
  expect((await Promise.all(replies)).map(({ statusCode }) => statusCode).sort()).toEqual([
    400, 400, 400, 429,
  ]);
  expect((await vendor.post('/imports', importForm(stock, {}))).statusCode).toBe(400);
});
