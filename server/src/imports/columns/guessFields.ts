import type { ImportField, ImportKind } from '@booth/core/imports/fields';
import { hasYear, readWrittenDate } from '../cells/dates';
import { looksLikeNumber } from '../cells/numbers';
import { isNo, isYes } from '../cells/text';
import { headerWords, meaningsOf } from './headers';
import type { Spelling } from './spellings';

/** Fields that may come from several columns at once. */
export const repeatableFields: readonly ImportField[] = ['fee', 'feeRate', 'tags', 'status', 'extras'];

const isWords = (text: string) => /\p{L}{2}/u.test(text);
const isCode = (text: string) => /^\S*\d\S*$/.test(text);
const isCount = (text: string) => /^\d{1,4}$/.test(text);
const isFullDate = (text: string) => {
  const date = readWrittenDate(text);
  return date !== null && (hasYear(date) || !looksLikeNumber(text));
};

/** Consulted only when a header has several meanings: "Sold" may hold a day, a price, a count or a tick. */
const shapes: Partial<Record<ImportField, (text: string) => boolean>> = {
  title: (text) => isWords(text) && !isCode(text),
  sku: isCode,
  tags: (text) => !isCode(text),
  soldOn: isFullDate,
  soldMark: (text) => isYes(text) || isNo(text),
  soldQuantity: (text) => /^\d$/.test(text),
  quantityLeft: isCount,
  soldPrice: looksLikeNumber,
  lineTotal: looksLikeNumber,
  status: (text) => !isCount(text),
};

function fittingMeanings(meanings: Spelling[], examples: readonly string[]): Spelling[] {
  if (new Set(meanings.map(({ field }) => field)).size < 2) return meanings;
  const share = ({ field }: Spelling) =>
    examples.filter(shapes[field] ?? (() => true)).length / examples.length;
  const isTick = (meaning: Spelling) => meaning.field === 'soldMark' && share(meaning) > 0.8;
  if (meanings.some(isTick)) return meanings.filter(isTick);
  const fitting = meanings.filter(
    (meaning) => share(meaning) > (meaning.field === 'soldQuantity' ? 0.99 : 0.5),
  );
  return fitting.length > 0 ? fitting : meanings;
}

/** Drops columns that would count something twice, or that belong to a whole order rather than its line. */
function withoutOverlaps(fields: (ImportField | null)[], words: readonly string[]): (ImportField | null)[] {
  const wordsOf = (field: ImportField) => words.filter((_, column) => fields[column] === field);
  const isFeeTotal = (header: string) => /^(total (selling )?fees?|fees? total)$/.test(header);
  const subject = (header: string) => header.split(' ')[0]?.replace(/s$/, '');
  const fees = wordsOf('fee');
  return fields.map((field, column) => {
    const header = words[column] ?? '';
    if (field === 'fee' && fees.some(isFeeTotal) && !isFeeTotal(header)) return null;
    if (field === 'feeRate' && fees.some((fee) => isFeeTotal(fee) || subject(fee) === subject(header)))
      return null;
    if (field === 'lineTotal' && wordsOf('unitPrice').includes('lineitem price')) return null;
    return field;
  });
}

/** Gives each field its surest column. `examples` holds some filled cells of each column. */
export function guessFields(
  headers: readonly string[],
  examples: readonly string[][],
  kind: ImportKind,
): (ImportField | null)[] {
  const words = headers.map(headerWords);
  const claims = headers.flatMap((header, column) => {
    const cells = examples[column] ?? [];
    const meanings = fittingMeanings(meaningsOf(header, kind), cells);
    return meanings.map(({ field, rank }) => ({ field, column, rank: rank + (cells.length > 0 ? 0 : 100) }));
  });
  // A title and a price are needed most, so "Description" and "Sale price" serve as those when nothing else does.
  const needed: ImportField[] = kind === 'items' ? ['title', 'price'] : ['title'];
  const need = (field: ImportField) => Number(needed.includes(field));
  claims.sort((a, b) => need(b.field) - need(a.field) || a.rank - b.rank || a.column - b.column);

  const fields: (ImportField | null)[] = headers.map(() => null);
  for (const { field, column } of claims) {
    const isStockByLocation = field === 'quantityLeft' && words[column]?.startsWith('current quantity ');
    const isFree = !fields.includes(field) || repeatableFields.includes(field) || isStockByLocation;
    if (isFree) fields[column] ??= field;
  }
  return withoutOverlaps(fields, words);
}
