import { importLimits } from '@booth/core/imports/fields';
import Papa from 'papaparse';
import {
  FileRefused,
  headerSearchRows,
  howToSave,
  isBlankRow,
  tooManyColumns,
  tooManyRows,
  type Sheet,
} from './table';

// The spaced ones come last, and win only when they keep `a, "b, c"` in line with its header.
const separators = [',', ';', '\t', '|', ', ', '; '];
const sampleLength = 64 * 1024;
const mostLines = 2 ** 20;
/** Twice the commas and quotation marks of the widest row that a spreadsheet can write. */
const mostMarksInLine = 100_000;
const [lineFeed, carriageReturn] = Buffer.from('\n\r');

/** The parser builds a whole row before it can be refused, which takes seconds for millions of cells. */
function checkExtent(bytes: Uint8Array): void {
  const isMark = new Uint8Array(256);
  for (const byte of Buffer.from(',;\t|"')) isMark[byte] = 1;
  let lines = 0;
  let marks = 0;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index] ?? 0;
    if (byte === lineFeed || (byte === carriageReturn && bytes[index + 1] !== lineFeed)) {
      marks = 0;
      if (++lines > mostLines) throw tooManyRows();
    } else if (isMark[byte] && ++marks > mostMarksInLine) throw tooManyColumns();
  }
}

function decode(bytes: Uint8Array): string {
  const unreadable = new FileRefused('unreadable_file', `This file is not UTF-8 text. ${howToSave}`);
  if (bytes.includes(0)) throw unreadable;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable;
  }
}

/** Title lines and decimal commas mislead a plain count of separators, so the header decides. */
function bestSeparator(text: string, headerScore: (row: string[]) => number): string {
  const ranked = separators.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, sampleLength), {
      delimiter,
      newline: '\n',
      preview: headerSearchRows,
    });
    const rows = data.filter((row) => row.length > 1 && row.length <= importLimits.columns);
    const known = Math.max(0, ...rows.map(headerScore));
    const width = rows.find((row) => headerScore(row) === known)?.length ?? 0;
    const inLine = rows.filter((row) => row.length === width).length;
    const strayQuotes = rows.flat().filter((cell) => cell.startsWith(' "')).length;
    return { delimiter, rank: [known, width, inLine, -strayQuotes] };
  });
  ranked.sort((a, b) => b.rank.map((value, index) => value - (a.rank[index] ?? 0)).find(Boolean) ?? 0);
  return ranked[0]?.delimiter ?? ',';
}

export function readText(bytes: Uint8Array, headerScore: (row: string[]) => number): Sheet {
  const written = decode(bytes);
  checkExtent(bytes);
  const text = written.replace(/\r\n?/g, '\n');
  const rows: string[][] = [];
  let filledRows = 0;
  Papa.parse<string[]>(text, {
    delimiter: bestSeparator(text, headerScore),
    newline: '\n',
    // The fast mode splits the whole text at once, before any limit could be checked.
    fastMode: false,
    step({ data, errors }) {
      // Past a stray quotation mark, rows run into each other.
      if (errors.length > 0) {
        const problem = `Row ${rows.length + 1} has a quotation mark that is not closed, or this file is not a table.`;
        throw new FileRefused('unreadable_file', `${problem} ${howToSave}`);
      }
      const isBlank = isBlankRow(data);
      if (!isBlank && data.length > importLimits.columns) throw tooManyColumns();
      rows.push(isBlank ? [] : data);
      if (!isBlank) filledRows++;
      if (filledRows > importLimits.rows + headerSearchRows) throw tooManyRows();
    },
  });
  return { name: '', rows };
}
