/**
 * Days and months are plain text that sorts in calendar order. Arithmetic on them runs in UTC,
 * so the device's zone and daylight saving never shift a day.
 */

/** `YYYY-MM-DD` */
export type Day = string;
/** `YYYY-MM` */
export type Month = string;
/** ISO 8601, with `Z` or an offset. */
export type Instant = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const dayMs = 86_400_000;
const furthestOffsetMs = 14 * 3_600_000;

/** The day as written, which is the day where the instant was recorded. */
export const dayOf = (instant: Instant): Day => instant.slice(0, 10);

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const utcInstant = (instant: Instant): Instant => new Date(instant).toISOString();

/** No zone on earth has reached a later day than this. */
export const latestDayAnywhere = (now: Date): Day =>
  dayOf(new Date(now.getTime() + furthestOffsetMs).toISOString());

export const addDays = (day: Day, days: number): Day =>
  dayOf(new Date(Date.parse(day) + days * dayMs).toISOString());

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / dayMs;

export const weekdays = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Its place in `weekdays`. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

export const weekdayName = (day: Day) => weekdays[weekdayOf(day)];

export function addMonths(month: Month, months: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

const monthNumber = (month: Month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5));

export const monthsBetween = (from: Month, to: Month): number => monthNumber(to) - monthNumber(from);

export function lastDayOf(month: Month): Day {
  const last = new Date(`${month}-01`);
  last.setUTCMonth(last.getUTCMonth() + 1, 0);
  return dayOf(last.toISOString());
}

/** The same day number in another month, or that month's last day when it is shorter. */
export function sameDayIn(month: Month, day: Day): Day {
  const wanted = month + day.slice(7);
  const last = lastDayOf(month);
  return wanted < last ? wanted : last;
}

export const monthRange = (month: Month): DayRange => ({ from: `${month}-01`, to: lastDayOf(month) });

export const yearRange = (year: number): DayRange => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export const isWithin = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;
