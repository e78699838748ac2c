/** Dates as sheets spell them. The day is taken as written: a time or zone beside it never moves it. */
import { addDays, type Day } from '@booth/core/calendar';

export type DateOrder = 'monthFirst' | 'dayFirst' | 'yearFirst';

/** Without `year`, the file does not say. `unordered` is a date such as 03/04/26, which needs its column's order. */
export type WrittenDate =
  { year?: string; month: string; day: string } | { unordered: [string, string, string | undefined] };

const months = 'january february march april may june july august september october november december'.split(
  ' ',
);
const weekday = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const timeOfDay = /(?:t|,?\s+(?:at\s+)?)\d{1,2}(?::\d\d|\s?[ap]m\b).*$/;
const longestDate = 60;

// A spreadsheet counts days from the end of 1899. These are 1982 to 2064.
const serialDay = /^([3-5]\d{4})(?:[.,]\d+)?$/;

export function readWrittenDate(text: string): WrittenDate | null {
  if (text.length > longestDate) return null;
  const serial = serialDay.exec(text);
  const written = serial ? addDays('1899-12-30', Number(serial[1])) : text;
  const parts = written
    .normalize('NFKC')
    .toLowerCase()
    .replace(weekday, '')
    .replace(timeOfDay, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b(?: of)?/g, '')
    .match(/\d+|[^\d\s/.,'’–-]+/g);
  if (!parts || parts.length < 2 || parts.length > 3) return null;

  const [first = '', second, third] = parts.filter((part) => /\d/.test(part));
  const words = parts.filter((part) => !/\d/.test(part));
  if (words.length === 0 && second) {
    if (first.length === 4) return third ? { year: first, month: second, day: third } : null;
    return first.length > 2 || second.length > 2 ? null : { unordered: [first, second, third] };
  }
  const [word = ''] = words;
  const month = String(months.findIndex((name) => name.startsWith(word)) + 1);
  if (words.length > 1 || word.length < 3 || month === '0') return null;
  if (first.length === 4) return second ? { year: first, month, day: second } : null;
  return { year: second, month, day: first };
}

export const hasYear = (date: WrittenDate): boolean =>
  ('unordered' in date ? date.unordered[2] : date.year) !== undefined;

function inOrder([first, second, third]: [string, string, string | undefined], order: DateOrder) {
  if (order === 'yearFirst') return { year: first, month: second, day: third ?? '' };
  return order === 'dayFirst'
    ? { day: first, month: second, year: third }
    : { month: first, day: second, year: third };
}

/** `usualYear` fills in a missing year. Null when there is no such day. */
export function dayFrom(date: WrittenDate, order: DateOrder, usualYear: string): Day | null {
  const { year = usualYear, month, day } = 'unordered' in date ? inOrder(date.unordered, order) : date;
  const fullYear = year.length === 2 ? (year < '70' ? '20' : '19') + year : year;
  const result = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isReal = /^(?:19|20)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/.test(result);
  return isReal && addDays(result, 0) === result ? result : null;
}

const leapYear = '2024';

/** The orders that these dates leave possible: one when they settle it, several when only the vendor can. */
export function possibleOrders(dates: readonly WrittenDate[]): DateOrder[] {
  const unordered = dates.filter((date) => 'unordered' in date);
  const distinct = (part: number) => new Set(unordered.map((date) => date.unordered[part])).size;
  const readings = unordered.map((date) => ({
    monthFirst: dayFrom(date, 'monthFirst', leapYear),
    dayFirst: dayFrom(date, 'dayFirst', leapYear),
  }));
  const needsMonthFirst = readings.some(({ monthFirst, dayFirst }) => monthFirst && !dayFirst);
  const needsDayFirst = readings.some(({ monthFirst, dayFirst }) => dayFirst && !monthFirst);
  if (needsMonthFirst && !needsDayFirst) return ['monthFirst'];

  // 26/03/07, 26/03/14 and 26/03/21 are more likely one month than the same day in three years.
  const mayBeYearFirst =
    needsDayFirst &&
    distinct(0) < distinct(2) &&
    unordered.every((date) => dayFrom(date, 'yearFirst', leapYear));
  if (mayBeYearFirst) return ['dayFirst', 'yearFirst'];
  if (needsDayFirst && !needsMonthFirst) return ['dayFirst'];
  return readings.some(({ monthFirst, dayFirst }) => monthFirst !== dayFirst)
    ? ['monthFirst', 'dayFirst']
    : [];
}
