import { expect, it } from 'vitest';
import { lastChartMonth } from './months';
import { formatRange, rangeBefore, rangeOf, type Period } from './periods';

it.each<[Period, string, string, string]>([
  ['thisMonth', '2026-03-10', 'March 2026', 'Feb 1 – 10, 2026'],
  ['thisMonth', '2026-03-30', 'March 2026', 'February 2026'],
  ['thisMonth', '2026-04-30', 'April 2026', 'March 2026'],
  ['thisMonth', '2026-01-01', 'January 2026', 'Dec 1, 2025'],
  ['lastMonth', '2026-01-15', 'December 2025', 'November 2025'],
  ['thisYear', '2028-02-29', '2028', 'Jan 1 – Feb 28, 2027'],
  ['lastYear', '2026-03-10', '2025', '2024'],
  [{ from: '2026-01-05', to: '2026-01-11' }, '2026-03-10', 'Jan 5 – 11, 2026', 'Dec 29, 2025 – Jan 4, 2026'],
  [{ from: '2026-03-09', to: '2026-03-15' }, '2026-03-10', 'Mar 9 – 15, 2026', 'Mar 2 – 3, 2026'],
  [{ from: '2025-10-01', to: '2025-12-31' }, '2026-03-10', 'Oct 1 – Dec 31, 2025', 'Jul 1 – Sep 30, 2025'],
])('%j on %s is %s, and is compared with %s', (period, today, name, before) => {
  const range = rangeOf(period, today);
  expect([formatRange(range), formatRange(rangeBefore(range, today))]).toEqual([name, before]);
});

it('keeps the chart where it is when one of its months is opened', () => {
  const endFor = (from: string, to: string) => lastChartMonth({ from, to }, '2026-03-10');
  expect(endFor('2025-04-01', '2025-04-30')).toBe('2026-03');
  expect(endFor('2025-01-01', '2025-12-31')).toBe('2025-12');
  expect(endFor('2025-02-01', '2025-02-28')).toBe('2025-12');
});
