import { describe, expect, it } from 'vitest';
import { importSales, lines, MemoryBooks } from './testing/memoryBooks';

const figures = ({ sales }: Awaited<ReturnType<typeof importSales>>) =>
  sales.map(({ soldOn, priceCents, feeCents }) => `${soldOn} ${priceCents} ${feeCents}`);

describe('dates', () => {
  it.each([
    '2026-03-14',
    '2026/3/14',
    '2026-03-14T23:30:00-07:00',
    '2026-03-14 23:30:00 -0700',
    '20260314',
    '46095',
    '3/14/26',
    '03-14-2026 9:05 PM',
    '14/03/2026',
    '14.3.26',
    'Mar 14, 2026',
    'Mar-14-26',
    '14-Mar-2026',
    'Saturday, March 14th, 2026',
    '14th of March 2026',
    'Sat 14 Mar. 2026 at 2pm',
  ])('reads %s', async (date) => {
    expect(figures(await importSales(lines('Date,Item,Amount', `"${date}",Cup,2`)))).toEqual([
      '2026-03-14 200 0',
    ]);
  });

  it('asks once whether the day or the month comes first, unless another row shows it', async () => {
    const file = lines('Date,Item,Amount', '03/04/2026,Cup,2', '05/06/2026,Jug,3');
    expect((await importSales(file)).open).toEqual(['dateOrder']);
    expect(figures(await importSales(file, { answers: { dateOrder: 'dayFirst' } }))).toEqual([
      '2026-04-03 200 0',
      '2026-06-05 300 0',
    ]);
    const shown = await importSales(lines(file, '13/04/2026,Mug,1'));
    expect([shown.open, shown.sales[0]?.soldOn]).toEqual([[], '2026-04-03']);
  });

  it('asks for a missing year or day, and lists days that cannot be', async () => {
    expect((await importSales(lines('Date,Item,Amount', '14-Mar,Cup,2'))).open).toEqual(['year']);
    expect((await importSales(lines('Date,Item,Amount', '26/03/07,Cup,2', '26/03/14,Jug,2'))).open).toEqual([
      'dateOrder',
    ]);
    const file = lines('Date,Item,Amount', '3/14/26,Cup,2', ',Jug,3', '2/30/26,Mug,1', '3/14/27,Urn,1');
    expect((await importSales(file)).open).toEqual(['undated']);
    const answered = await importSales(file, { answers: { undated: 'above' } });
    expect([figures(answered), answered.leftOutRows]).toEqual([
      ['2026-03-14 200 0', '2026-03-14 300 0'],
      [4, 5],
    ]);
  });
});

