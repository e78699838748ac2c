import {
  addDays,
  addMonths,
  daysBetween,
  lastDayOf,
  monthOf,
  monthRange,
  sameDayIn,
  yearRange,
  type Day,
  type DayRange,
  type Month,
} from '../calendar';
import { formatDay, formatMonth } from '../localTime';

export const periodNames = {
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  lastYear: 'Last year',
} as const;

export type NamedPeriod = keyof typeof periodNames;

/** A named period moves with the calendar; a range stays where it was put. */
export type Period = NamedPeriod | DayRange;

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** Months since the year 0, so that months can be counted by subtraction. */
export const monthNumber = (month: Month): number => yearOf(month) * 12 + Number(month.slice(5, 7)) - 1;

export function rangeOf(period: Period, today: Day): DayRange {
  switch (period) {
    case 'thisMonth':
      return monthRange(monthOf(today));
    case 'lastMonth':
      return monthRange(addMonths(monthOf(today), -1));
    case 'thisYear':
      return yearRange(yearOf(today));
    case 'lastYear':
      return yearRange(yearOf(today) - 1);
    default:
      return period;
  }
}

/** A month as a period: by name when it has one. */
export function periodOfMonth(month: Month, today: Day): Period {
  const monthsAgo = monthNumber(today) - monthNumber(month);
  if (monthsAgo === 0) return 'thisMonth';
  return monthsAgo === 1 ? 'lastMonth' : monthRange(month);
}

export const upToToday = ({ from, to }: DayRange, today: Day): DayRange => ({
  from,
  to: to < today ? to : today,
});

const endsMonth = (day: Day) => day === lastDayOf(monthOf(day));

/** How many calendar months the range is, or 0 when it starts or ends within one. */
function wholeMonthsIn({ from, to }: DayRange): number {
  return from.endsWith('-01') && endsMonth(to) ? monthNumber(to) - monthNumber(from) + 1 : 0;
}

/** The month that the range is, when it is exactly one. */
export const wholeMonthOf = (range: DayRange): Month | null =>
  wholeMonthsIn(range) === 1 ? monthOf(range.from) : null;

/**
 * The period before, like for like: an unfinished period is set against as much of the earlier one
 * as has passed, so 1 to 10 March meets 1 to 10 February.
 */
export function rangeBefore(range: DayRange, today: Day): DayRange {
  const { from, to } = upToToday(range, today);
  const months = wholeMonthsIn(range);
  if (months === 0) {
    const days = daysBetween(from, range.to) + 1;
    return { from: addDays(from, -days), to: addDays(to, -days) };
  }
  const lastMonth = addMonths(monthOf(to), -months);
  return {
    from: `${addMonths(monthOf(from), -months)}-01`,
    to: endsMonth(to) ? lastDayOf(lastMonth) : sameDayIn(lastMonth, to),
  };
}

/** "March 2026", "2026", "Mar 1 – 10, 2026" or "Dec 20, 2025 – Jan 5, 2026" */
export function formatRange(range: DayRange): string {
  const { from, to } = range;
  const months = wholeMonthsIn(range);
  if (months === 1) return formatMonth(from);
  if (months === 12 && yearOf(from) === yearOf(to)) return String(yearOf(from));
  if (from === to) return formatDay(from);
  if (yearOf(from) !== yearOf(to)) return `${formatDay(from)} – ${formatDay(to)}`;
  const start = formatDay(from).slice(0, -', 2026'.length);
  return `${start} – ${formatDay(to).slice(monthOf(from) === monthOf(to) ? 'Mar '.length : 0)}`;
}
