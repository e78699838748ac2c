import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { importItems, lines, MemoryBooks } from './testing/memoryBooks';

const clean = ['Title,Price,Cost,SKU,Quantity', 'Pine hutch,1450.00,300.00,007,1', 'Café stool,12.50,,B-2,6'];
const cleanItems = [
  { title: 'Pine hutch', priceCents: 145000, costCents: 30000, sku: '007', quantity: 1 },
  { title: 'Café stool', priceCents: 1250, costCents: null, sku: 'B-2', quantity: 6 },
];

describe('a stock sheet as people save it', () => {
  it.each(
    Object.entries({
      clean: lines(...clean),
      'byte-order mark and CRLF': `\ufeff${clean.join('\r\n')}\r\n`,
      'old Mac line ends': clean.join('\r'),
      'separate accents': lines(...clean).normalize('NFD'),
      tabs: lines(...clean).replaceAll(',', '\t'),
      'spaces after commas': lines(
        'Title, Price, Cost, SKU, Quantity',
        'Pine hutch, "1,450.00", 300, 007, 1',
        'Café stool, 12.5, , B-2, 6',
      ),
      'semicolons and decimal commas': lines(
        'sep=;',
        'Title;Price;Cost;SKU;Quantity',
        'Pine hutch;1.450;300,00 €;007;1',
        'Café stool;12,5;–;B-2;6',
      ),
      'titles, gaps, totals and a footer': lines(
        ...[
          'Stock list, spring',
          'Booth,9',
          '',
          'WHAT ,Asking ($),Paid,Tag #,On hand',
          'Pine hutch,"$1,450",$300,="007",1',
          ',,,,',
        ],
        ...[
          'Café stool,$12.50,n/a,B-2,6.0',
          'Kitchen total,"1,462.50"',
          'Grand total:,"1,462.50",300',
          'Printed 3 June',
        ],
      ),
      'snake case, another order and a repeated header': lines(
        'item_no,qty,unit_cost,itemName,list_price',
        '007,1,300,Pine hutch,1450',
        'item_no,qty,unit_cost,itemName,list_price',
        'B-2,6,--,Café stool,12.5',
      ),
      'numbers spelled by other programs': lines(
        'Title,Price,Cost,SKU,Quantity',
        'Pine hutch,1.45E+03,３００,007,1',
        '=====',
        'Café stool,+12.5,NaN,B-2,6x',
      ),
      'numbers under Item': lines(
        'Item,Description,Tag $,Purchase $,Qty',
        '007,Pine hutch,1450,300,1',
        'B-2,Café stool,12.5,,6',
      ),
    }),
  )('%s', async (_, file) => {
    expect(await importItems(file)).toMatchObject({ items: cleanItems, open: [] });
  });

  it('reads a workbook’s floats and dates, and finds the stock among its sheets', async () => {
    const bought = { value: new Date('2026-03-04'), type: Date, format: 'dd/mm/yyyy' };
    const workbook = await writeXlsxFile([
      { sheet: 'Read me', data: [['Kept since 2019']] },
      {
        sheet: 'Wish list',
        data: [
          ['Title', 'Price'],
          ['Barrister bookcase', 400],
        ],
      },
      {
        sheet: 'Stock',
        data: [
          ['My stock'],
          [],
          ['Title', 'Price', 'Bought', 'SKU'],
          ['Lamp', 69.98999999999999, bought, 123456789012],
          ['Rug', 1.25],
        ],
      },
    ]).toBuffer();
    expect(await importItems(workbook)).toMatchObject({
      items: [{ priceCents: 6999, acquiredOn: '2026-03-04', sku: '123456789012' }, { priceCents: 125 }],
      sample: [{ row: 4 }, { row: 5 }],
      altered: [],
    });
    expect((await importItems(workbook, { answers: { sheet: 'Wish list' } })).totals.itemPriceCents).toBe(
      40000,
    );
  });

  it('lists each row that it cannot take, and never reads a bad amount as 0', async () => {
    const file = lines(
      'Title,Price,Qty',
      'Vase,ask me,1',
      'Desk,$1,200.00,1',
      'Tin,-5,1',
      'Jar,4.00,1.5',
      'Urn,9.00,0',
      ',3.00,1',
      'Total Recall poster,15.00,1',
      'Keys',
    );
    const { items, leftOutRows, leftOut, altered } = await importItems(file);
    expect(items.map(({ title, priceCents }) => [title, priceCents])).toEqual([
      ['Total Recall poster', 1500],
      ['Keys', 0],
    ]);
    expect(leftOutRows).toEqual([2, 3, 4, 5, 6, 7]);
    expect(leftOut[0]?.reason).toContain('Price “ask me”');
    expect(altered).toMatchObject([{ row: 9, reason: expect.stringContaining('Needs price') }]);
  });

  it('shortens a long title and keeps all of it in the description', async () => {
    const title = `${'x'.repeat(119)}🪑 and more`;
    const { items, altered } = await importItems(lines('Title,Price,Notes', `${title},5,Wobbly`));
    expect(items).toMatchObject([{ title: 'x'.repeat(119), description: `${title}\n\nWobbly` }]);
    expect(altered).toHaveLength(1);
  });

  it('asks about 1.250, and about columns that it does not know', async () => {
    const dotted = lines('Title,Price', 'Hutch,1.250');
    expect((await importItems(dotted)).open).toEqual(['decimalMark']);
    expect((await importItems(dotted, { answers: { decimalMark: ',' } })).totals.itemPriceCents).toBe(125000);
    expect((await importItems(lines('Title,Price', 'Hutch,"1,250"'))).totals.itemPriceCents).toBe(125000);

    const bare = lines('Hutch,250', 'Stool,12');
    expect((await importItems(bare)).open).toEqual(['titleColumn', 'priceColumn']);
    expect(await importItems(bare, { mapping: { 0: 'title', 1: 'price' } })).toMatchObject({
      open: [],
      totals: { items: 2, itemPriceCents: 26200 },
    });
    const remapped = await importItems(lines('Title,Price,Fair', 'Hutch,250,199'), {
      mapping: { Fair: 'price' },
    });
    expect(remapped.totals.itemPriceCents).toBe(19900);
  });

  it.each([
    ['Windows-1252', Buffer.from('Title,Price\nCafé,5', 'latin1'), 'CSV UTF-8'],
    ['UTF-16', Buffer.from('\ufeffTitle\tPrice\nCup\t5', 'utf16le'), 'CSV UTF-8'],
    ['an open quotation mark', 'Title,Price\n"Big lamp,5\nCup,2', 'Row 2'],
    ['a letter', 'Dear Sam,\nThe price, I think, is fair.\nYours', 'No table'],
    ['JSON', '[{"title":"Cup","price":5}]', 'table'],
    ['nothing', '', 'No table'],
    ['only headers', 'Title,Price\n', 'no rows'],
  ])('refuses %s, naming the cause', async (_, file, message) => {
    await expect(importItems(file)).rejects.toThrow(message);
  });
});

