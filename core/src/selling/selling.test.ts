import { describe, expect, test } from 'vitest';
import { monthRange } from '../calendar';
import type { Kind, Rows } from '../records';
import type { CommandOf } from '../schemas/commands';
import { unitsLeft } from '../stock';
import { testBooks } from '../testing/testBooks';
import { cheerAfter } from './cheers';
import { itemsToSell } from './itemsToSell';
import { milestonesOf } from './milestones';
import { saleLines, searchSales, spanOf } from './saleLines';
import { refusalOfLine, standingAgainst, statementTotals } from './statement';

function shop() {
  const books = testBooks();
  const all = <K extends Kind>(kind: K): Rows[K][] => [...books.ledger.all(kind).values()];
  const itemsById = { get: books.item };
  let minute = 10;
  function sell(day: string, fields: object = {}) {
    const command = books.saleOf(null, { freeTitle: 'Postcard', soldAt: `${day}T12:00:00-07:00`, ...fields });
    return books.sale(books.run(command, { at: `2026-04-10T09:${minute++}:00-07:00` }));
  }
  const rows = () => ({ sales: all('sales'), expenses: all('expenses'), itemsById });
  return { ...books, all, itemsById, sell, rows };
}

describe('the Sales list', () => {
  test('runs newest first, with a return on its own day even when its sale is in another month', () => {
    const { sell, all } = shop();
    sell('2026-03-30', { freeTitle: 'Vase', returnedOn: '2026-04-02' });
    sell('2026-04-02', { freeTitle: 'Evening', soldAt: '2026-04-02T19:00:00-07:00' });
    sell('2026-04-02', { freeTitle: 'Entered first' });
    sell('2026-04-02', { freeTitle: 'Entered second' });
    sell('2026-04-05', { freeTitle: 'Quilt' });
    const read = (month: string) =>
      saleLines(all('sales'), monthRange(month)).map((line) =>
        line.kind === 'day' ? line.day : `${line.kind} ${line.sale.freeTitle}`,
      );

    expect(read('2026-04')).toEqual([
      '2026-04-05',
      'sale Quilt',
      '2026-04-02',
      'return Vase',
      'sale Evening',
      'sale Entered second',
      'sale Entered first',
    ]);
    expect(read('2026-03')).toEqual(['2026-03-30', 'sale Vase']);
    expect(spanOf(all('sales'))).toEqual({ from: '2026-03-30', to: '2026-04-05' });
  });

  test.each([
    ['etagere', [9900]],
    ['walnut 007', [9900]],
    ['levis', [1250]],
    ['12.50', [1250]],
    ['(', []],
    [' ', [9900, 1250]],
  ])('finds %j', (query, prices) => {
    const { sell, all, addItem, itemsById } = shop();
    sell('2026-04-01', {
      itemId: addItem({ title: 'Étagère', sku: '007', tags: ['walnut'] }),
      priceCents: 9900,
    });
    sell('2026-04-01', { freeTitle: 'Levi’s jacket', priceCents: 1250 });
    expect(searchSales(all('sales'), itemsById, query).map((sale) => sale.priceCents)).toEqual(prices);
  });
});

test('items to sell: the exact SKU, then this booth, then the newest, and none that are gone', () => {
  const { addItem, all, run, sell, boothId } = shop();
  const otherId = run({ type: 'booth.create', name: 'Annex' });
  addItem({ title: 'Tagged', sku: 'LAMP' });
  addItem({ title: 'Old lamp' });
  addItem({ title: 'New lamp' });
  addItem({ title: 'Moved lamp', boothId: otherId });
  sell('2026-04-01', { itemId: addItem({ title: 'Sold lamp' }) });
  const found = itemsToSell(all('items'), { boothId, booths: all('booths'), unitsFree: unitsLeft }, 'lamp');
  expect(found.map(({ title }) => title)).toEqual(['Tagged', 'New lamp', 'Old lamp', 'Moved lamp']);
});

describe('a statement', () => {
  test('matches its printed total before or after fees, and identical lines all count', () => {
    const totals = statementTotals(Array.from({ length: 3 }, () => ({ priceCents: 200, feeCents: 20 })));
    expect([600, 540, 650, 500].map((printed) => standingAgainst(printed, totals))).toEqual([
      { is: 'equal' },
      { is: 'equalAfterFees' },
      { is: 'short', byCents: 50 },
      { is: 'over', byCents: 100 },
    ]);
  });

  test('refuses a line whose units earlier lines have taken, and writes nothing', () => {
    const { addItem, saleOf, ledger, userId, item } = shop();
    const itemId = addItem({ quantity: 3 });
    const line = (quantity: number) => saleOf(itemId, { quantity }) as CommandOf<'sale.create'>;
    const context = { userId, at: '2026-04-10T09:00:00Z', latestDay: '2026-04-10', mode: 'typed' } as const;
    expect(refusalOfLine(ledger, [line(2)], line(1), context)).toBeNull();
    expect(refusalOfLine(ledger, [line(2)], line(2), context)).toMatchObject({ field: 'quantity' });
    expect(item(itemId).unitsSold).toBe(0);
  });
});

describe('milestones', () => {
  test('each goes to the sale that crossed the line, however late it is opened', () => {
    const { sell, rows, run, boothId } = shop();
    run({ type: 'expense.create', boothId, kind: 'rent', amountCents: 8000, spentOn: '2026-04-01' });
    const sales = [
      sell('2026-03-02', { priceCents: 2000 }),
      sell('2026-03-09', { priceCents: 3000 }),
      sell('2026-04-01', { priceCents: 5000 }),
      sell('2026-04-02', { priceCents: 1 }),
      sell('2026-04-03', { priceCents: 3500, feeCents: 502 }),
      sell('2026-04-04', { priceCents: 1 }),
      sell('2026-04-05', { priceCents: 9000 }),
    ];
    expect(sales.map((sale) => milestonesOf([sale], rows()))).toEqual([
      [{ kind: 'firstSale' }],
      [],
      [],
      [{ kind: 'bestMonth', month: '2026-04' }],
      [],
      [{ kind: 'rentCovered', month: '2026-04', boothId }],
      [],
    ]);
  });

  test('a first statement is a first sale and no record, and another booth does not pay this rent', () => {
    const { sell, rows, run } = shop();
    const boothId = run({ type: 'booth.create', name: 'Annex' });
    run({ type: 'expense.create', boothId, kind: 'rent', amountCents: 100, spentOn: '2026-04-01' });
    const statement = [sell('2026-03-31'), sell('2026-04-01', { priceCents: 9000 })];
    expect(milestonesOf(statement, rows())).toEqual([{ kind: 'firstSale' }]);
  });
});

test('a message never follows itself, and comes again only after all the others', () => {
  const seen = [cheerAfter(undefined)];
  while (seen.length < 25) seen.push(cheerAfter(seen.at(-1)));
  expect(new Set(seen.slice(0, 12)).size).toBe(12);
  expect(seen.filter((cheer, index) => cheer === seen[index - 1])).toEqual([]);
});
