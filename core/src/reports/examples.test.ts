import { expect, it } from 'vitest';
import { monthRange, yearRange } from '../calendar';
import { newRow } from '../records';
import { testBooks } from '../testing/testBooks';
import { bestSellers } from './bestSellers';
import { chargesIn, nextCharges } from './expenses';
import { mallSummaries } from './mallSummaries';
import { periodReport } from './periodReport';
import { rentCovered } from './rentCovered';
import { stockOnHand } from './stockOnHand';
import { yearCsv } from './yearCsv';
import { yearSummary } from './yearSummary';

const today = '2026-04-10';

function startBooks() {
  const books = testBooks();
  const { ledger, run, saleOf, boothId } = books;
  return {
    ...books,
    sell: (itemId: string | null, day: string, fields: object = {}) =>
      run(saleOf(itemId, { soldAt: `${day}T23:30:00-07:00`, ...fields })),
    addRent: (spentOn: string, amountCents: number) =>
      run({ type: 'expense.create', boothId, kind: 'rent', monthly: true, spentOn, amountCents }),
    rows: () => ({
      items: [...ledger.all('items').values()],
      sales: [...ledger.all('sales').values()],
      expenses: [...ledger.all('expenses').values()],
      rents: [],
      itemsById: ledger.all('items'),
    }),
  };
}

it('charges rent from 31 January once in February, on its last day, and once in March when it was raised', () => {
  const { addRent, run, rows } = startBooks();
  run({
    type: 'expense.changeAmount',
    id: addRent('2026-01-31', 10_000),
    fromMonth: '2026-03',
    amountCents: 12_000,
  });
  const { expenses } = rows();
  expect(chargesIn(expenses, { from: '2026-01-01', to: today })).toMatchObject([
    { day: '2026-03-31', amountCents: 12_000 },
    { day: '2026-02-28', amountCents: 10_000 },
    { day: '2026-01-31', amountCents: 10_000 },
  ]);
  expect(nextCharges(expenses, today)).toMatchObject([{ day: '2026-04-30', amountCents: 12_000 }]);
});

it('sells towards rent that is not yet due, without counting it as spent', () => {
  const { addRent, addItem, sell, rows } = startBooks();
  addRent('2026-03-28', 5000);
  sell(addItem({ costCents: 1000 }), '2026-04-01', { feeCents: 250 });
  sell(addItem({ costCents: 4000 }), '2026-03-31');
  expect(periodReport(rows(), monthRange('2026-04'), today)).toMatchObject({
    netCents: 1250,
    expensesCents: 0,
  });
  expect(rentCovered(rows(), '2026-04')).toEqual({ rentCents: 5000, coveredCents: 1250, toGoCents: 3750 });
  expect(rentCovered(rows(), '2026-03')).toEqual({ rentCents: 5000, coveredCents: 0, toGoCents: 6500 });
  expect(rentCovered(rows(), '2026-02')).toBeNull();
});

it('ranks tags whatever their case, and times sales from the latest restock', () => {
  const { addItem, run, newId, sell, rows } = startBooks();
  const jars = addItem({ costCents: 100, tags: ['Glass'], acquiredOn: '2025-01-01' });
  run({ type: 'item.restock', id: jars, restockId: newId(), units: 5, addedOn: '2026-03-01' });
  sell(jars, '2026-03-11', { quantity: 2 });
  sell(addItem({ costCents: 500, tags: ['glass', 'toys'], acquiredOn: '2026-01-01' }), '2026-02-10');
  sell(null, '2026-02-10', { freeTitle: 'Postcard' });
  expect(bestSellers(rows(), yearRange(2026))).toMatchObject({
    tags: [
      { tag: 'Glass', saleCount: 2, profitCents: 4300 },
      { tag: 'toys', saleCount: 1, profitCents: 2000 },
    ],
    costUnknownCount: 1,
    averageDaysToSell: 20,
  });
});

