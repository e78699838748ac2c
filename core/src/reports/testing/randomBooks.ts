import fc from 'fast-check';
import { addDays, monthOf } from '../../calendar';
import { expenseKinds, type Kind } from '../../records';
import { testBooks } from '../../testing/testBooks';

export const today = '2026-04-10';
const daysOfTrade = 900;

export const anyDay = fc.nat(daysOfTrade).map((back) => addDays(today, -back));

const moves = [
  ...['add', 'add', 'sell', 'sell', 'sell', 'sellFreeText', 'restock', 'remove', 'restore', 'move', 'cost'],
  ...['return', 'return', 'unreturn', 'link', 'redate', 'deleteSale', 'spend', 'raise', 'end'],
] as const;

const anyStep = fc.record({
  move: fc.constantFrom(...moves),
  pick: fc.nat(999),
  booth: fc.nat(2),
  cents: fc.nat(20_000),
  cost: fc.option(fc.nat(9_000), { freq: 4 }),
  units: fc.integer({ min: 1, max: 3 }),
  day: anyDay,
  flag: fc.boolean(),
});

type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs the steps as real commands, on days in any order. A refused one changes nothing, as in the app. */
function booksAfter(steps: Step[]) {
  const { ledger, attempt, run, newId, boothId: first } = testBooks();
  const boothIds = [first, ...['B', 'C'].map((name) => run({ type: 'booth.create', name }))];
  const live = <K extends Kind>(kind: K) => [...ledger.all(kind).values()].filter((row) => !row.deletedAt);

  for (const { move, pick, booth, cents, cost: costCents, units, day, flag } of steps) {
    const some = (kind: Kind) => live(kind)[pick % live(kind).length]?.id;
    const boothId = boothIds[booth];
    const soldAt = `${day}T23:30:00-08:00`;
    const fresh = { id: newId(), boothId, priceCents: cents };
    const sale = { type: 'sale.create', ...fresh, feeCents: Math.floor(cents / 7), soldAt };
    const item = { type: 'item.update', id: some('items') };
    const sold = { type: 'sale.update', id: some('sales') };
    const tags = [['glass'], ['Glass', 'toys'], []][booth];
    const kind = expenseKinds[pick % expenseKinds.length];
    const commands: Record<Step['move'], object> = {
      add: {
        type: 'item.create',
        ...fresh,
        title: 'Find',
        costCents,
        tags,
        quantity: units * 2 - 1,
        acquiredOn: day,
      },
      sell: { ...sale, itemId: item.id, quantity: flag ? 1 : units },
      sellFreeText: { ...sale, freeTitle: 'Postcards', costCents, quantity: units },
      restock: { ...item, type: 'item.restock', restockId: newId(), units, addedOn: day },
      remove: { ...item, status: 'removed' },
      restore: { ...item, status: 'available' },
      move: { ...item, boothId },
      cost: { ...item, costCents },
      return: { ...sold, returnedOn: day, feeRefunded: flag },
      unreturn: { ...sold, returnedOn: null },
      link: { ...sold, itemId: item.id },
      redate: { ...sold, soldAt },
      deleteSale: { ...sold, type: 'sale.delete' },
      spend: {
        type: 'expense.create',
        id: newId(),
        boothId,
        kind,
        amountCents: cents,
        spentOn: addDays(day, 40),
        monthly: flag,
      },
      raise: {
        type: 'expense.changeAmount',
        id: some('expenses'),
        fromMonth: monthOf(day),
        amountCents: cents,
      },
      end: { type: 'expense.update', id: some('expenses'), endMonth: monthOf(day) },
    };
    attempt(commands[move], { at: `${day}T09:00:00-08:00`, latestDay: today });
  }
  return {
    booths: live('booths'),
    items: live('items'),
    sales: live('sales'),
    expenses: live('expenses'),
    rents: [],
    itemsById: ledger.all('items'),
  };
}

export type RandomBooks = ReturnType<typeof booksAfter>;

export const anyBooks = fc.array(anyStep, { minLength: 30, maxLength: 120 }).map(booksAfter);
