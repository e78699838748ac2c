/** What a sale's line came to, and what the seller was charged for it. Tax and shipping are no part of either. */
import { percentOf, plainAmount } from '@booth/core/money';
import { headerWords } from '../columns/headers';
import { LeftOut } from './line';
import type { RowReader } from './rowReader';

export const refundReason = 'A refund or a charge, not a sale. Record a return on the sale itself.';

/** A fee or discount, written as an amount or a percentage. Marketplaces write both as negatives. */
function amountOff(reader: RowReader, column: number, priceCents: number): number {
  const text = reader.textAt(column);
  const isRate = text.endsWith('%') || reader.table.columnsOf('feeRate').includes(column);
  if (!isRate) return Math.abs(reader.centsAt(column) ?? 0);
  // A workbook's rate may be 0.1 for 10% even where it is not formatted as a percentage.
  const cell = reader.row.cells[column];
  const isFraction = typeof cell === 'number' && cell < 1;
  const percent = Math.abs(isFraction ? cell * 100 : Number(text.replace('%', '').replace(',', '.')));
  return percent <= 100 ? percentOf(priceCents, percent) : reader.unreadable(column, 'a percentage');
}

function chargedFee(reader: RowReader, priceCents: number): number | null {
  const columns = [...reader.table.columnsOf('fee'), ...reader.table.columnsOf('feeRate')];
  const fees = columns.map((column) => amountOff(reader, column, priceCents));
  return fees.length > 0 ? fees.reduce((sum, fee) => sum + fee) : null;
}

/** With no fee column, the fee is what is missing from the vendor's share. */
export function readFee(reader: RowReader, priceCents: number): number | null {
  const fee = chargedFee(reader, priceCents);
  const net = fee === null ? reader.cents('net') : null;
  return net === null ? fee : Math.max(0, priceCents - net);
}

/** "Sold price" beside a quantity may be for one or for all, and only the vendor knows unless the net shows it. */
export function forAllUnits(
  reader: RowReader,
  field: 'price' | 'soldPrice',
  cents: number,
  quantity: number,
): number {
  if (quantity === 1 || cents === 0) return cents;
  const net = reader.cents('net');
  const shownByNet = [cents * quantity, cents].find((line) => line - (chargedFee(reader, line) ?? 0) === net);
  if (shownByNet !== undefined) return shownByNet;
  const isShareOfOne = net !== null && net <= cents;
  const per = reader.table.questions.ask('pricePer', () => ({
    text: `Row ${reader.row.number} sold ${quantity}, and ${reader.table.headerOf(field)} says ${plainAmount(cents)}. Is that for one or for all?`,
    choices: [
      ['each', `For one: ${plainAmount(cents * quantity)} in all`],
      ['line', `For all ${quantity}`],
    ],
    usual: field === 'price' && !isShareOfOne ? 'each' : undefined,
  }));
  return per === 'each' ? cents * quantity : cents;
}

function lessDiscount(
  reader: RowReader,
  field: 'lineTotal' | 'soldPrice',
  cents: number,
  discount: number,
): number {
  if (discount === 0) return cents;
  const header = reader.table.headerOf(field);
  const net = reader.cents('net');
  const netIfTaken = cents - (chargedFee(reader, cents) ?? 0);
  if (/\bgross\b|order value/.test(headerWords(header)) || net === netIfTaken - discount)
    return cents - discount;
  if (net === netIfTaken) return cents;
  const answer = reader.table.questions.ask('discount', () => ({
    text: `Row ${reader.row.number} has ${header} ${plainAmount(cents)} and a discount of ${plainAmount(discount)}. What did it sell for?`,
    choices: [
      ['taken', `${plainAmount(cents)}: the discount is already off`],
      ['subtract', `${plainAmount(cents - discount)}: take the discount off`],
    ],
  }));
  return answer === 'taken' ? cents : cents - discount;
}

/** An "Amount" stands before its tax, but a "Total" may have the tax in it. */
const mayHoldExtras = (header: string) =>
  /^(?:order )?total(?! sale)|transaction amount/.test(headerWords(header));

function lessExtras(reader: RowReader, cents: number, extras: number): number {
  const header = reader.table.headerOf('lineTotal');
  if (extras === 0 || !mayHoldExtras(header)) return cents;
  const answer = reader.table.questions.ask('extras', () => ({
    text: `Row ${reader.row.number} has ${header} ${plainAmount(cents)}, and ${plainAmount(extras)} of tax or shipping. Is that part of ${header}?`,
    choices: [
      ['subtract', `Yes: it sold for ${plainAmount(cents - extras)}`],
      ['apart', `No: it sold for ${plainAmount(cents)}`],
    ],
  }));
  return answer === 'apart' ? cents : cents - extras;
}

export function readLinePrice(reader: RowReader, quantity: number): number {
  const { table } = reader;
  const total = reader.cents('lineTotal');
  const sold = reader.cents('soldPrice');
  const unit = reader.cents('unitPrice');
  const price = reader.cents('price');
  if ([total, sold, unit, price].some((cents) => cents !== null && cents < 0))
    throw new LeftOut(refundReason);

  const extras = table
    .columnsOf('extras')
    .reduce((sum, column) => sum + Math.abs(reader.peekAt(column) ?? 0), 0);
  const each = sold ?? unit ?? price;
  const [discountColumn] = table.columnsOf('discount');
  const undiscounted = each === null ? (total ?? 0) : each * quantity;
  const discount = discountColumn === undefined ? 0 : amountOff(reader, discountColumn, undiscounted);

  if (total !== null) {
    if (each === null) return lessDiscount(reader, 'lineTotal', lessExtras(reader, total, extras), discount);
    // Where the other columns explain the total, they show what is in it.
    const listed = [each * quantity, each].find((cents) => {
      const fee = chargedFee(reader, cents - discount) ?? 0;
      return [0, extras, -fee, extras - fee].some((added) =>
        [cents, cents - discount].includes(total - added),
      );
    });
    if (listed === undefined) {
      const isOrderTotal =
        unit !== null && total > unit * quantity && mayHoldExtras(table.headerOf('lineTotal'));
      return isOrderTotal ? unit * quantity - discount : lessExtras(reader, total, extras);
    }
    const mayBeDiscounted = sold !== null && total >= listed;
    return mayBeDiscounted ? lessDiscount(reader, 'soldPrice', listed, discount) : listed - discount;
  }
  if (sold !== null)
    return lessDiscount(reader, 'soldPrice', forAllUnits(reader, 'soldPrice', sold, quantity), discount);
  if (each !== null) {
    return (unit === null ? forAllUnits(reader, 'price', each, quantity) : unit * quantity) - discount;
  }
  const net = reader.cents('net');
  if (net === null || table.has('lineTotal')) throw new LeftOut('No price.');
  if (table.has('feeRate'))
    throw new LeftOut('Only the amount after fees is given, so its price is not known.');
  return net + (chargedFee(reader, net) ?? 0);
}
