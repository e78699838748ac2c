/** Rows that are part of a sheet's furniture rather than an item or a sale: totals, repeated headers and remarks. */
import type { ImportField } from '@booth/core/imports/fields';
import { LeftOut } from './line';
import type { RowReader, Table } from './rowReader';

const period =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:[a-z]{0,6})|month|monthly|week|weekly|daily|year|period|q\\d|\\d+';
const totalWords = `grand|sub|net|gross|booth|vendor|page|running|all|for|of|the|this|sales?|sold|items?|value|cost|due|fees?|commission|inventory|stock|amount|payout|${period}`;
const plainTotal = new RegExp(
  `^(?:(?:${totalWords})[ -]?){0,3}(?:totals?|sum|summe|average)(?: (?:${totalWords})){0,4}$`,
);
const remark =
  /^(?:#\D|\/\/|\*|notes?\b.?:|source:|(?:report )?(?:generated|exported|printed|created|updated|downloaded)\b|page \d|end of |thank you|seller id|\d+ (?:record|row|item)s?\b(?:\(s\))?(?: downloaded| exported|$))|:$/i;
const summedFields: readonly ImportField[] = ['lineTotal', 'soldPrice', 'price', 'unitPrice'];

export class Furniture {
  private readonly summedColumn: number | undefined;
  private sum = 0;
  private sumAtLastTotal = 0;
  private followsTotal = false;

  constructor(private readonly table: Table) {
    this.summedColumn = summedFields.flatMap((field) => table.columnsOf(field))[0];
  }

  /** Call it for each row in turn: it adds them up, to know a total by its figure. */
  check(reader: RowReader): void {
    if (reader.appId) return;
    const { cells, followsGap } = reader.row;
    const { headers, rows } = this.table.layout;
    const firstColumn = cells.findIndex((_, column) => reader.textAt(column));
    const first = reader.textAt(firstColumn);
    const lastColumn = cells.findLastIndex((_, column) => reader.textAt(column));
    const cents = (this.summedColumn === undefined ? null : reader.peekAt(this.summedColumn)) ?? 0;

    if ([reader.text('title'), first].some((label) => this.isTotal(label, cents, reader))) {
      this.sumAtLastTotal = this.sum;
      this.followsTotal = true;
      throw new LeftOut('A total row.');
    }
    if (first === headers[firstColumn] && reader.textAt(lastColumn) === headers[lastColumn]) {
      throw new LeftOut('A repeat of the headers.');
    }
    const isAlone = firstColumn === lastColumn && headers.length > 1 && reader.row !== rows[0];
    if (isAlone && (followsGap || this.followsTotal || remark.test(first))) {
      throw new LeftOut('A heading or remark, with nothing else in its row.');
    }
    if (lastColumn >= headers.length) {
      throw new LeftOut(
        'It has more cells than there are headers. Put quotation marks around a value with a comma.',
      );
    }
    this.followsTotal = false;
    this.sum += cents;
  }

  /** "Total Recall poster" is a find. "Kitchen total" is a total if its figure is the sum above it. */
  private isTotal(label: string, cents: number, reader: RowReader): boolean {
    if (label.length > 60 || !/total|sum|average/i.test(label)) return false;
    const words = label
      .toLowerCase()
      .replace(/[^a-z\d-]+/g, ' ')
      .trim();
    if (plainTotal.test(words)) return true;
    const isSum = cents > 0 && (cents === this.sum || cents === this.sum - this.sumAtLastTotal);
    return isSum && /\b(?:sub)?totals?\b/.test(words) && !reader.text('sku') && !reader.peekDay('soldOn');
  }
}