it('puts stock of exactly 30, 90 and 180 days in the younger band', () => {
  const { addItem, rows } = startBooks();
  for (const acquiredOn of [
    '2026-03-11',
    '2026-03-10',
    '2026-01-10',
    '2026-01-09',
    '2025-10-12',
    '2025-10-11',
  ]) {
    addItem({ acquiredOn });
  }
  const { all, byAge } = stockOnHand(rows().items, today);
  expect(byAge.map(({ units }) => units)).toEqual([1, 2, 2, 1]);
  expect(all).toMatchObject({ askingCents: 15_000, cost: { cents: 0, unknownUnits: 6 } });
});

it('writes the year as CSV, with a return in its own year and unknown costs counted', () => {
  const { addItem, addRent, run, sell, rows } = startBooks();
  addRent('2026-03-01', 3000);
  const lamp = addItem({ costCents: 1000, acquiredOn: '2025-06-01' });
  run({ type: 'sale.update', id: sell(lamp, '2025-12-30', { feeCents: 250 }), returnedOn: '2026-01-02' });
  sell(addItem({ costCents: 200, quantity: 4, acquiredOn: '2025-06-01' }), '2026-02-01', { feeCents: 100 });
  sell(null, '2026-02-02', { freeTitle: 'Frame', priceCents: 900, costCents: 300 });
  sell(addItem({ quantity: 3 }), '2026-02-03', { priceCents: 500 });
  run({ type: 'item.update', id: addItem({ costCents: 700 }), status: 'removed' });
  expect(
    yearCsv(yearSummary(rows(), 2026, today), 'USD')
      .trim()
      .split('\r\n'),
  ).toEqual([
    'Year,Section,Line,Amount (USD),Left out: cost unknown',
    '2026,Sales and net,Sales before returns,39.00,',
    '2026,Sales and net,Returns,25.00,',
    '2026,Sales and net,Fees,1.00,',
    '2026,Sales and net,Cost of goods,-5.00,1',
    '2026,Sales and net,Net,18.00,',
    '2026,Rent and expenses,Rent,60.00,',
    '2026,Rent and expenses,Supplies,0.00,',
    '2026,Rent and expenses,Travel,0.00,',
    '2026,Rent and expenses,Other,0.00,',
    '2026,Rent and expenses,After rent and expenses,-42.00,',
    '2026,Stock at cost,Opening stock,8.00,0',
    '2026,Stock at cost,Purchases,10.00,3',
    '2026,Stock at cost,Cost of goods,-5.00,1',
    '2026,Stock at cost,Removed,7.00,0',
    '2026,Stock at cost,Closing stock,16.00,2',
  ]);
});

it('counts a mall’s payout and rent in the month they are for, and its rent less credits in the year', () => {
  const { sell, rows, boothId, newId } = startBooks();
  sell(null, '2026-03-31', { freeTitle: 'Quilt', feeCents: 250 });
  const posted = { ...newRow(newId(), '2026-04-05T12:00:00Z'), boothId, periodMonth: '2026-03' };
  const payouts = [{ ...posted, amountCents: 2250, paidAt: '2026-04-05', note: null }];
  const rent = { ...posted, amountCents: 9000, creditsAppliedCents: 1500, status: 'due' as const };
  const rents = [
    { ...rent, dueDate: '2026-03-01' },
    { ...rent, periodMonth: '2026-05', dueDate: '2026-05-01' },
  ];
  const books = { ...rows(), payouts, rents };
  const ofRent = { rentCents: 9000, creditsAppliedCents: 1500 };
  expect(mallSummaries(books, [{ id: boothId }])).toEqual([
    { month: '2026-05', saleCount: 0, salesCents: 0, feeCents: 0, payoutCents: 0, ...ofRent },
    { month: '2026-03', saleCount: 1, salesCents: 2500, feeCents: 250, payoutCents: 2250, ...ofRent },
  ]);
  expect(mallSummaries(books, [{ id: newId() }])).toEqual([]);
  expect(yearSummary(books, 2026, today)).toMatchObject({ mallRentCents: 7500, afterExpensesCents: -5250 });
});
