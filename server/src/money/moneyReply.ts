import { type Day, type DayRange, type Month } from '@booth/core/calendar';
import type { Booth } from '@booth/core/records';
import { mallSummaries } from '@booth/core/reports/mallSummaries';
import { boothReports, periodReport } from '@booth/core/reports/periodReport';
import { inBooths } from '@booth/core/reports/rows';
import { totalsByMonth } from '@booth/core/reports/totals';
import { touches, type MoneyBooks } from './moneyBooks';

/** A mall settles by the month, so this covers the whole of each month that the range touches. */
function mallMoney(books: MoneyBooks, booth: Booth, range: DayRange) {
  const ofBooth = <Row extends { boothId: string; periodMonth: Month }>(rows: Row[]) =>
    rows
      .filter(({ boothId, periodMonth }) => boothId === booth.id && touches(range, periodMonth))
      .sort((a, b) => b.periodMonth.localeCompare(a.periodMonth));
  return {
    payouts: ofBooth(books.payouts),
    rents: ofBooth(books.rents),
    summaries: mallSummaries(books, [booth]).filter(({ month }) => touches(range, month)),
  };
}

/** The booths' figures together, by month and by booth. Only months with a sale or a return are listed. */
export function moneyReply(books: MoneyBooks, booths: Booth[], range: DayRange, today: Day) {
  const isHere = inBooths(booths);
  const rows = { ...books, sales: books.sales.filter(isHere), expenses: books.expenses.filter(isHere) };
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
