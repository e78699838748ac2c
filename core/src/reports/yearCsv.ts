import { toCsv } from '../exports/csv';
import type { Currency } from '../money';
import { yearSections } from './yearSections';
import type { YearSummary } from './yearSummary';

/** Amounts taken away are written as positive numbers, as forms ask for them. */
export function yearCsv(summary: YearSummary, currency: Currency): string {
  const lines = yearSections(summary).flatMap(({ title, lines }) =>
    lines.map(({ label, cents, unknown }) => [summary.year, title, label, { cents }, unknown?.count ?? null]),
  );
  return toCsv([['Year', 'Section', 'Line', `Amount (${currency})`, 'Left out: cost unknown'], ...lines]);
}