describe('what a line came to', () => {
  const day = '2026-03-14';
  it.each([
    ['a unit price beside its line total', 'Qty,Price,Total', '3,6.00,18.00', 1800, 0],
    ['a total with tax in it', 'Qty,Price,Tax,Total', '3,6.00,1.44,19.44', 1800, 0],
    ['a total after commission', 'Qty,Price,Commission,Total', '3,6.00,1.80,16.20', 1800, 180],
    ['a price that the net shows is for all', 'Qty,Price,Commission,Net', '2,18.00,1.80,16.20', 1800, 180],
    [
      'a till’s fee beside its rates',
      'Amount,Fees,Fee Percentage Rate,Fee Fixed Rate',
      '18.00,-0.62,2.6,0.15',
      1800,
      62,
    ],
    ['an amount before tax', 'Amount,Sales tax', '18.00,1.44', 1800, 0],
    ['less than the tag', 'Tag price,Sold price', '25.00,18.00', 1800, 0],
    ['only the vendor’s share', 'Sale price,Net', '18.00,15.30', 1800, 270],
    ['a rate and a card fee', 'Amount,Commission %,CC fee', '18.00,10,(0.54)', 1800, 234],
    ['a rate beside its amount', 'Amount,Commission %,Commission', '18.00,10%,1.80', 1800, 180],
    [
      'fees beside their total',
      'Amount,Listing fee,Selling fee,Total fees,Shipping fee',
      '18.00,-0.20,-1.80,-2.00,5.00',
      1800,
      200,
    ],
    ['a percentage off', 'Price,Discount', '20.00,10%', 1800, 0],
    ['gross and net of a mall', 'Gross sales,Commission (10%),Net sales', '18.00,1.80,16.20', 1800, 180],
    [
      'gross and net of a till',
      'Qty,Gross Sales,Discounts,Net Sales,Tax,Event Type',
      '2.0,$20.00,-$2.00,$18.00,$1.44,Payment',
      1800,
      0,
    ],
    [
      'a craft marketplace’s line',
      'Quantity,Price,Discount Amount,Shipping Discount,Order Shipping,Order Sales Tax,Item Total',
      '2,10.00,2.00,0,5.00,0,20',
      1800,
      0,
    ],
    [
      'an auction site’s order',
      'Quantity,Sold For,Shipping And Handling,eBay Collected Tax,Total Price',
      '2,$9.00,$5.00,$1.61,$24.61',
      1800,
      0,
    ],
  ])('%s', async (_, header, row, priceCents, feeCents) => {
    const result = await importSales(lines(`Date,Item,${header}`, `${day},Cup,${row}`));
    expect([result.open, figures(result)]).toEqual([[], [`${day} ${priceCents} ${feeCents}`]]);
  });

  it.each([
    ['pricePer', 'Qty,Sold price', '3,6.00', 'each', 1800],
    ['extras', 'Total,Tax', '19.44,1.44', 'subtract', 1800],
    ['discount', 'Amount,Discount', '20.00,2.00', 'subtract', 1800],
  ])('asks about %s when the file cannot tell', async (id, header, row, answer, cents) => {
    const file = lines(`Date,Item,${header}`, `${day},Cup,${row}`);
    expect((await importSales(file)).open).toEqual([id]);
    expect((await importSales(file, { answers: { [id]: answer } })).totals.salePriceCents).toBe(cents);
  });

  it('takes a web shop’s lines, not its orders’ totals', async () => {
    const result = await importSales(
      lines(
        'Name,Financial Status,Paid at,Subtotal,Shipping,Taxes,Total,Discount Amount,Created at,Lineitem quantity,Lineitem name,Lineitem price,Lineitem sku',
        `#1001,paid,${day} 10:00:00 -0500,32.00,5.00,0.00,37.00,0.00,${day} 10:00:00 -0500,2,Cup,6.00,`,
        `#1001,,,,,,,,${day} 10:00:00 -0500,1,Jug,20.00,`,
        `#1002,refunded,,9.00,0,0,9.00,0,${day} 11:00:00 -0500,1,Mug,4.00,`,
        `#1002,,,,,,,,${day} 11:00:00 -0500,1,Urn,5.00,`,
      ),
    );
    expect([figures(result), result.leftOutRows]).toEqual([
      [`${day} 1200 0`, `${day} 2000 0`],
      [4, 5],
    ]);
  });

  it('lists refunds, charges and totals, and counts none of them', async () => {
    const rows = [
      'Order,Cup,5.00,-0.50',
      'Refund,Cup,5.00,0.50',
      'Shipping label,Cup,4.10,--',
      'Payout,--,--,--',
      ',Jug,(8.00),',
      ',March rent,150.00,',
      ',Pin,0.10,0.30',
    ];
    const result = await importSales(
      lines(
        'Date,Type,Item title,Item subtotal,Final Value Fee - fixed',
        ...rows.map((row) => `${day},${row}`),
        'Total,,,5.00,',
      ),
    );
    expect([figures(result), result.leftOutRows]).toEqual([[`${day} 500 50`], [3, 4, 5, 6, 7, 8, 9]]);
  });

  it('takes only the sales from a statement of several sections', async () => {
    const summary = ['Gross sales,Commission,Tax,Net due', '5.00,0.50,0.40,4.50', ''];
    const sold = ['Date,Item,Amount', `${day},Cup,5.00`, ',Total,5.00', ',Due to you,4.50'];
    const returns = ['', 'Returns', 'Date,Item,Amount', `${day},Jug,8.00`];
    const charges = ['', 'Booth 9', 'Date,Description,Charge', `${day},Advertising,10.00`];
    const result = await importSales(lines(...summary, ...sold, ...returns, ...charges));
    expect([result.open, figures(result)]).toEqual([[], [`${day} 500 0`]]);
  });

  it('does not take a statement for stock without asking', async () => {
    const file = lines('Date,Description,Amount,Commission', `${day},Cup,5.00,0.50`);
    expect((await new MemoryBooks().import('items', file)).open).toEqual(['isStock']);
  });

  it('asks what was charged when the file gives no fee and the booth has a commission', async () => {
    const file = lines('Date,Item,Amount', `${day},Cup,20`);
    const importWith = (commissionPct: number, answers = {}) =>
      new MemoryBooks({ commissionPct }).import('sales', file, { answers });
    expect((await importWith(10)).open).toEqual(['boothFee']);
    expect((await importWith(10, { boothFee: 'usual' })).totals.feeCents).toBe(200);
    expect(await importWith(10, { boothFee: 'none' })).toMatchObject({ open: [], totals: { feeCents: 0 } });
    expect((await importWith(0)).questions).toEqual([]);
  });
});

