import { unguardText } from '@booth/core/exports/csv';
import { decodeHTML } from 'entities';
import Papa from 'papaparse';
import type { Cell } from '../file/table';

const blankMarks = /^(?:[-–—?]{1,3}|[$£€]\s*-|#?n\/?a|null|undefined|nan|none|unknown|tbd|variable)$/i;
const invisible = /[\u200b\u2060\ufeff\0-\x08\x0b\x0c\x0e-\x1f]/g;

/** As much as a spreadsheet's cell holds, and far more than any field keeps. */
const longestCell = 32_767;

/** Numbers lose the noise of binary fractions, and keep every digit of a barcode. */
const textOf = (cell: Cell): string =>
  typeof cell === 'string' ? cell.slice(0, longestCell) : String(Number(cell.toPrecision(15)));

/** A cell of this app's own export, which holds exactly what the vendor typed. */
export const exportedText = (cell: Cell): string => unguardText(textOf(cell).trim());

/** A cell of anyone else's file. Marks that stand for "nothing" become blank. */
export function tidyText(cell: Cell): string {
  let text = textOf(cell).trim();
  if (/[^ -~]/.test(text)) text = text.replace(invisible, '').normalize('NFC').trim();
  // Two ways in which exports keep a spreadsheet from turning 007 into 7.
  text = /^(?:="(.*)"|'(\d+(?:\.\d+)?))$/.exec(text)?.slice(1).join('') ?? unguardText(text);
  return blankMarks.test(text) ? '' : text;
}

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** Never ends on half of an emoji. */
export const shortened = (text: string, length: number): string =>
  text
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();

export const quoted = (text: string): string => `“${text.length > 40 ? `${shortened(text, 39)}…` : text}”`;

export function htmlToText(html: string): string {
  const lines = html
    .replace(/<br\b[^<>]*>|<\/(?:p|div|li|h\d|tr)>/gi, '\n')
    .replace(/<\/?[a-z!][^<>]*>/gi, '');
  return decodeHTML(lines)
    .split('\n')
    .map((line) => oneLine(line).trim())
    .filter(Boolean)
    .join('\n');
}

export function splitTags(text: string, isOwnExport: boolean): string[] {
  const tags = isOwnExport
    ? Papa.parse<string[]>(text, { delimiter: ', ' }).data.flat()
    : text.split(/[,;|>\n]/).map(oneLine);
  return tags.map((tag) => tag.trim()).filter(Boolean);
}

export const isYes = (text: string): boolean => /^(?:y|yes|true|x|1|sold|[✓✔☑✅]\ufe0f?)$/i.test(text);
export const isNo = (text: string): boolean => /^(?:n|no|false|0|unsold|not sold|not yet)$/i.test(text);
