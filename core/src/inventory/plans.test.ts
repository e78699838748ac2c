import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { testBooks } from '../testing/testBooks';
import { planMove, planRemoval, planRestore, planStatus, planTagging } from './bulk';
import { markedDownPrice, planMarkdown, planMarkdownEnd } from './markdown';
import type { Plan } from './plan';
import { planUndo } from './undo';

const off = (percent: number, wholeAmounts = false) => ({ percent, wholeAmounts });

function booth(...finds: object[]) {
  const books = testBooks();
  const ids = finds.map((fields) => books.addItem(fields));
  const items = () => ids.map(books.item);

  /** Runs the plan, and returns the function that plans its undoing. */
  function carryOut({ commands }: Plan) {
    const changed = [...new Set(commands.map(({ id }) => id))].map(books.item);
    for (const command of commands) books.run(command);
    const undoables = changed.map((before) => ({ id: before.id, before, after: books.item(before.id) }));
    return () => planUndo(undoables, books.item);
  }
  return { books, ids, items, carryOut };
}

describe('a markdown', () => {
  it('sends absolute prices, and keeps the original from the first of several', () => {
    const { items, carryOut } = booth({ priceCents: 1995 });
    carryOut(planMarkdown(items(), off(10)));
    expect(items()).toMatchObject([{ priceCents: 1795, originalPriceCents: 1995 }]);
    const undoSecond = carryOut(planMarkdown(items(), off(50, true)));
    expect(items()).toMatchObject([{ priceCents: 800, originalPriceCents: 1995 }]);
    carryOut(undoSecond());
    expect(items()).toMatchObject([{ priceCents: 1795, originalPriceCents: 1995 }]);
    carryOut(planMarkdownEnd(items()));
    expect(items()).toMatchObject([{ priceCents: 1995, originalPriceCents: null }]);
  });

  it('says why it leaves an item alone', () => {
    const { books, ids, items } = booth({ priceCents: 0 }, { priceCents: 1 }, {});
    books.run(books.saleOf(ids[2]!));
    expect(planMarkdown(items(), off(20))).toEqual({
      commands: [],
      skipped: [
        { itemId: ids[0], reason: 'It has no price yet.' },
        { itemId: ids[1], reason: 'Its price is too small to mark down.' },
        { itemId: ids[2], reason: 'It is sold.' },
      ],
    });
  });

  it('only ever gives whole cents between nothing and the old price', () => {
    const [item] = booth({}).items();
    const prices = fc.integer({ min: 100, max: 999_999_999 });
    fc.assert(
      fc.property(prices, fc.integer({ min: 1, max: 99 }), fc.boolean(), (priceCents, percent, whole) => {
        const cents = markedDownPrice({ ...item!, priceCents }, off(percent, whole));
        return Number.isInteger(cents) && Number(cents) > 0 && Number(cents) < priceCents;
      }),
      { seed: 1 },
    );
  });
});

describe('undo', () => {
  it('puts a removed item back where it was, with all its units', () => {
    const { items, carryOut } = booth({ status: 'offBooth', quantity: 3 }, {});
    const before = items();
    const undo = carryOut(planRemoval(items(), 'donated'));
    expect(items()).toMatchObject([{ status: 'removed', removedReason: 'donated' }, { status: 'removed' }]);
    carryOut(undo());
    expect(items()).toEqual(before);
  });

  it('skips and names what was repriced or sold since', () => {
    const { books, ids, items, carryOut } = booth({}, { quantity: 2 }, {});
    const undo = carryOut(planMarkdown(items(), off(20)));
    books.run({ type: 'item.update', id: ids[0], priceCents: 1500 });
    books.run(books.saleOf(ids[1]!));

    const plan = undo();
    carryOut(plan);
    expect(plan.skipped).toEqual(
      ids.slice(0, 2).map((itemId) => ({ itemId, reason: 'It has changed since.' })),
    );
    expect(items().map(({ priceCents }) => priceCents)).toEqual([1500, 2000, 2500]);
  });

  it('does not take a sync for a change', () => {
    const { books, items, carryOut } = booth({});
    const undo = carryOut(planMarkdown(items(), off(20)));
    books.ledger.put({
      kind: 'items',
      row: { ...items()[0]!, version: 9, updatedAt: '2026-04-11T00:00:00.000Z' },
    });
    expect(undo().skipped).toEqual([]);
  });
});

describe('a bulk action', () => {
  it('changes what it can, passes over what is already so, and names the rest', () => {
    const { books, ids, items } = booth({ tags: ['Sale'] }, { status: 'offBooth' }, {}, {});
    const [available, offBooth, sold, removed] = ids;
    books.run(books.saleOf(sold!));
    books.run({ type: 'item.update', id: removed, status: 'removed' });
    const outcome = ({ commands, skipped }: Plan) => [
      commands.map(({ id }) => id),
      skipped.map(({ itemId }) => itemId),
    ];

    expect(outcome(planStatus(items(), 'available'))).toEqual([[offBooth], [sold, removed]]);
    expect(outcome(planMove(items(), books.newId()))).toEqual([
      [available, offBooth],
      [sold, removed],
    ]);
    expect(outcome(planRemoval(items(), null))).toEqual([[available, offBooth], [sold]]);
    expect(outcome(planRestore(items()))).toEqual([[removed], [available, offBooth, sold]]);
    expect(outcome(planTagging(items(), ['sale']))).toEqual([[offBooth, sold, removed], []]);
  });
});