describe('a statement against the books', () => {
  const statement = (...rows: string[]) => lines('Date,Item #,Description,Qty,Amount', ...rows);

  it('matches by SKU, then by a title that fits one item, this booth first', async () => {
    const books = new MemoryBooks();
    const other = books.run('booth.create', { name: 'Barn' });
    const add = (title: string, fields = {}) =>
      books.run('item.create', { title, priceCents: 500, ...fields });
    const [chair, , lamp, , crock] = [
      add('Chair', { sku: '007' }),
      add('Bench', { sku: '007', boothId: other }),
      add('Étagère lamp'),
      add('Étagère lamp', { boothId: other }),
      add('Crock', { boothId: other }),
    ];
    add('Mug');
    add('Mug');
    const rows = ['7,MISC,1', ',etagere  LAMP,1', ',Crock,1', ',Mug,1', '007,Chair,1'];
    const { sales, altered } = await books.import(
      'sales',
      statement(...rows.map((row) => `3/14/26,${row},5`)),
    );
    expect(sales.map(({ itemId, freeTitle }) => itemId ?? freeTitle)).toEqual([
      chair,
      lamp,
      crock,
      'Mug',
      'Chair',
    ]);
    expect(altered).toMatchObject([{ row: 6 }]);
  });

  it('counts look-alike lines once each, however often the file comes', async () => {
    const books = new MemoryBooks();
    const postcard = '3/14/26,,Postcard,1,2.00';
    expect((await books.import('sales', statement(postcard, postcard))).totals).toMatchObject({
      sales: 2,
      salePriceCents: 400,
    });
    expect(await books.import('sales', statement(postcard, postcard))).toMatchObject({
      sales: [],
      repeats: [{ row: 2 }, { row: 3 }],
    });
    expect((await books.import('sales', statement(postcard, postcard, postcard))).totals.sales).toBe(1);
    expect(
      (await books.import('sales', statement(postcard), { answers: { repeats: 'import' } })).totals.sales,
    ).toBe(1);
  });

  it('knows the sales entered on the form, and not their neighbours', async () => {
    const books = new MemoryBooks();
    const sell = (fields: object) =>
      books.run('sale.create', { priceCents: 500, soldAt: '2026-03-14T10:00:00Z', ...fields });
    const add = (title: string, sku: string) => books.run('item.create', { title, sku, priceCents: 500 });
    sell({ itemId: add('Chair', 'C1'), priceCents: 4000, soldAt: '2026-03-16T10:00:00Z' });
    sell({ itemId: add('Mug', 'M1') });
    add('Mug', 'M2');
    sell({ freeTitle: 'doily' });
    const rows = ['C1,CHAIR,1,38', 'M2,Mug,1,5', ',LACE DOILY,1,5', ',Thimble,1,5'];
    const { repeats } = await books.import('sales', statement(...rows.map((row) => `3/14/26,${row}`)));
    expect(repeats.map(({ row }) => row)).toEqual([2, 4]);
  });
});
