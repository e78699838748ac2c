import { labelsPerPage, type TagStock } from '@booth/core/tags/stocks';
import { countOf } from '@booth/core/countOf';

/** "31 tags on 2 sheets", or just "31 tags" on a roll. */
export function describeRun(stock: TagStock, tagCount: number, pageCount: number): string {
  const tags = countOf(tagCount, 'tag');
  return labelsPerPage(stock) > 1 ? `${tags} on ${countOf(pageCount, 'sheet')}` : tags;
}
