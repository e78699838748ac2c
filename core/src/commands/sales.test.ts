import { expect, it } from 'vitest';
import { testBooks } from '../testing/testBooks';

it('keeps a late-night sale on its own day through edits made elsewhere', () => {
  const books = testBooks();
  const id = books.run(books.saleOf(books.addItem(), { soldAt: '2026-03-31T23:30:00-07:00' }));
  for (const priceCents of [2600, 2700, 2800]) {
    books.run({ type: 'sale.update', id, priceCents }, { at: '2026-04-05T08:00:00+10:00' });
  }
  expect(books.sale(id)).toMatchObject({ soldOn: '2026-03-31', priceCents: 2800 });
});

it('takes the fee from the booth when none is given, and a later rate changes no past sale', () => {
  const books = testBooks();
  books.run({ type: 'booth.update', id: books.boothId, commissionPct: 10, cardFeePct: 3 });
  const id = books.run(books.saleOf(books.addItem(), { priceCents: 1995, paidByCard: true }));
  books.run({ type: 'booth.update', id: books.boothId, commissionPct: 20 });
  expect(books.sale(id).feeCents).toBe(260);
});

it.each([
  [{ feeCents: 2501 }, 'feeCents'],
  [{ priceCents: -1 }, 'priceCents'],
  [{ priceCents: 10.5 }, 'priceCents'],
  [{ soldAt: '2026-04-11T00:00:00-07:00' }, 'soldAt'],
  [{ soldAt: '2026-02-30T12:00:00Z' }, 'soldAt'],
  [{ quantity: 3 }, 'quantity'],
  [{ itemId: null }, 'freeTitle'],
  [{ returnedOn: '2026-03-31' }, 'returnedOn'],
])('refuses %j at its field', (fields, field) => {
  const books = testBooks();
  expect(books.attempt(books.saleOf(books.addItem({ quantity: 2 }), fields))?.field).toBe(field);
  expect(books.ledger.count('sales')).toBe(0);
});

it('moves the stock when a sale is linked to another item', () => {
  const books = testBooks();
  const [lamp, chair] = [books.addItem(), books.addItem()];
  const id = books.run(books.saleOf(null, { freeTitle: 'Lamp' }));
  books.run({ type: 'sale.update', id, itemId: lamp });
  expect(books.item(lamp).status).toBe('sold');
  books.run({ type: 'sale.update', id, itemId: chair });
  expect([books.item(lamp).status, books.item(chair).status]).toEqual(['available', 'sold']);
});

it('cannot take a return back once the item has sold again', () => {
  const books = testBooks();
  const itemId = books.addItem();
  const id = books.run(books.saleOf(itemId));
  books.run({ type: 'sale.update', id, returnedOn: '2026-04-02', feeRefunded: true });
  books.run(books.saleOf(itemId));
  expect(books.attempt({ type: 'sale.update', id, returnedOn: null })?.code).toBe('already_sold');
});

it('records a late sale in the booth that the item has since left', () => {
  const books = testBooks();
  const itemId = books.addItem();
  books.run({ type: 'item.update', id: itemId, boothId: books.run({ type: 'booth.create', name: 'Annex' }) });
  expect(books.sale(books.run(books.saleOf(itemId))).boothId).toBe(books.boothId);
  expect(books.item(itemId).status).toBe('sold');
});
