import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { photoUrlOf, photoUrlsOf } from '../photos';
import { unitsLeft } from '../stock';
import { idNumber, testBooks } from '../testing/testBooks';

describe('status', () => {
  const steps = fc.array(
    fc.record({
      action: fc.constantFrom('available', 'offBooth', 'removed', 'sell', 'unsell', 'return', 'restock'),
      units: fc.integer({ min: 1, max: 3 }),
    }),
    { maxLength: 30, size: 'max' },
  );

  it('follows the rules through any run of changes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 4 }), steps, (quantity, run) => {
        const books = testBooks();
        const id = books.addItem({ quantity });
        const model = {
          status: 'available',
          left: quantity,
          lastRemoved: 0,
          sales: [] as [string, number][],
        };
        const gain = (units: number) => {
          if (model.left === 0) model.status = 'available';
          model.left += units;
        };

        for (const { action, units } of run) {
          if (action === 'sell') {
            const sale = books.saleOf(id, { quantity: units });
            const fits = units <= model.left;
            expect(books.attempt(sale)?.code).toBe(fits ? undefined : 'already_sold');
            if (fits) model.sales.push([sale.id, units]);
            if (fits && (model.left -= units) === 0) model.status = 'sold';
          } else if (action === 'restock') {
            books.run({ type: 'item.restock', id, restockId: books.newId(), units });
            gain(units);
          } else if (action === 'unsell' || action === 'return') {
            const [saleId, sold] = model.sales.pop() ?? [];
            if (!saleId) continue;
            const type = action === 'unsell' ? 'sale.delete' : 'sale.update';
            books.run({ type, id: saleId, returnedOn: '2026-04-02' });
            gain(sold!);
          } else {
            const allowed = model.status !== 'sold' && !(model.status === 'removed' && action === 'offBooth');
            expect(books.attempt({ type: 'item.update', id, status: action })?.field).toBe(
              allowed ? undefined : 'status',
            );
            if (allowed && action !== model.status) {
              if (action === 'removed') [model.lastRemoved, model.left] = [model.left, 0];
              if (model.status === 'removed') model.left = model.lastRemoved;
              model.status = action;
            }
          }
          const item = books.item(id);
          expect([item.status, unitsLeft(item), item.removedAt !== null]).toEqual([
            model.status,
            model.left,
            model.status === 'removed',
          ]);
        }
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  it('is never set to Sold by hand', () => {
    const books = testBooks();
    expect(books.attempt({ type: 'item.update', id: books.addItem(), status: 'sold' })?.message).toMatch(
      /Only a sale/,
    );
  });
});

describe('quantity', () => {
  it('cannot drop below what has sold', () => {
    const books = testBooks();
    const id = books.addItem({ quantity: 6 });
    books.run(books.saleOf(id, { quantity: 4 }));
    expect(books.attempt({ type: 'item.update', id, quantity: 3 })).toMatchObject({
      field: 'quantity',
      message: expect.stringContaining('at least 4'),
    });
    books.run({ type: 'item.update', id, quantity: 4 });
    expect(books.item(id).status).toBe('sold');
  });

  it('counts each restock once, however often it arrives', () => {
    const books = testBooks();
    const id = books.addItem();
    for (const n of [100, 100, 101])
      books.run({ type: 'item.restock', id, restockId: idNumber(n), units: 2 });
    expect(unitsLeft(books.item(id))).toBe(5);
  });
});

describe('SKUs', () => {
  it('generates six characters with no look-alikes, and keeps a typed one as text', () => {
    const books = testBooks();
    expect(books.item(books.addItem()).sku).toMatch(/^[2-9A-HJKMNP-TV-Z]{6}$/);
    expect(books.item(books.addItem({ sku: ' 007 ' })).sku).toBe('007');
  });

  it('refuses a typed duplicate, or a move that would make one, by name', () => {
    const books = testBooks();
    books.addItem({ title: 'Oak chair', sku: 'A-1' });
    const otherBooth = books.run({ type: 'booth.create', name: 'Annex' });
    const id = books.addItem({ boothId: otherBooth, sku: 'a-1' });
    expect(() => books.addItem({ sku: 'a-1' })).toThrow('“Oak chair” already has SKU A-1.');
    expect(books.attempt({ type: 'item.update', id, boothId: books.boothId })?.code).toBe('duplicate_sku');
  });

  it('keeps the item when the clash is found at sync', () => {
    const books = testBooks();
    books.addItem({ sku: 'A-1' });
    const item = books.item(books.addItem({ sku: 'a-1', taggedPriceCents: 2500 }, { mode: 'sync' }));
    expect(item).toMatchObject({
      sku: expect.stringMatching(/^\w{6}$/),
      replacedSku: 'a-1',
      taggedPriceCents: null,
    });
  });
});

it('holds six photos, one of them the cover', () => {
  const books = testBooks();
  const id = books.addItem();
  const urls = [1, 2, 3, 4, 5, 6, 7].map((n) => photoUrlOf(idNumber(n)));
  const refusals = urls.map((photoUrl) => books.attempt({ type: 'item.addPhoto', id, photoUrl })?.code);
  expect(refusals).toEqual([...Array(6).fill(undefined), 'over_limit']);

  books.run({ type: 'item.update', id, photoUrl: urls[2] });
  books.run({ type: 'item.removePhoto', id, photoUrl: urls[0] });
  expect(photoUrlsOf(books.item(id))).toEqual([urls[2], urls[1], urls[3], urls[4], urls[5]]);
});

it('takes no new items in an archived booth, and no fifty-first booth', () => {
  const books = testBooks();
  books.run({ type: 'booth.update', id: books.boothId, archived: true });
  expect(() => books.addItem()).toThrow(/archived/);
  for (let n = 2; n <= 50; n++) books.run({ type: 'booth.create', name: `Booth ${n}` });
  expect(() => books.run({ type: 'booth.create', name: 'One more' })).toThrow(/up to 50 booths/);
});
