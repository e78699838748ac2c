/** Between the books' days and the device's own clock and words. */
import { formatISO } from 'date-fns/formatISO';
import { dayOf, type Day, type Instant, type Month } from './calendar';

/** With the device's offset, so that the day can be read off it later. */
export const localInstant = (date: Date): Instant =>
  formatISO(date).replace(/:\d\d(?=[Z+-])/, `$&.${String(date.getMilliseconds()).padStart(3, '0')}`);

export const localDay = (date: Date): Day => dayOf(formatISO(date));

/** Noon, because some zones skip midnight when their clocks change. */
export const localNoon = (day: Day): Date => new Date(`${day}T12:00:00`);

/** The `soldAt` of a sale on the chosen day: this moment for today, otherwise noon. */
export const instantOn = (day: Day, now: Date): Instant =>
  localInstant(day === localDay(now) ? now : localNoon(day));

// Spelt out because lists name a day on every row, and both Intl and date-fns are slow at that without a JIT.
const monthNames = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** "March" */
export const monthName = (month: Month): string => monthNames[Number(month.slice(5, 7)) - 1] ?? month;

/** "March 2026" */
export const formatMonth = (month: Month): string => `${monthName(month)} ${month.slice(0, 4)}`;

/** "Mar 7, 2026" */
export const formatDay = (day: Day): string =>
  `${monthName(day).slice(0, 3)} ${Number(day.slice(8))}, ${day.slice(0, 4)}`;
