import { toCsv } from '@booth/core/exports/csv';
import { exportTable } from '@booth/core/exports/tables';
import { templateHeaders } from '@booth/core/exports/templates';
import { importKinds } from '@booth/core/imports/fields';
import { groupThousands, plainAmount } from '@booth/core/money';
import type { Item } from '@booth/core/records';
import { unitsLeft } from '@booth/core/stock';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { dayFrom, readWrittenDate } from './cells/dates';
import { readHundredths } from './cells/numbers';
import { FileRefused } from './file/table';
import { importItems, MemoryBooks, today } from './testing/memoryBooks';

const seed = 20260314;
const pieces = (...choices: string[]) => fc.string({ unit: fc.constantFrom(...choices), maxLength: 9 });
const exported = (books: MemoryBooks, kind: 'items' | 'sales' | 'expenses') =>
  toCsv(exportTable(kind, books.rows, today));

const asTyped = (item: Item) => {
  const {
    title,
    sku,
    priceCents,
    costCents,
    tags,
    description,
    acquiredOn,
    source,
    status,
    originalPriceCents,
  } = item;
  return {
    title,
    sku,
    priceCents,
    costCents,
    tags,
    description,
    acquiredOn,
    source,
    status,
    originalPriceCents,
    left: unitsLeft(item),
  };
};

it('brings exported items back unchanged, and lets none of their text be a formula', async () => {
  const awkward = fc.constantFrom(
    '=1+1',
    '12" bowl, blue',
    '007',
    'Total',
    '-',
    'n/a',
    "'=x",
    '<b>&amp;</b>',
    'Title',
    '1.2E+11',
  );
  const text = fc
    .oneof(awkward, pieces(...'a1 ,;"\'=+-@\t\né|', 'e\u0301', '🪑'))
    .filter((value) => value.trim() !== '');
  const cents = fc.nat(999_999_999);
  const item = fc.record({
    title: text,
    sku: text.filter((value) => !/[\t\n]/.test(value)),
    priceCents: cents,
    costCents: fc.option(cents),
    originalPriceCents: fc.option(cents),
    quantity: fc.integer({ min: 1, max: 9999 }),
    tags: fc.array(text, { maxLength: 3 }),
    description: fc.option(text),
    source: fc.option(text),
    status: fc.constantFrom('available', 'offBooth'),
    acquiredOn: fc.constantFrom('1999-12-31', '2026-03-04'),
  });
  const stock = fc.uniqueArray(item, {
    minLength: 1,
    maxLength: 6,
    selector: ({ sku }) => sku.trim().toLowerCase(),
  });
  await fc.assert(
    fc.asyncProperty(stock, async (items) => {
      const books = new MemoryBooks();
      for (const fields of items) books.run('item.create', fields);
      const file = exported(books, 'items');
      expect(
        Papa.parse<string[]>(file, { delimiter: ',' })
          .data.flat()
          .filter((cell) => /^[=+\-@]/.test(cell)),
      ).toEqual([]);
      expect(new Set((await importItems(file)).items.map(asTyped))).toEqual(
        new Set(books.rows.items.map(asTyped)),
      );
      expect((await books.import('items', file)).items).toEqual([]);
    }),
    { seed, numRuns: 50 },
  );
});

it('doubles no sale and loses no stock when both exported files are imported', async () => {
  const books = new MemoryBooks();
  const sell = (fields: object) =>
    books.run('sale.create', {
      priceCents: 2800,
      feeCents: 280,
      soldAt: '2026-03-04T23:30:00-08:00',
      ...fields,
    });
  sell({
    itemId: books.run('item.create', { title: 'Mug', priceCents: 1400, costCents: 350, quantity: 6 }),
    quantity: 2,
  });
  sell({ itemId: books.run('item.create', { title: 'Chair', priceCents: 8500 }), paidByCard: true });
  sell({ freeTitle: 'Rent', returnedOn: '2026-03-09', feeRefunded: true });
  const [items, sales] = [exported(books, 'items'), exported(books, 'sales')];

  const moved = new MemoryBooks();
  for (const target of [moved, moved, books]) {
    await target.import('items', items);
    await target.import('sales', sales);
  }
  expect(books.rows.sales).toHaveLength(3);
  expect(moved.rows.items.map(unitsLeft)).toEqual([4]);
  expect(moved.rows.sales).toMatchObject([
    { soldOn: '2026-03-04', priceCents: 2800, feeCents: 280, costCents: 700, quantity: 2 },
    { freeTitle: 'Chair', costCents: null, paidByCard: true },
    { returnedOn: '2026-03-09', feeRefunded: true },
  ]);
});

