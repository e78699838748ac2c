import { randomUUID } from 'node:crypto';
import { addDays, addMonths, daysBetween, monthOf, type Day } from '@booth/core/calendar';
import type { Command, CommandOf } from '@booth/core/schemas/commands';
import { LOOSE_SALES } from './catalogue';
import type { Dice } from './dice';
import type { NextFind } from './finds';

export type Diary = [day: Day, command: Command][];

const BOOTHS = [
  { name: 'Booth 14', label: 'Main Street Antiques', commissionPct: 10, cardFeePct: 3, rentCents: 18_500 },
  { name: 'Corner Case', label: 'The Old Mill Market', commissionPct: 8, cardFeePct: 0, rentCents: 9_500 },
];

/** A year in two booths, up to today, in the order that it happened. */
export function vendorYear(today: Day, nextFind: NextFind, luck: Dice): Diary {
  const opening = `${addMonths(monthOf(today), -12)}-01`;
  const diary: Diary = [];

  for (const [index, { rentCents, ...booth }] of BOOTHS.entries()) {
    const boothId = randomUUID();
    const expense = (
      day: Day,
      fields: Pick<CommandOf<'expense.create'>, 'kind' | 'amountCents' | 'note' | 'monthly'>,
    ) => diary.push([day, { type: 'expense.create', id: randomUUID(), boothId, spentOn: day, ...fields }]);
    diary.push([opening, { type: 'booth.create', id: boothId, ...booth }]);
    expense(opening, { kind: 'rent', amountCents: rentCents, monthly: true });

    for (let daysAgo = daysBetween(opening, today); daysAgo >= 0; daysAgo--) {
      const day = addDays(today, -daysAgo);
      const finds = day === opening ? 14 : Number(luck.chance(index === 0 ? 0.6 : 0.35));
      for (let count = 0; count < finds; count++) diary.push(...lifeOf(nextFind(boothId, day), day, luck));
      if (luck.chance(0.04) || daysAgo === index) diary.push([day, looseSale(boothId, day, luck)]);
      if (luck.chance(0.015))
        expense(day, { kind: 'supplies', amountCents: luck.between(900, 3_400), note: 'Tags and string' });
      if (luck.chance(0.015))
        expense(day, {
          kind: 'travel',
          amountCents: luck.between(2_200, 5_800),
          note: 'Fuel to the auction',
        });
    }
  }
  return diary.filter(([day]) => day <= today).sort(([a], [b]) => a.localeCompare(b));
}

function saleOn(day: Day, boothId: string, priceCents: number, luck: Dice): CommandOf<'sale.create'> {
  const soldAt = `${day}T${luck.between(10, 17)}:${luck.between(10, 59)}:00Z`;
  return { type: 'sale.create', id: randomUUID(), boothId, priceCents, soldAt, paidByCard: luck.chance(0.6) };
}

function looseSale(boothId: string, day: Day, luck: Dice): Command {
  return {
    ...saleOn(day, boothId, luck.between(4, 18) * 100, luck),
    freeTitle: luck.pick(LOOSE_SALES),
    costCents: 100,
  };
}

/** Most finds sell within weeks, some only after a markdown, and a few never do. */
function lifeOf(find: CommandOf<'item.create'>, foundOn: Day, luck: Dice): Diary {
  const { id, boothId, quantity = 1 } = find;
  const after = (low: number, high: number, day = foundOn) => addDays(day, luck.between(low, high));
  if (luck.chance(0.04)) return [[foundOn, { ...find, status: 'offBooth', taggedPriceCents: null }]];

  const life: Diary = [[foundOn, find]];
  if (luck.chance(0.02))
    return [...life, [after(5, 60), { type: 'item.update', id, status: 'removed', removedReason: 'broken' }]];

  let { priceCents } = find;
  let day = foundOn;
  if (luck.chance(0.25)) {
    day = after(60, 100);
    priceCents = Math.round((priceCents * 0.8) / 100) * 100;
    life.push([day, { type: 'item.update', id, priceCents, originalPriceCents: find.priceCents }]);
    if (luck.chance(0.45)) return life;
  }
  for (let unit = 0; unit < quantity; unit++) {
    day = after(2, 50, day);
    const sale = { ...saleOn(day, boothId, priceCents, luck), itemId: id };
    life.push([day, sale]);
    if (luck.chance(0.02)) {
      day = after(1, 6, day);
      life.push([day, { type: 'sale.update', id: sale.id, returnedOn: day, feeRefunded: true }]);
    }
  }
  return life;
}
