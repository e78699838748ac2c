import { countOf } from '@booth/core/countOf';

/** "3 items and 2 sales", leaving out whichever there are none of. */
export const itemsAndSales = ({ items, sales }: { items: number; sales: number }): string =>
  [items > 0 && countOf(items, 'item'), sales > 0 && countOf(sales, 'sale')].filter(Boolean).join(' and ') ||
  'nothing';
