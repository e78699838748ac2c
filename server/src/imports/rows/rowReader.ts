import type { Day } from '@booth/core/calendar';
import { wholeId } from '@booth/core/ids';
import type { ImportField } from '@booth/core/imports/fields';
import { plainAmount } from '@booth/core/money';
import { readHundredths, type DecimalMark } from '../cells/numbers';
import { exportedText, quoted, tidyText } from '../cells/text';
import type { Layout, TableRow } from '../columns/layout';
import { daysByText, decimalMarks } from '../columns/styles';
import type { Questions } from '../questions';
import { LeftOut } from './line';

/** A table whose columns and styles are settled. */
export class Table {
  readonly marks: Map<number, DecimalMark>;
  readonly days: Map<number, Map<string, Day | null>>;
  private readonly positions = new Map<ImportField, number[]>();

  constructor(
    readonly layout: Layout,
    readonly today: Day,
    readonly questions: Questions,
  ) {
    layout.columns.forEach(({ field }, column) => {
      if (field) this.positions.set(field, [...this.columnsOf(field), column]);
    });
    this.marks = decimalMarks(layout, questions);
    this.days = daysByText(layout, today, questions);
  }

  columnsOf(field: ImportField): readonly number[] {
    return this.positions.get(field) ?? [];
  }

  has(field: ImportField): boolean {
    return this.positions.has(field);
  }

  headerAt(column: number | undefined): string {
    return this.layout.columns[column ?? -1]?.header ?? '';
  }

  headerOf(field: ImportField): string {
    return this.headerAt(this.columnsOf(field)[0]);
  }
}

/** One row's values. A blank is null, and a value that cannot be read leaves the row out. */
export class RowReader {
  readonly changes: string[] = [];
  readonly appId: string | null = null;

  constructor(
    readonly table: Table,
    readonly row: TableRow,
    /** The first row of the same product or order, which alone carries what its rows share. */
    readonly leader?: RowReader,
  ) {
    const appId = this.text('appId');
    if (wholeId.test(appId)) this.appId = appId;
  }

  textAt(column: number): string {
    const cell = this.row.cells[column] ?? '';
    return cell === '' ? '' : this.appId ? exportedText(cell) : tidyText(cell);
  }

  text(field: ImportField): string {
    const column = this.table.columnsOf(field).find((position) => this.textAt(position));
    return column === undefined ? '' : this.textAt(column);
  }

  sharedText(field: ImportField): string {
    return this.text(field) || (this.leader?.text(field) ?? '');
  }

  sharedTextAt(column: number): string {
    return this.textAt(column) || (this.leader?.textAt(column) ?? '');
  }

  /** Signed cents. Null when blank, undefined when unreadable. */
  peekAt(column: number, text = this.textAt(column)): number | null | undefined {
    if (text === '') return null;
    return /^free$/i.test(text) ? 0 : readHundredths(text, this.markAt(column))?.value;
  }

  centsAt(column: number): number | null {
    const text = this.textAt(column);
    if (text === '') return null;
    const number = readHundredths(text, this.markAt(column));
    if (number?.isRounded) this.note(`${this.named(column)} is rounded to ${plainAmount(number.value)}.`);
    return number?.value ?? this.peekAt(column) ?? this.unreadable(column, 'an amount');
  }

  cents(field: ImportField): number | null {
    const [column] = this.table.columnsOf(field);
    return column === undefined ? null : this.centsAt(column);
  }

  /** Several columns add up: a till lists its stock by location. */
  count(field: ImportField): number | null {
    let total: number | null = null;
    for (const column of this.table.columnsOf(field)) {
      const hundredths = this.peekAt(column, this.textAt(column).replace(/^x ?| ?(?:x|pcs?|ea)$/i, ''));
      if (hundredths === null) continue;
      if (hundredths === undefined || hundredths % 100 !== 0) this.unreadable(column, 'a whole number');
      total = (total ?? 0) + hundredths / 100;
    }
    return total;
  }

  /** Null when blank, undefined when unreadable. */
  peekDay(field: ImportField): Day | null | undefined {
    const [column] = this.table.columnsOf(field);
    const text = column === undefined ? '' : this.sharedTextAt(column);
    return text === '' ? null : (this.table.days.get(column ?? -1)?.get(text) ?? undefined);
  }

  day(field: ImportField): Day | null {
    const day = this.peekDay(field);
    return day === undefined ? this.unreadable(this.table.columnsOf(field)[0] ?? -1, 'a date') : day;
  }

  note(change: string): void {
    if (!this.changes.includes(change)) this.changes.push(change);
  }

  unreadable(column: number, what: string): never {
    throw new LeftOut(`${this.named(column)} cannot be read as ${what} in this column.`);
  }

  private named(column: number): string {
    return `${this.table.headerAt(column)} ${quoted(this.sharedTextAt(column))}`;
  }

  private markAt(column: number): DecimalMark {
    return typeof this.row.cells[column] === 'number' ? '.' : (this.table.marks.get(column) ?? '.');
  }
}
