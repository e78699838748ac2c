/** Rows that are part of a sheet's furniture rather than an item or a sale: totals, repeated headers and remarks. */
import type { ImportField, ImportKind } from '@booth/core/imports/fields';
import { quoted } from '../cells/text';
import { headerScore } from '../columns/headers';
import { LeftOut } from './line';
import type { RowReader, Table } from './rowReader';

const period =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:[a-z]{0,6})|month|monthly|week|weekly|daily|year|period|q\\d|\\d+';
const totalWords = `grand|sub|net|gross|booth|vendor|page|running|all|for|of|the|this|sales?|sold|items?|value|cost|due|fees?|commission|inventory|stock|amount|payout|${period}`;
const plainTotal = new RegExp(
  `^(?:(?:${totalWords})[ -]?){0,3}(?:totals?|sum|summe|average)(?: (?:${totalWords})){0,4}$`,
);
const remark =
  /^(?:#\D|\/\/|\*|notes?\b.?:|source:|(?:report )?(?:generated|exported|printed|created|updated|downloaded)\b|page \d|end of |thank you|seller id|\d+ (?:record|row|item)s?\b(?:\(s\))?(?: downloaded| exported|$))|:$|^[^\p{L}\d]+$/iu;
const notSalesHeading =
  /^(?:other |vendor |booth )?(?:returns|refunds|voids|charges|deductions|adjustments|expenses|payouts|payments|rent|fees)\b/i;
/** A title and one more field. */
const leastHeaderScore = 4;
const summedFields: readonly ImportField[] = ['lineTotal', 'soldPrice', 'price', 'unitPrice'];

export class Furniture {
  private readonly summedColumn: number | undefined;
  private sum = 0;
  private sumAtLastTotal = 0;
  private followsTotal = false;
  /** Why the rows from here on are left out: a statement goes on to its returns or its charges. */
  private otherSection: string | null = null;
  private hasOtherHeaders = false;

  constructor(
    private readonly table: Table,
    private readonly kind: ImportKind,
  ) {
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
    const amount = this.summedColumn === undefined ? null : reader.peekAt(this.summedColumn);
    const cents = amount ?? 0;

    if ([reader.text('title'), first].some((label) => this.isTotal(label, cents, reader))) {
      this.sumAtLastTotal = this.sum;
      this.followsTotal = true;
      throw new LeftOut('A total row.');
    }
    if (headers.every((header, column) => reader.textAt(column) === header)) {
      this.hasOtherHeaders = false;
      throw new LeftOut('A repeat of the headers.');
    }
    const isAlone = firstColumn === lastColumn && headers.length > 1;
    const isSetApart = reader.row !== rows[0] && (followsGap || this.followsTotal);
    if (isAlone && (this.kind === 'sales' || isSetApart || remark.test(first))) {
      this.otherSection =
        this.kind === 'sales' && notSalesHeading.test(first) && !/\d/.test(first) ? first : null;
      throw new LeftOut('A heading or remark, with nothing else in its row.');
    }
    if (isSetApart && typeof amount !== 'number' && headerScore(cells, this.kind) >= leastHeaderScore) {
      this.hasOtherHeaders = true;
    }
    if (this.otherSection) throw new LeftOut(`Listed under ${quoted(this.otherSection)}, so not a sale.`);
    if (this.hasOtherHeaders)
      throw new LeftOut('Part of another table, with other headers. Import it on its own.');
    if (this.followsTotal && this.kind === 'sales' && this.table.has('soldOn') && !reader.peekDay('soldOn')) {
      throw new LeftOut('A summary line, below the total and with no date.');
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
