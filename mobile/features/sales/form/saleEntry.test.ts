import { testBooks } from '@booth/core/testing/testBooks';
import { afterEach, expect, test, vi } from 'vitest';
import { FieldReader } from '@/lib/forms/fieldReader';
import { editSale } from './saleCommands';
import { blankEntry, entryOf, noRates, readEntry, type Rates, type SaleEntry } from './saleEntry';

const rates = { commissionPct: 10, cardFeePct: 3 };

function read(typed: Partial<SaleEntry>, boothRates: Rates = noRates) {
  const reader = new FieldReader();
  const figures = readEntry(reader, { ...blankEntry('2026-04-01'), ...typed }, undefined, boothRates);
  return { ...figures, errors: reader.errors };
}

afterEach(() => vi.unstubAllEnvs());

test('Typed money: every spelling of a price reads as the same cents', () => {
  const typed = ['25', '25.', '.5', '$12.5', '4,5', '12,50', '19.99', '1,200', '1,200.50'];
  expect(typed.map((price) => read({ price }).priceCents)).toEqual([
    2500, 2500, 50, 1250, 450, 1250, 1999, 120000, 120050,
  ]);
});

test.each(['-5', '12.345', '1.2.3', 'abc'])(
  'Bad money: %s gets a message at each field that holds it',
  (bad) => {
    expect(Object.keys(read({ price: bad, fee: bad, cost: bad }).errors)).toEqual([
      'priceCents',
      'feeCents',
      'costCents',
    ]);
  },
);

test('the fee follows the booth’s rates until it is overtyped, and a blank cost is unknown', () => {
  expect(read({ price: '19.95' }, rates)).toMatchObject({ feeCents: 200, costCents: null });
  expect(read({ price: '19.95', paidByCard: true }, rates).feeCents).toBe(260);
  expect(read({ price: '19.95', fee: '1' }, rates).feeCents).toBe(100);
  expect(read({ price: '19.95', fee: '' }, rates).feeCents).toBe(0);
});

test('Day drift: a late sale in Los Angeles keeps its day through three edits in Sydney', () => {
  const books = testBooks();
  const soldAt = '2026-03-31T23:30:00-07:00';
  const id = books.run(books.saleOf(null, { freeTitle: 'Quilt', feeCents: 125, soldAt }));
  vi.stubEnv('TZ', 'Australia/Sydney');
  function edit(typed: Partial<SaleEntry>) {
    const sale = books.sale(id);
    const { errors, ...figures } = read({ ...entryOf(sale, rates), ...typed }, rates);
    const command = editSale(sale, { ...figures, boothId: sale.boothId }, new Date('2026-04-10T00:00:00Z'));
    books.run(command);
    return command;
  }

  expect(edit({ price: '30' })).toEqual({ type: 'sale.update', id, priceCents: 3000 });
  edit({ freeTitle: 'Wedding quilt' });
  edit({ cost: '4' });
  expect(books.sale(id)).toMatchObject({ soldAt, soldOn: '2026-03-31', feeCents: 125 });

  edit({ sold: '2026-03-30' });
  expect(books.sale(id).soldOn).toBe('2026-03-30');
});
