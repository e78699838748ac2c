import type { ImportKind } from '@booth/core/imports/fields';
import { foldText } from '@booth/core/search';
import { looksLikeNumber } from '../cells/numbers';
import { tidyText } from '../cells/text';
import { headerSearchRows, isBlankRow, type Cell } from '../file/table';
import { headerSpellings, type Spelling } from './spellings';

const longestHeader = 80;

/** "Inv #" is "inv no", and "SalePrice ($)" is "sale price". */
export function headerWords(header: Cell): string {
  return foldText(
    tidyText(header)
      .slice(0, longestHeader)
      .replace(/([a-z]{2})(?=[A-Z])/g, '$1 '),
  )
    .replace(/#/g, ' no ')
    .replace(/\(?\d[\d.,]*\s*%\)?/g, ' ')
    .replace(/%/g, ' percent ')
    .replace(/&/g, ' and ')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/\b(?:in )?(?:usd|cad|aud|nzd|gbp|eur|optional|required)\b/g, '')
    .replace(/\bline item\b/, 'lineitem')
    .replace(/ +/g, ' ')
    .trim();
}

/** What a header may mean. "Purchase $" is a price, and a remark in brackets is dropped as a last resort. */
export function meaningsOf(header: Cell, kind: ImportKind): Spelling[] {
  const text = String(header).slice(0, longestHeader);
  const readings = [
    /[$£€]/.test(text) && `${text} price`,
    text,
    text.includes('(') && text.replace(/\(.*\)/, ''),
  ];
  for (const reading of readings) {
    const words = reading ? headerWords(reading) : '';
    const meanings = words ? headerSpellings[kind].filter(({ pattern }) => pattern.test(words)) : [];
    if (meanings.length > 0) return meanings;
  }
  return [];
}

/** How many different fields a row names. A row of data has amounts beside any such words. */
export function headerScore(row: readonly Cell[], kind: ImportKind): number {
  const texts = row.map(tidyText).filter(Boolean);
  const fields = new Set([...new Set(texts)].flatMap((text) => meaningsOf(text, kind)[0]?.field ?? []));
  // A statement's summary can name more figures than its table does, but only the table says what was sold.
  const titleBonus = fields.size > 1 && (fields.has('title') || fields.has('sku')) ? 2 : 0;
  return Math.max(0, fields.size + titleBonus - texts.filter(looksLikeNumber).length / 2);
}

export interface HeaderRow {
  /** The position of the last row above the data. */
  index: number;
  headers: string[];
  /** 0 when no header is recognised. */
  score: number;
}

/** A table under unknown headers, or none: even rows, with some text and a column of numbers. */
function unknownHeader(rows: readonly Cell[][]): HeaderRow | null {
  const filled = rows.filter((row) => !isBlankRow(row));
  const width = filled[Math.floor(filled.length / 2)]?.length ?? 0;
  const even = filled.filter((row) => row.length === width);
  const isNumber = (cell: Cell = '') => looksLikeNumber(tidyText(cell));
  const [first] = even;
  const hasNumbers = first?.some(
    (_, column) => even.filter((row) => isNumber(row[column])).length * 2 >= even.length,
  );
  if (!first || !hasNumbers || width < 2 || even.length < filled.length * 0.7) return null;
  return first.some(isNumber)
    ? { index: rows.indexOf(first) - 1, headers: first.map(() => ''), score: 0 }
    : { index: rows.indexOf(first), headers: first.map(tidyText), score: 0 };
}

/** The row that names the most fields, whatever titles stand above it. */
export function findHeader(sheetRows: readonly Cell[][], kind: ImportKind): HeaderRow | null {
  const rows = sheetRows.slice(0, headerSearchRows);
  const scores = rows.map((row) => headerScore(row, kind));
  const score = Math.max(0, ...scores);
  const index = scores.indexOf(score);
  const headers = rows[index]?.map(tidyText) ?? [];
  const isPlainList = headers.length === 1 && meaningsOf(headers[0] ?? '', kind)[0]?.field === 'title';
  const isWidest = rows.every((row) => row.length <= headers.length);
  return score > 1 || (score === 1 && isPlainList && isWidest)
    ? { index, headers, score }
    : unknownHeader(rows);
}
