/** From a file's bytes to what its rows say. It knows nothing of the vendor's books, so it can run in a worker. */
import type { Day } from '@booth/core/calendar';
import type { ImportKind } from '@booth/core/imports/fields';
import type { ImportAnswers, ImportMapping, RowNote } from '@booth/core/imports/wire';
import { limits } from '@booth/core/limits';
import { oneLine, quoted, shortened } from './cells/text';
import { headerScore } from './columns/headers';
import { findLayout } from './columns/layout';
import { readText } from './file/readText';
import { isZip, readWorkbook } from './file/readWorkbook';
import { Questions } from './questions';
import { Furniture } from './rows/furniture';
import { checkIsStock, readItem } from './rows/itemRow';
import { LeftOut, type Line, type ReadFile } from './rows/line';
import { RowReader, Table } from './rows/rowReader';
import { readSale } from './rows/saleRow';

export interface ReadRequest {
  bytes: Uint8Array;
  kind: ImportKind;
  mapping: ImportMapping;
  answers: ImportAnswers;
  today: Day;
}

function readSku(reader: RowReader): string | null {
  const sku = reader.text('sku');
  if (reader.appId || !sku) return sku || null;
  const isMangled = /^\d(?:[.,]\d+)?E\+\d+$/i.test(sku);
  if (!isMangled && sku.length <= limits.skuLength) return oneLine(sku).replace(/^(\d+)\.0$/, '$1');
  const problem = isMangled ? 'was cut short by a spreadsheet' : `is over ${limits.skuLength} characters`;
  reader.note(`SKU ${quoted(sku)} ${problem}, so it is not used.`);
  return null;
}

function readLine(reader: RowReader, kind: ImportKind, dayAbove: Day | null): Line {
  const { appId, changes, table } = reader;
  const sku = readSku(reader);
  const written = kind === 'items' ? reader.sharedText('title') : reader.text('title');
  const standIn = kind === 'sales' && (sku ? `SKU ${sku}` : !table.has('title') && 'Sale');
  const fullTitle = (appId ? written : oneLine(written)) || standIn;
  if (!fullTitle) throw new LeftOut('No title.');
  if (!written && !sku) reader.note('No title, so it is called “Sale”.');
  if (fullTitle.length > limits.titleLength) {
    const rest = kind === 'items' ? ' The description keeps all of it.' : '';
    reader.note(`The title is shortened to ${limits.titleLength} characters.${rest}`);
  }
  const parts =
    kind === 'items'
      ? readItem(reader, fullTitle, dayAbove)
      : { sale: readSale(reader, fullTitle, dayAbove) };
  return {
    row: reader.row.number,
    title: shortened(fullTitle, limits.titleLength),
    sku,
    appId,
    changes,
    ...parts,
  };
}

function readLines(table: Table, kind: ImportKind) {
  const lines: Line[] = [];
  const leftOut: RowNote[] = [];
  const furniture = new Furniture(table, kind);
  const leaders = new Map<string, RowReader>();
  let dayAbove: Day | null = null;

  for (const row of table.layout.rows) {
    let reader = new RowReader(table, row);
    const group = reader.text('group');
    if (leaders.has(group)) reader = new RowReader(table, row, leaders.get(group));
    else if (group) leaders.set(group, reader);
    try {
      furniture.check(reader);
      dayAbove = reader.peekDay('soldOn') ?? dayAbove;
      lines.push(readLine(reader, kind, dayAbove));
    } catch (thrown) {
      if (!(thrown instanceof LeftOut)) throw thrown;
      const title = shortened(oneLine(reader.sharedText('title')), limits.titleLength);
      leftOut.push({ row: row.number, title, reason: thrown.reason });
    }
  }
  return { lines, leftOut };
}

export async function readFile({ bytes, kind, mapping, answers, today }: ReadRequest): Promise<ReadFile> {
  const sheets = isZip(bytes)
    ? await readWorkbook(bytes)
    : [readText(bytes, (row) => headerScore(row, kind))];
  const questions = new Questions(answers);
  const layout = findLayout(sheets, { kind, mapping }, questions);
  const table = new Table(layout, today, questions);
  if (kind === 'items') checkIsStock(table);
  const rows = readLines(table, kind);
  return { columns: layout.columns, questions: questions.asked, ...rows };
}
