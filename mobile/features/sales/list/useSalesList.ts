import { isWithin, type DayRange } from '@booth/core/calendar';
import type { Booth, Sale } from '@booth/core/records';
import { inBooths, withoutCosts } from '@booth/core/reports/rows';
import { totalsBy } from '@booth/core/reports/totals';
import { saleLines, searchSales } from '@booth/core/selling/saleLines';
import { useMemo } from 'react';
import { useBooks, useCountedBooks } from '@/hooks/useBooks';
import { countsCosts, type SalesFigure } from './salesFigure';

export type SalesList = ReturnType<typeof useSalesList>;

/** A sale that the server refused is listed, so that it can be fixed, but is in no total. */
export function useSalesList(
  booths: readonly Pick<Booth, 'id'>[],
  range: DayRange,
  figure: SalesFigure,
  query = '',
) {
  const books = useBooks();
  const countedBooks = useCountedBooks();
  const { from, to } = range;

  return useMemo(() => {
    const days = { from, to };
    const itemsById = { get: (id: string) => books.row('items', id) };
    const matching = (sales: readonly Sale[]) =>
      searchSales(sales.filter(inBooths(booths)), itemsById, query);
    const isInPeriod = ({ soldOn, returnedOn }: Sale) =>
      isWithin(soldOn, days) || (returnedOn !== null && isWithin(returnedOn, days));
    const matches = matching(books.list('sales'));
    const listed = matches.filter(isInPeriod);
    const counted = {
      sales: countedBooks === books ? listed : matching(countedBooks.list('sales')),
      itemsById,
    };
    return {
      /** Changes when another booth, period or search is asked for, and not when a sale arrives. */
      question: [...booths.map(({ id }) => id), from, to, query].join(),
      isSearched: query !== '',
      /** On any day. */
      matches,
      lines: saleLines(listed, days),
      counted,
      figure,
      dayTotals: totalsBy(
        countsCosts(figure) ? counted : withoutCosts(counted.sales),
        days,
        (_sale, day) => day,
      ),
    };
  }, [books, countedBooks, booths, from, to, figure, query]);
}
