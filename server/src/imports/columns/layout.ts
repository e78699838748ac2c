/** Finds the table in a file, and what each of its columns holds. */
import { importLimits, type ImportField, type ImportKind } from '@booth/core/imports/fields';
import type { ImportColumn, ImportMapping } from '@booth/core/imports/wire';
import { looksLikeNumber } from '../cells/numbers';
import { oneLine, shortened, tidyText } from '../cells/text';
import { FileRefused, isBlankRow, tooManyColumns, tooManyRows, type Cell, type Sheet } from '../file/table';
import type { Questions } from '../questions';
import { guessFields, repeatableFields } from './guessFields';
import { findHeader } from './headers';

export interface TableRow {
  number: number;
  cells: Cell[];
  followsGap: boolean;
}

export interface Layout {
  columns: ImportColumn[];
  /** As written, to recognise the header where it is repeated. */
  headers: string[];
  rows: TableRow[];
}

const examplesPerColumn = 50;
const priceFields: Record<ImportKind, readonly [ImportField, ...ImportField[]]> = {
  items: ['price', 'soldPrice'],
  sales: ['lineTotal', 'price', 'unitPrice', 'soldPrice', 'net'],
};
const sheetNames: Record<ImportKind, RegExp> = {
  items: /stock|inventory|items|products|listings|finds/i,
  sales: /sales|sold|orders|statement|transactions/i,
};

function chooseTable(sheets: readonly Sheet[], kind: ImportKind, questions: Questions) {
  const found = sheets.flatMap((sheet) => {
    if (sheet.rows.some((row) => row.length > importLimits.columns)) throw tooManyColumns();
    const header = findHeader(sheet.rows, kind);
    return header ? [{ ...sheet, header }] : [];
  });
  const filled = found.filter(({ rows, header }) => !rows.slice(header.index + 1).every(isBlankRow));
  const recognised = filled.filter(({ header }) => header.score > 0);
  const tables = recognised.length > 0 ? recognised : filled;
  const [first] = tables;
  if (!first) {
    const problem =
      found.length > 0
        ? 'This file has headers but no rows. Add one row for each item or sale.'
        : 'No table was found in this file. It needs a row of headers, such as Title and Price, with rows beneath.';
    throw new FileRefused('unreadable_file', problem);
  }
  if (tables.length === 1) return first;

  const named = tables.filter(({ name }) => sheetNames[kind].test(name));
  const name = questions.ask('sheet', () => ({
    text: 'This workbook has several tables. Which sheet do you want to import?',
    choices: tables.map((table) => [table.name, table.name] as const),
    usual: named.length === 1 ? named[0]?.name : undefined,
  }));
  return tables.find((table) => table.name === name) ?? first;
}

function examplesOf(rows: readonly TableRow[], column: number): string[] {
  const examples: string[] = [];
  for (const { cells } of rows) {
    const text = cells[column] ? tidyText(cells[column]) : '';
    if (text && examples.push(text) === examplesPerColumn) break;
  }
  return examples;
}

function askForMissingColumns(columns: ImportColumn[], kind: ImportKind, questions: Questions): void {
  const lacks = (fields: readonly ImportField[]) =>
    !columns.some(({ field }) => field && fields.includes(field));
  const choicesWhere = (fits: (example: string) => boolean) =>
    columns
      .map((column, index) => ({ ...column, index }))
      .filter(({ field, example }) => !field && example)
      .sort((a, b) => Number(fits(b.example)) - Number(fits(a.example)))
      .map(({ index, header, example }) => [String(index), `${header}: ${example}`] as const);
  const assign = (answer: string, field: ImportField) => {
    const column = columns[Number(answer)];
    if (column) column.field = field;
  };

  if (lacks(kind === 'items' ? ['title'] : ['title', 'sku'])) {
    const choices = choicesWhere((example) => /\p{L}/u.test(example));
    const text = `Which column says what ${kind === 'items' ? 'each item is' : 'was sold'}?`;
    assign(
      questions.ask('titleColumn', () => ({ text, choices: [...choices, ['none', 'None of them']] })),
      'title',
    );
  }
  if (lacks(priceFields[kind])) {
    const choices = choicesWhere(looksLikeNumber);
    const none = kind === 'items' ? 'None: I will price them later' : 'None of them';
    const text = 'Which column holds the price?';
    assign(
      questions.ask('priceColumn', () => ({ text, choices: [...choices, ['none', none]] })),
      priceFields[kind][0],
    );
  }
}

export function findLayout(
  sheets: readonly Sheet[],
  { kind, mapping }: { kind: ImportKind; mapping: ImportMapping },
  questions: Questions,
): Layout {
  const { rows: sheetRows, header } = chooseTable(sheets, kind, questions);
  const rows = sheetRows.flatMap((cells, index) =>
    index > header.index && !isBlankRow(cells)
      ? [{ number: index + 1, cells, followsGap: isBlankRow(sheetRows[index - 1] ?? []) }]
      : [],
  );
  if (rows.length > importLimits.rows) throw tooManyRows();

  const { headers } = header;
  const examples = headers.map((_, column) => examplesOf(rows, column));
  const changes = new Map(Object.entries(mapping));
  const chosen = headers.map((text, column) =>
    changes.has(String(column)) ? changes.get(String(column)) : changes.get(text),
  );
  const columns = guessFields(headers, examples, kind).map((guess, column) => ({
    header: shortened(oneLine(headers[column] ?? ''), 80) || `Column ${column + 1}`,
    field: chosen[column] === undefined ? guess : chosen[column],
    example: shortened(oneLine(examples[column]?.[0] ?? ''), 60),
  }));
  // A column that the vendor chose replaces the one guessed for that field.
  columns.forEach((column, index) => {
    const isReplaced =
      column.field && !repeatableFields.includes(column.field) && chosen.includes(column.field);
    if (chosen[index] === undefined && isReplaced) column.field = null;
  });
  askForMissingColumns(columns, kind, questions);
  return { columns, headers, rows };
}
