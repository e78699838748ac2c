import fc from 'fast-check';
import { expect, it } from 'vitest';
import { itemSearcher, searchItems } from './search';
import { testBooks } from './testing/testBooks';

const books = testBooks();
const items = [
  { title: 'Étagère', sku: 'F-1' },
  { title: "Levi's", sku: 'F-2' },
  { title: 'Brass table lamp', sku: '007', tags: ['lighting'] },
  { title: 'Søholm 12” vase', sku: 'F-3' },
].map((fields) => books.item(books.addItem(fields)));

it.each([
  ['etagere', ['Étagère']],
  ['ÉTAGÈRE', ['Étagère']],
  ['levis', ["Levi's"]],
  ['Levi’s', ["Levi's"]],
  ['lamp brass', ['Brass table lamp']],
  ['light', ['Brass table lamp']],
  ['007', ['Brass table lamp']],
  ['soholm 12"', ['Søholm 12” vase']],
  ['(', []],
])('searching for %j finds %j', (query, titles) => {
  expect(searchItems(items, query).map(({ title }) => title)).toEqual(titles);
});

it('finds the same whatever was searched for before, and in whichever items', () => {
  const query = fc.string({ unit: fc.constantFrom(...'lae é’1'), maxLength: 4 });
  const searches = fc.array(fc.tuple(fc.constantFrom(items, items.slice(1)), query));
  fc.assert(
    fc.property(searches, (inTurn) => {
      const search = itemSearcher();
      for (const [among, typed] of inTurn) expect(search(among, typed)).toEqual(searchItems(among, typed));
    }),
    { seed: 1, numRuns: 500 },
  );
});
