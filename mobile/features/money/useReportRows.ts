import type { Booth } from '@booth/core/records';
import { rowsOfBooths, type ReportRows } from '@booth/core/reports/rows';
import type { AccountRows } from '@booth/core/reports/yearSummary';
import { useCountedBooks } from '@/hooks/useBooks';
import { useBoothScope } from '@/hooks/useBoothScope';

/** The whole account as the reports count it: with pending records, and without failed ones. */
export function useAccountRows(): AccountRows {
  const books = useCountedBooks();
  return {
    items: books.list('items'),
    sales: books.list('sales'),
    expenses: books.list('expenses'),
    rents: books.list('rents'),
    itemsById: { get: (id) => books.row('items', id) },
  };
}

export function useReportRows(booths: readonly Pick<Booth, 'id'>[]): ReportRows {
  return rowsOfBooths(useAccountRows(), booths);
}

/** The booths that Money covers, by kind, and what the header calls them. */
export function useReportedBooths() {
  const { reported, selected } = useBoothScope();
  return {
    name: selected?.name ?? 'All booths',
    independent: reported.filter(({ mallId }) => mallId === null),
    atMalls: reported.filter(({ mallId }) => mallId !== null),
  };
}