it('exports one row for each charge of a monthly expense', () => {
  const books = new MemoryBooks();
  books.run('expense.create', { kind: 'rent', amountCents: 15000, spentOn: '2026-03-31', monthly: true });
  expect(exported(books, 'expenses').split('\r\n').slice(1, -1)).toEqual(
    ['03-31', '04-30', '05-31'].map((day) => `2026-${day},rent,150.00,,Yes,Booth 9`),
  );
});

it.each(importKinds)('knows every column of the %s template', async (kind) => {
  const headers = templateHeaders[kind];
  const { columns } = await new MemoryBooks().import(kind, toCsv([headers, headers.map(() => 'Cup 1')]));
  expect(columns.filter(({ field }) => !field)).toEqual([]);
});

it('reads any amount in either style, and any other text as an amount or not at all', () => {
  fc.assert(
    fc.property(fc.nat(999_999_999), pieces(...'0159.,-()$ E%', 'USD'), (cents, noise) => {
      const written = groupThousands(plainAmount(cents));
      expect(readHundredths(`$${written}`, '.')?.value).toBe(cents);
      expect(
        readHundredths(`${written.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'))} €`, ',')?.value,
      ).toBe(cents);
      expect(Number.isSafeInteger(readHundredths(noise, '.')?.value ?? 0)).toBe(true);
    }),
    { seed, numRuns: 2000 },
  );
});

it('reads any text as a real day or not at all', () => {
  fc.assert(
    fc.property(
      pieces(...'0123/-., :T', '31', '2026', 'Feb', 'th'),
      fc.constantFrom('dayFirst', 'monthFirst', 'yearFirst'),
      (text, order) => {
        const date = readWrittenDate(text);
        const day = date && dayFrom(date, order, '2026');
        if (day) expect(new Date(day).toISOString().slice(0, 10)).toBe(day);
      },
    ),
    { seed, numRuns: 5000 },
  );
});

it('accounts for every row of any table, or refuses the file with a message', async () => {
  const header = fc.constantFrom(
    'Title',
    'Price',
    'Date',
    'Qty',
    'Sold',
    'Fee',
    'Commission %',
    'Total',
    'Discount',
    'Net',
    'SKU',
    'Handle',
    'Total cost',
    'Tax',
    '',
  );
  const cell = fc.oneof(
    fc.constantFrom(
      'Cup',
      '2',
      '0',
      '-1',
      '3/4/26',
      '2026-01-02',
      'Sold',
      '1.250',
      '10%',
      '9'.repeat(30),
      '__proto__',
    ),
    pieces(...'1.,"\n;a\t'),
  );
  const table = fc.tuple(
    fc.array(header, { maxLength: 6 }),
    fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 5 }),
  );
  await fc.assert(
    fc.asyncProperty(
      table,
      fc.boolean(),
      fc.constantFrom(...importKinds),
      async ([headers, rows], isQuoted, kind) => {
        const all = [['Title', ...headers], ...rows];
        const file = isQuoted ? Papa.unparse(all) : all.map((row) => row.join()).join('\n');
        const result = await new MemoryBooks().import(kind, file).catch((error: unknown) => {
          if (!(error instanceof FileRefused)) throw error;
        });
        if (result) expect(result.totals[kind] + result.leftOut.length).toBeGreaterThan(0);
      },
    ),
    { seed, numRuns: 600 },
  );
});
