import { expect, it } from 'vitest';
import { searchItems } from './search';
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
