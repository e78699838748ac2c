/** CSV that opens cleanly in a spreadsheet, where nothing a vendor typed can run as a formula. */
import Papa from 'papaparse';
import { plainAmount } from '../money';

/** Text is guarded. Numbers and amounts stay numbers, negative ones too. Null is an empty cell. */
export type CsvCell = string | number | { cents: number | null } | { list: string[] } | null;

// Apostrophes already in front are guarded as well, so that `unguardText` gives back exactly what was typed.
const formulaStart = /^'*[=+\-@\t\r]/;

/** Without it, Excel reads UTF-8 as Windows-1252. */
export const byteOrderMark = '\ufeff';

function cellText(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell);
  if (typeof cell === 'string') return formulaStart.test(cell) ? `'${cell}` : cell;
  // A tag may itself hold a comma, so a list is CSV too.
  if ('list' in cell) return cellText(Papa.unparse([cell.list], { delimiter: ', ' }));
  return cell.cents === null ? '' : plainAmount(cell.cents);
}

export const unguardText = (text: string): string =>
  text.startsWith("'") && formulaStart.test(text) ? text.slice(1) : text;

/** Rows that follow the byte-order mark, or earlier rows. */
export function csvLines(rows: readonly (readonly CsvCell[])[]): string {
  // Where Excel splits on semicolons or tabs, an unquoted one would start a new, unguarded cell.
  const quotes = (text: string) => /[;\t]/.test(text);
  const texts = rows.map((row) => row.map(cellText));
  return rows.length === 0 ? '' : `${Papa.unparse(texts, { quotes })}\r\n`;
}

/** A whole file. The first row is usually the header. */
export const toCsv = (rows: readonly (readonly CsvCell[])[]): string => byteOrderMark + csvLines(rows);
