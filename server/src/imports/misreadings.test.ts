import type { ImportResult } from '@booth/core/imports/wire';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { accepted, addBooth, addItem, pull } from '../testing/books';
import { startServer } from '../testing/server';
import { lines } from './testing/memoryBooks';
import { importForm } from './testing/uploads';

async function importer() {
  const vendor = await (await startServer()).signIn('a@example.com');
  const boothId = await addBooth(vendor);
  const commit = (file: string | Uint8Array, fields = {}) =>
    accepted<ImportResult>(
      vendor.post('/imports', importForm(file, { boothId, kind: 'items', commit: 'true', ...fields })),
    );
  return { vendor, boothId, commit };
}

const reasons = (notes: ImportResult['repeats']) => notes.map(({ reason }) => reason);

it('compares a stock sheet with what has happened since it last came', async () => {
  const { vendor, boothId, commit } = await importer();
  const sold = (row: string) => commit(lines('Title,SKU,Price,Qty,Qty sold,Fee,Date sold', row));

  await sold('Mug,M1,10,9,2,2,2026-03-01');
  const runningTotal = await sold('Mug,M1,10,9,3,3,2026-03-02');
  expect(runningTotal.totals).toMatchObject({
    items: 0,
    salesFromStock: 1,
    salePriceCents: 1000,
    feeCents: 100,
  });
  expect(reasons(runningTotal.altered)).toEqual([expect.stringContaining('adds 1 for 10.00')]);
  for (const sameOrUnclear of [
    'Mug,M1,10,9,3,3,2026-03-02',
    'Mug,M1,8,9,4,3,2026-03-03',
    'Mug,M1,10,6,4,4,2026-03-04',
  ]) {
    expect(reasons((await sold(sameOrUnclear)).repeats)).toEqual([
      expect.stringContaining('already has 3 sold'),
    ]);
  }

  await addItem(vendor, boothId, { title: 'Oak chair', sku: '1' });
  expect(reasons((await sold('Lamp,1,25,1,1,0,2026-03-05')).repeats)).toEqual([
    'Already in this booth, as “Oak chair” (SKU 1).',
  ]);
  expect((await sold('Chair,1,25,1,1,0,2026-03-05')).totals).toMatchObject({ items: 0, salesFromStock: 1 });

  const stock = lines('Title,SKU,Price', 'Rug,R1,60', 'Crock,,45');
  await commit(stock);
  const [loft, barn] = [await addBooth(vendor, { name: 'Loft' }), await addBooth(vendor)];
  for (const { id, status, title } of (await pull(vendor)).items) {
    if (status === 'available' && title !== 'Mug')
      await accepted(vendor.patch(`/items/${id}`, { boothId: loft }));
  }
  expect(reasons((await commit(stock)).repeats)).toEqual(
    Array(2).fill(expect.stringContaining('Already in Loft')),
  );
  expect((await commit(stock, { boothId: barn })).totals.items).toBe(2);
});

it('reads a workbook’s percentages, a line’s cost of goods and a price of “SOLD”', async () => {
  const { vendor, commit } = await importer();
  const shown = (value: number, format: string) => ({ value, type: Number, format });
  const statement = [
    ['March statement'],
    [],
    [null, 'Date', 'Item', 'Price', 'Commission', 'Discount'],
    [null, '2026-03-01', 'Cup', 200, shown(0.1, '0%'), null],
    [null, '2026-03-01', 'Jug', 200, shown(0.07, '0.0%'), shown(0.5, '0.00%')],
    [null, '2026-03-01', 'Pin', 3, shown(0.3, '0.00'), null],
  ];
  const workbook = writeXlsxFile([
    { sheet: 'Notes', data: [[shown(0.5, '0%')]] },
    { sheet: 'Sales', data: statement },
  ]);
  const { sample } = await commit(await workbook.toBuffer(), { kind: 'sales' });
  expect(sample.map(({ sale }) => [sale?.priceCents, sale?.feeCents])).toEqual([
    [20_000, 2000],
    [10_000, 700],
    [300, 30],
  ]);

  await commit(lines('Date,Item,Qty,Total,COGS', '2026-03-02,Mug,3,30,12'), { kind: 'sales' });
  expect((await pull(vendor)).sales.find(({ freeTitle }) => freeTitle === 'Mug')?.costCents).toBe(1200);

  const stock = await commit(
    lines('Title,Price,Sold price,Date sold', 'Lamp,SOLD,20,2026-03-03', 'Rug,Sold!,,', 'Urn,5,,'),
  );
  expect(stock.totals).toMatchObject({ items: 2, salesFromStock: 1, salePriceCents: 2000 });
  expect(reasons(stock.leftOut)).toEqual([expect.stringContaining('“Sold!”, but it has no sold price')]);
});
