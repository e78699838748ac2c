import type { Day } from '@booth/core/calendar';
import { formatDay } from '@booth/core/localTime';
import { isYes, quoted } from '../cells/text';
import { LeftOut, type SaleFields } from './line';
import type { RowReader } from './rowReader';
import { readFee, readLinePrice, refundReason } from './saleAmounts';

const refundTypes = /(?<![a-z])(?:refund|return|chargeback|revers)/i;
const otherTypes =
  /^(?:.* )?(?:cancell?ed|void(?:ed)?|hold|payout|fees?|transfer|adjustment|deposit|withdrawal|dispute|claim|rent|tax|vat|marketing|listing|shipping(?: label)?|postage|unpaid|expired|failed|layaway)$/i;
const otherTitles =
  /^(?:(?:booth |space |monthly |[a-z]{3,9} )?rent(?:al fee)?(?: for .*| [-–] .*)?|shipping|postage|sales tax|tips?|payout|(?:opening |closing |previous )?balance(?: forward| due)?|commission|(?:card |credit card )?fees?)$/i;
const refundTitles =
  /^(?:refund|return|void)(?:ed)?(?:$|:| [-–] | of | for )|\((?:refund|return|void)(?:ed)?\)$/i;

/** Leaves out the rows of a statement that are not sales. */
function checkIsSale(reader: RowReader, title: string): void {
  if (reader.appId) return;
  for (const column of reader.table.columnsOf('status')) {
    const type = reader.sharedTextAt(column).replaceAll('_', ' ');
    if (/^partial(?:ly)? refund/i.test(type)) reader.note('Partly refunded. The full price is recorded.');
    else if (refundTypes.test(type)) throw new LeftOut(refundReason);
    else if (otherTypes.test(type))
      throw new LeftOut(`${reader.table.headerAt(column)} is ${quoted(type)}, not a sale.`);
  }
  if (/^payment for order/i.test(title)) reader.note('A whole payment, which may include shipping and tax.');
  if (refundTitles.test(title)) throw new LeftOut(refundReason);
  if (otherTitles.test(title) && !reader.text('sku')) throw new LeftOut('A charge or payment, not a sale.');
}

/** `dayAbove` is the last date written: statements often give it only on each day's first line. */
export function readSoldOn(reader: RowReader, dayAbove: Day | null): Day {
  const written = reader.day('soldOn');
  if (written) return written;
  const { questions, today } = reader.table;
  const answer = questions.ask<string>('undated', () => ({
    text: `Some sales have no date, the first in row ${reader.row.number}. When were they sold?`,
    choices: [
      [today, 'Today'],
      ...(dayAbove ? [['above', 'On the date in the row above'] as const] : []),
      ['leaveOut', 'Leave them out'],
    ],
    takesDay: true,
  }));
  const day = answer === 'above' ? dayAbove : answer;
  if (!day || day === 'leaveOut') throw new LeftOut('Sold, but with no date.');
  reader.note(`No date, so it is dated ${formatDay(day)}.`);
  return day;
}

export const readPaidByCard = (reader: RowReader): boolean =>
  /\b(?:(?<!gift )card|credit|debit|visa|mastercard|amex|cc)\b/i.test(reader.text('payment'));

export function readSale(reader: RowReader, title: string, dayAbove: Day | null): SaleFields {
  checkIsSale(reader, title);
  const quantity = reader.count('quantity') ?? 1;
  if (quantity < 0) throw new LeftOut(refundReason);
  if (quantity === 0) throw new LeftOut('Its quantity is 0.');
  const priceCents = readLinePrice(reader, quantity);
  if (priceCents < 0) throw new LeftOut(refundReason);
  const unitCost = reader.cents('cost');
  return {
    priceCents,
    feeCents: readFee(reader, priceCents),
    costCents: reader.cents('totalCost') ?? (unitCost === null ? null : unitCost * quantity),
    quantity,
    paidByCard: readPaidByCard(reader),
    returnedOn: reader.day('returnedOn'),
    feeRefunded: isYes(reader.text('feeRefunded')),
    soldOn: readSoldOn(reader, dayAbove),
  };
}
