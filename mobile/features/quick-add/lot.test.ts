import type { Item } from '@booth/core/records';
import { describe, expect, it } from 'vitest';
import { splitLot } from './lot';

const find = (fields: Partial<Item> = {}) =>
  ({
    id: 'find',
    title: 'Jug',
    priceCents: 0,
    costCents: null,
    quantity: 1,
    restocks: [],
    ...fields,
  }) as Item;
const finds = (count: number) => Array.from({ length: count }, () => find());

describe('splitting a lot', () => {
  it('shares evenly, with the odd cents going to the first finds', () => {
    expect(splitLot({ total: '100.00', split: 'evenly' }, finds(3))).toMatchObject({
      shares: [3334, 3333, 3333],
    });
    expect(splitLot({ total: '250.10', split: 'evenly' }, finds(40))).toMatchObject({
      shares: [...Array(10).fill(626), ...Array(30).fill(625)],
    });
  });

  it('shares by asking price, and changes only the costs that differ', () => {
    const priced = [find({ priceCents: 1000, costCents: 333 }), find({ id: 'dearer', priceCents: 2000 })];
    expect(splitLot({ total: '10', split: 'byPrice' }, priced)).toMatchObject({
      commands: [{ type: 'item.update', id: 'dearer', costCents: 667 }],
    });
  });

  it.each([
    { total: '', split: 'evenly', other: find(), field: 'total' },
    { total: '1.2.3', split: 'evenly', other: find(), field: 'total' },
    { total: '10', split: 'byPrice', other: find(), field: 'split' },
    { total: '10', split: 'evenly', other: find({ quantity: 3 }), field: 'split' },
  ] as const)('refuses "$total" split $split at its $field', ({ other, field, ...lot }) => {
    expect(splitLot(lot, [find({ priceCents: 500 }), other])).toMatchObject({ ok: false, field });
  });
});
