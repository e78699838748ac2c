import fc from 'fast-check';
import { expect, it } from 'vitest';
import { monthRange, yearRange } from '../calendar';
import { bestSellers } from './bestSellers';
import { missingCosts } from './missingCosts';
import { twelveMonths } from './months';
import { boothReports, periodReport } from './periodReport';
import { rowsOfBooths } from './rows';
import { saleProfit } from './saleProfit';
import { stockOnHand } from './stockOnHand';
import { naiveReport, naiveStock } from './testing/naiveBooks';
import { anyBooks, anyDay, today } from './testing/randomBooks';
import { yearSummary } from './yearSummary';

const seeded = { seed: 20_260_410, numRuns: 120 };
const anyRange = fc.tuple(anyDay, anyDay).map(([a, b]) => (a < b ? { from: a, to: b } : { from: b, to: a }));
const years = [2023, 2024, 2025, 2026];
const figures = [
  'salesCents',
  'feeCents',
  'costCents',
  'netCents',
  'costUnknownCount',
  'afterExpensesCents',
] as const;

const total = <Name extends string>(parts: Record<Name, number>[], name: Name) =>
  parts.reduce((sum, part) => sum + part[name], 0);

it('agrees with a naive calculation over any range, and booths add up to all booths', () => {
  const property = fc.property(anyBooks, anyRange, (books, range) => {
    const report = periodReport(books, range, today);
    expect(report).toMatchObject(naiveReport(books, range));
    expect(total(missingCosts(books, range), 'saleCount')).toBe(report.costUnknownCount);

    const byBooth = boothReports(books, books.booths, range, today);
    for (const name of figures) expect(total(byBooth, name)).toBe(report[name]);
    for (const { booth, ...ofBooth } of byBooth) {
      expect(periodReport(rowsOfBooths(books, [booth]), range, today)).toEqual(ofBooth);
    }
  });
  fc.assert(property, seeded);
});

it('has months that add up to the year', () => {
  const property = fc.property(anyBooks, fc.constantFrom(...years), (books, year) => {
    const months = twelveMonths(books, `${year}-12`, today);
    const summary = yearSummary(books, year, today);
    for (const name of figures) expect(total(months, name)).toBe(summary[name]);
    for (const { month, afterExpensesCents } of months) {
      expect(afterExpensesCents).toBe(naiveReport(books, monthRange(month)).afterExpensesCents);
    }
  });
  fc.assert(property, seeded);
});

it('keeps opening stock + purchases − cost of goods − removed = closing stock, year after year', () => {
  const property = fc.property(anyBooks, (books) => {
    let lastClosing = { cents: 0, unknownUnits: 0 };
    for (const year of years) {
      const { stock, costCents } = yearSummary(books, year, today);
      const { opening, purchases, removed, closing } = stock;
      expect(opening).toEqual(lastClosing);
      expect(opening.cents + purchases.cents - costCents - removed.cents).toBe(closing.cents);
      expect(closing.cents).toBe(naiveStock(books, `${year}-12-31`));
      lastClosing = closing;
    }
    const { all, byAge } = stockOnHand(books.items, today);
    expect(all.cost).toEqual(lastClosing);
    expect(total(byAge, 'askingCents')).toBe(all.askingCents);
  });
  fc.assert(property, seeded);
});

it('ranks the same best sales as sorting them all would', () => {
  const property = fc.property(anyBooks, (books) => {
    const profits = books.sales
      .filter(({ soldOn, returnedOn }) => soldOn.startsWith('2025') && !returnedOn)
      .flatMap((sale) => saleProfit(sale, books.itemsById) ?? []);
    const { sales } = bestSellers(books, yearRange(2025));
    expect(sales.map(({ profitCents }) => profitCents)).toEqual(profits.sort((a, b) => b - a).slice(0, 5));
  });
  fc.assert(property, seeded);
});
