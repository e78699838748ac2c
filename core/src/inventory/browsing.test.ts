import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { itemStatuses, type Item } from '../records';
import { testBooks } from '../testing/testBooks';
import { itemsOfBooths, noRefinements, refineItems, shelfOf, type Refinements } from './filter';
import { filterFollower, shelfFollower, sortFollower } from './followers';
import { sortItems, sortOrders } from './sort';
import { suggestTags, tagsInUse, tagsOf } from './tags';

const today = '2026-04-10';
const titles = (items: readonly Item[]) => items.map(({ title }) => title);

function stockedBooth() {
  const books = testBooks();
  const ids = [
    { title: 'Étagère', priceCents: 9000, costCents: 0, taggedPriceCents: 9000, acquiredOn: '2026-01-09' },
    { title: 'bowl', priceCents: 1200, quantity: 4, tags: ['Pyrex', 'kitchen'], acquiredOn: '2026-01-10' },
    { title: 'Frame', priceCents: 0, status: 'offBooth', tags: ['pyrex'] },
    { title: 'Clock', priceCents: 4000, costCents: 500, acquiredOn: '2025-01-01' },
    { title: 'Doll', priceCents: 700, costCents: 100, tags: ['Toy kitchen'] },
  ].map((fields, minute) => books.addItem(fields, { at: `2026-04-10T09:0${minute}:00-07:00` }));
  books.run(books.saleOf(ids[1]!));
  books.run(books.saleOf(ids[3]!));
  books.run({ type: 'item.update', id: ids[4], status: 'removed' });
  return { books, items: ids.map(books.item) };
}

describe('the list of items', () => {
  const { books, items } = stockedBooth();
  const refined = (refinements: Partial<Refinements>) =>
    titles(refineItems(items, { ...noRefinements, ...refinements }, today));

  it('counts every status, and values only the units that are left', () => {
    const shelf = shelfOf(items, 'all');
    expect(titles(shelf.items)).toEqual(['Étagère', 'bowl', 'Frame', 'Clock']);
    expect(shelf.askingCents).toBe(9000 + 3 * 1200);
    expect(shelf.counts).toEqual({ all: 4, available: 2, offBooth: 1, sold: 1, removed: 1 });
    expect(shelfOf(items, 'removed')).toMatchObject({ items: [{ title: 'Doll' }], askingCents: 0 });
  });

  it('hides what was removed from a mall booth, and other booths’ items', () => {
    const booth = books.ledger.row('booths', books.boothId)!;
    expect(itemsOfBooths(items, [booth])).toHaveLength(5);
    expect(titles(itemsOfBooths(items, [{ ...booth, mallId: books.newId() }]))).not.toContain('Doll');
    expect(itemsOfBooths(items, [{ ...booth, id: books.newId() }])).toEqual([]);
  });

  it('filters by what is still to do, taking a cost of zero as known', () => {
    expect(refined({ flags: ['needsPrice'] })).toEqual(['Frame']);
    expect(refined({ flags: ['needsTag'] })).toEqual(['bowl', 'Frame']);
    expect(refined({ flags: ['costUnknown'] })).toEqual(['bowl', 'Frame']);
  });

  it('filters by tag in any case, and by a price range that includes its ends', () => {
    expect(refined({ tag: 'PYREX' })).toEqual(['bowl', 'Frame']);
    expect(refined({ minCents: 1200, maxCents: 4000 })).toEqual(['bowl', 'Clock']);
  });

  it('takes 91 days as over 90, and gives a sold item no age', () => {
    expect(refined({ age: 'over90' })).toEqual(['Étagère']);
    expect(refined({ age: 'upTo30' })).toEqual(['Frame']);
  });

  it.each([
    ['newest', 'Doll Clock Frame bowl Étagère'],
    ['oldest', 'Clock Étagère bowl Frame Doll'],
    ['cheapest', 'Frame Doll bowl Clock Étagère'],
    ['dearest', 'Étagère Clock bowl Doll Frame'],
    ['title', 'bowl Clock Doll Étagère Frame'],
  ] as const)('sorts by %s', (order, expected) => {
    expect(titles(sortItems(items, order)).join(' ')).toBe(expected);
  });

  it.each(sortOrders)('shows the same by %s after any saves as it would if opened afresh', (order) => {
    const booths = [books.ledger.row('booths', books.boothId)!];
    const affordable = (all: readonly Item[]) =>
      refineItems(all, { ...noRefinements, maxCents: 4000 }, today);
    const fields = fc.record({
      title: fc.constantFrom('Anvil', 'anvil', 'Zither'),
      priceCents: fc.constantFrom(0, 1200, 9000),
      status: fc.constantFrom(...itemStatuses),
      boothId: fc.constantFrom(books.boothId, books.newId()),
    });
    const edit = fc.tuple(fc.nat(160), fc.option(fields));
    const itemAt = (place: number) => ({ ...items[place % items.length]!, id: String(place) });

    fc.assert(
      fc.property(fc.array(fc.array(edit, { maxLength: 3 }), { minLength: 2 }), (saves) => {
        const sort = sortFollower(order, booths);
        const [filter, shelve] = [filterFollower(order, affordable), shelfFollower(order, 'all')];
        const stock = new Map(Array.from({ length: 150 }, (_, place) => [place, itemAt(place)]));
        for (const edits of saves) {
          for (const [place, edited] of edits) {
            if (edited) stock.set(place, { ...itemAt(place), ...edited });
            else stock.delete(place);
          }
          const all = [...stock.values()];
          const afresh = shelfOf(affordable(sortItems(itemsOfBooths(all, booths), order)), 'all');
          expect(shelve(filter(sort(all)))).toEqual(afresh);
        }
      }),
      { seed: 1 },
    );
  });

  it('suggests tags in use: the most used, then the best match, and none already chosen', () => {
    const suggested = (chosen: string[], typing: string) =>
      suggestTags(tagsInUse(items), { chosen, typing }).map(({ tag }) => tag);
    expect(suggested([], '')).toEqual(['Pyrex', 'Toy kitchen', 'kitchen']);
    expect(suggested([], 'KIT')).toEqual(['kitchen', 'Toy kitchen']);
    expect(suggested(['pyrex'], 'py')).toEqual([]);
  });

  it('keeps a tag that was still being typed', () => {
    expect(tagsOf({ chosen: ['Brass'], typing: ' brass, art deco ,,lamp' })).toEqual([
      'Brass',
      'art deco',
      'lamp',
    ]);
  });
});
