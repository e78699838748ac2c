import { isWithin, monthOf, type Day, type DayRange, type Month } from '@booth/core/calendar';
import type { Booth, RowsByKind } from '@booth/core/records';
import { mallSummaries } from '@booth/core/reports/mallSummaries';
import { boothReports, periodReport } from '@booth/core/reports/periodReport';
import { rowsOfBooths } from '@booth/core/reports/rows';
import { totalsByMonth } from '@booth/core/reports/totals';

type Books = Pick<RowsByKind, 'items' | 'sales' | 'expenses' | 'payouts' | 'rents'>;

/** A mall settles by the month, so this covers the whole of each month that the range touches. */
function mallMoney(books: Books, booth: Booth, { from, to }: DayRange) {
  const isTouched = (month: Month) => isWithin(month, { from: monthOf(from), to: monthOf(to) });
  const ofBooth = <Row extends { boothId: string; periodMonth: Month }>(rows: Row[]) =>
    rows
      .filter(({ boothId, periodMonth }) => boothId === booth.id && isTouched(periodMonth))
      .sort((a, b) => b.periodMonth.localeCompare(a.periodMonth));
  return {
    payouts: ofBooth(books.payouts),
    rents: ofBooth(books.rents),
    summaries: mallSummaries(books, [booth]).filter(({ month }) => isTouched(month)),
  };
}

/** The booths' figures together, by month and by booth. Only months with a sale or a return are listed. */
export function moneyReply(books: Books, booths: Booth[], range: DayRange, today: Day) {
  const itemsById = new Map(books.items.map((item) => [item.id, item]));
  const rows = rowsOfBooths({ ...books, itemsById }, booths);
  return {
    ...periodReport(rows, range, today),
    months: [...totalsByMonth(rows, range)]
      .map(([month, totals]) => ({ month, ...totals }))
      .sort((a, b) => a.month.localeCompare(b.month)),
    booths: boothReports(rows, booths, range, today)
      .sort((a, b) => a.booth.name.localeCompare(b.booth.name))
      .map(({ booth, ...report }) => ({
        boothId: booth.id,
        name: booth.name,
        mallId: booth.mallId,
        ...report,
        ...(booth.mallId && mallMoney(books, booth, range)),
      })),
  };
}
