import fc from 'fast-check';
import { expect, it } from 'vitest';
import { packRows, unpackRows } from './packedRows';

const stored = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

it('gives back the rows that were packed, whatever they share', () => {
  const value = fc.constantFrom(null, 0, false, '', 'Étagère', 2500, [], ['glass'], [[]], {}, { sale: true });
  const rows = fc.array(fc.record({ id: fc.uuid(), title: value, tags: value, deletedAt: value }));
  fc.assert(
    fc.property(rows, (given) => {
      expect(unpackRows(stored(packRows(given)))).toEqual(stored(given));
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('keeps a field that a newer server added to only some of the rows', () => {
  const rows = [{ id: 'a' }, { id: 'b', weight: 3 }];
  expect(unpackRows(stored(packRows(rows)))).toEqual([{ id: 'a', weight: null }, rows[1]]);
});