describe('exports of other tools', () => {
  it('reads a web shop’s products, variants and pictures', async () => {
    const { items, leftOutRows } = await importItems(
      lines(
        'Handle,Title,Body (HTML),Vendor,Type,Tags,Option1 Name,Option1 Value,Variant SKU,Variant Grams,Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src,SEO Title,Cost per item,Status',
        'quilt,Star quilt,<p>Hand &amp; machine</p><p>1930s</p>,Me,Textiles,"cotton, red",Size,Twin,\'0041,900,2,80.00,95.00,a.jpg,Buy it,20.00,draft',
        'quilt,,,,,,,Queen,0042,1200,1,120.00,,,,30.00,',
        'quilt,,,,,,,,,,,,,b.jpg,,,',
      ),
    );
    const shared = { title: 'Star quilt', description: 'Hand & machine\n1930s', status: 'offBooth' };
    expect(items).toMatchObject([
      {
        ...shared,
        sku: '0041',
        quantity: 2,
        originalPriceCents: 9500,
        tags: ['Textiles', 'cotton', 'red', 'Twin'],
      },
      { ...shared, priceCents: 12000, costCents: 3000 },
    ]);
    expect(leftOutRows).toEqual([4]);
  });

  it('reads a till’s catalogue and an auction site’s listings', async () => {
    const till = lines(
      'Reference Handle,Token,Item Name,Variation Name,SKU,Description,Categories,Item Type,Price,Online Sale Price,Default Unit Cost,Current Quantity Main St,New Quantity Main St,Current Quantity Barn',
      '#crock,K3J,Crock,Regular,C1,Two gallon,Stoneware,Physical good,45.00,40.00,12.00,2,,1',
    );
    expect((await importItems(till)).items).toMatchObject([
      {
        title: 'Crock',
        priceCents: 4500,
        costCents: 1200,
        quantity: 3,
        tags: ['Stoneware'],
        description: 'Two gallon',
      },
    ]);
    const listings = lines(
      'Item number,Title,Custom label (SKU),Available quantity,Format,Currency,Start price,Current price,Sold quantity,Start date',
      '2.34567E+11,Fishing reel,R-8,2,FIXED_PRICE,USD,30.0,27.5,3,Feb-03-26 09:15:00 PST',
    );
    expect(await importItems(listings)).toMatchObject({
      items: [{ sku: 'R-8', priceCents: 2750, quantity: 2, acquiredOn: '2026-02-03' }],
      sales: [],
    });
  });
});

describe('stock and sold rows in one sheet', () => {
  it.each([
    ['a status', 'Item,Price,Status,Date sold,Sold for', 'Clock,40,SOLD,3/20/26,35', 'Bell,9,Listed,,0'],
    ['a day under Sold', 'Item,Price,Sold,Sale price', 'Clock,40,20 March 2026,35', 'Bell,9,,'],
    ['a price under Sold', 'Item,Price,Sold,Sold on', 'Clock,40,$35,2026-03-20', 'Bell,9,,'],
    [
      'a tick under Sold',
      'Item,Price,Sold?,Sold date,Selling price',
      'Clock,40,x,2026-03-20,35',
      'Bell,9,no,,',
    ],
  ])('marked by %s', async (_, ...rows) => {
    expect(await importItems(lines(...rows))).toMatchObject({
      items: [{ status: 'sold', priceCents: 4000 }, { status: 'available' }],
      sales: [{ soldOn: '2026-03-20', priceCents: 3500 }],
    });
  });

  it('asks when undated sales were made, and takes back an item whose sale is refused', async () => {
    const file = lines('Item,Price,Status,Fee', 'Clock,40,Sold,4', 'Bell,1,Sold,2');
    expect((await importItems(file)).open).toEqual(['undated']);
    expect(await importItems(file, { answers: { undated: '2026-01-31' } })).toMatchObject({
      items: [{ title: 'Clock' }],
      sales: [{ soldOn: '2026-01-31', feeCents: 400 }],
      leftOutRows: [3],
    });
  });

  it('adds only what is new when the sheet comes back', async () => {
    const books = new MemoryBooks();
    const header = 'Title,Price,SKU,Date sold';
    const first = ['Postcard,2,,', 'Postcard,3,,', 'Jug,8,J1,', 'Other jug,9,J1,', 'Clock,40,,2026-03-20'];
    expect((await books.import('items', lines(header, ...first))).totals).toMatchObject({
      items: 5,
      sales: 1,
    });
    const before = books.rows;
    expect((await books.import('items', lines(header, ...first))).repeats).toHaveLength(5);
    expect(books.rows).toEqual(before);

    const later = await books.import(
      'items',
      lines(header, 'Postcard,5,,', ...first.with(2, 'Jug,8,J1,2026-04-02')),
    );
    expect(later).toMatchObject({ items: [{ priceCents: 500 }], totals: { sales: 1, salesFromStock: 1 } });
  });
});
