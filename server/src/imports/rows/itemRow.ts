import type { Day } from '@booth/core/calendar';
import { limits } from '@booth/core/limits';
import { groupThousands, plainAmount } from '@booth/core/money';
import { headerWords } from '../columns/headers';
import { htmlToText, isNo, isYes, quoted, shortened, splitTags } from '../cells/text';
import { LeftOut, type ItemFields, type SaleFields } from './line';
import type { RowReader, Table } from './rowReader';
import { forAllUnits, readFee } from './saleAmounts';
import { readPaidByCard, readSoldOn } from './saleRow';

const soldWords = /^(?:sold|shipped)\b/i;
const goneWords =
  /^(?:removed|deleted|donated|broken|damaged|missing|lost|stolen|kept|gifted|trashed|discarded)\b/i;
const offBoothWords =
  /^(?:off[ -]?booth|draft|inactive|archived|unlisted|delisted|not listed|(?:in )?storage|(?:at )?home|(?:on )?hold|reserved|no|false)\b/i;
const emptyVariants = /^(?:default title|regular|default|physical good)$/i;

function fitted(reader: RowReader, text: string, length: number, what: string): string {
  if (text.length <= length) return text;
  reader.note(`${what} is shortened to ${groupThousands(length)} characters.`);
  return shortened(text, length);
}

function readDescription(reader: RowReader, fullTitle: string): string | null {
  const written = reader.sharedText('description');
  const mayBeHtml = !reader.appId && /<\/[a-z]+>|<br\b|&(?:amp|quot|nbsp|#\d+);/i.test(written);
  const parts = [
    fullTitle.length > limits.titleLength ? fullTitle : '',
    mayBeHtml ? htmlToText(written) : written,
  ];
  return (
    fitted(reader, parts.filter(Boolean).join('\n\n'), limits.descriptionLength, 'The description') || null
  );
}

function readTags(reader: RowReader): string[] {
  const tags = reader.table
    .columnsOf('tags')
    .flatMap((column) => splitTags(reader.sharedTextAt(column), reader.appId !== null))
    .filter((tag) => reader.appId || !emptyVariants.test(tag))
    .map((tag) => fitted(reader, tag, limits.tagLength, 'A tag'));
  if (tags.length > limits.tags) reader.note(`Only its first ${limits.tags} tags are kept.`);
  return tags.slice(0, limits.tags);
}

function readCost(reader: RowReader, quantity: number): number | null {
  const each = reader.cents('cost');
  const total = each === null ? reader.cents('totalCost') : null;
  if (total === null) return each;
  const share = Math.round(total / quantity);
  if (share * quantity !== total) reader.note(`Its cost is rounded to ${plainAmount(share)} each.`);
  return share;
}

/** A bad date is no reason to lose the item. */
function readAcquiredOn(reader: RowReader): Day | undefined {
  const day = reader.peekDay('acquiredOn');
  if (day === null) return undefined;
  if (day && (reader.appId || day <= reader.table.today)) return day;
  reader.note(
    `${reader.table.headerOf('acquiredOn')} ${quoted(reader.text('acquiredOn'))} is not a past day, so it is not used.`,
  );
  return undefined;
}

function isSold(reader: RowReader, statuses: readonly string[]): boolean {
  const mark = reader.text('soldMark');
  if (isNo(mark)) return false;
  if (isYes(mark) || statuses.some((status) => soldWords.test(status)) || reader.text('soldOn')) return true;
  // "Sale price" beside a price may only be a markdown.
  const saysSold = /\b(?:sold|final)\b/.test(headerWords(reader.table.headerOf('soldPrice')));
  return saysSold && Boolean(reader.cents('soldPrice'));
}

function unitsInStock(reader: RowReader): number {
  const left = reader.count('quantityLeft');
  const gone = left === null ? (reader.count('soldQuantity') ?? 0) : 0;
  const units = left ?? (reader.count('quantity') ?? 1) - gone;
  if (units > 0 && gone > 0)
    reader.note(`${gone} sold with no price or date, so only the ${units} left come in.`);
  if (units > 0) return units;
  const answer = reader.table.questions.ask('noStock', () => ({
    text: 'Some rows have none in stock. What should happen to them?',
    choices: [
      ['leaveOut', 'Leave them out'],
      ['one', 'Import one of each'],
    ],
    usual: 'leaveOut',
  }));
  if (answer === 'leaveOut') throw new LeftOut('None in stock.');
  reader.note('None in stock, so it comes in with a quantity of 1.');
  return 1;
}

function readItemSale(reader: RowReader, askingCents: number | null, dayAbove: Day | null) {
  const [written, left] = [reader.count('quantity'), reader.count('quantityLeft')];
  const soldCents = reader.cents('soldPrice');
  if ((left ?? written) === 0 && !reader.table.has('soldPrice') && !reader.table.has('soldOn')) {
    throw new LeftOut('Sold, with none left. Import its sale from a sales file.');
  }
  const quantity = reader.count('soldQuantity') || Math.max(1, (written ?? 0) - (left ?? 0));
  const priceCents =
    soldCents === null
      ? askingCents && askingCents * quantity
      : forAllUnits(reader, 'soldPrice', soldCents, quantity);
  if (priceCents === null) throw new LeftOut('Sold, but with no price.');
  if (soldCents === null) reader.note('No sold price, so the sale is at its asking price.');
  const sale: SaleFields = {
    priceCents,
    feeCents: readFee(reader, priceCents),
    costCents: null,
    quantity,
    paidByCard: readPaidByCard(reader),
    returnedOn: null,
    feeRefunded: false,
    soldOn: readSoldOn(reader, dayAbove),
  };
  return { sale, units: left === null ? Math.max(written ?? 0, quantity) : Math.max(0, left) + quantity };
}

/** A statement taken for stock would fill the booth with things that are gone. */
export function checkIsStock(table: Table): void {
  const tracksSales = (['soldOn', 'soldPrice', 'soldMark', 'status'] as const).some((field) =>
    table.has(field),
  );
  if (tracksSales || !table.has('fee') || !table.has('acquiredOn')) return;
  table.questions.ask('isStock', () => ({
    text: `This file has dates and a column called ${table.headerOf('fee')}, so it looks like sales. If it is, import it as Sales.`,
    choices: [['yes', 'It is stock: import it as items']],
  }));
}

/** A row of stock. One that has sold gives its sale too. */
export function readItem(reader: RowReader, fullTitle: string, dayAbove: Day | null) {
  const statuses = reader.table.columnsOf('status').map((column) => reader.sharedTextAt(column));
  const gone = statuses.find((status) => goneWords.test(status));
  if (gone) throw new LeftOut(`Its status is ${quoted(gone)}, so it is no longer in stock.`);

  const isPricedSold = soldWords.test(reader.text('price'));
  if (isPricedSold && reader.cents('soldPrice') === null) {
    throw new LeftOut(
      `Its price says ${quoted(reader.text('price'))}, but it has no sold price. Add one to import its sale.`,
    );
  }
  const askingCents = isPricedSold ? null : reader.cents('price');
  const isVariant = reader.leader !== undefined && !reader.text('title');
  if (isVariant && askingCents === null && !isPricedSold)
    throw new LeftOut('Only a further picture of the product above.');

  const { sale, units } =
    isPricedSold || isSold(reader, statuses)
      ? readItemSale(reader, askingCents, dayAbove)
      : { sale: undefined, units: unitsInStock(reader) };
  const priceCents = askingCents ?? (sale ? Math.round(sale.priceCents / sale.quantity) : 0);
  if (askingCents === null && !sale) reader.note('No price, so it comes in as “Needs price”.');
  const originalCents = reader.cents('originalPrice') ?? 0;

  const item: ItemFields = {
    priceCents,
    costCents: readCost(reader, units),
    originalPriceCents: reader.appId
      ? reader.cents('originalPrice')
      : originalCents > priceCents
        ? originalCents
        : null,
    quantity: units,
    description: readDescription(reader, fullTitle),
    tags: readTags(reader),
    status: statuses.some((status) => offBoothWords.test(status)) ? 'offBooth' : 'available',
    acquiredOn: readAcquiredOn(reader),
    source: fitted(reader, reader.sharedText('source'), limits.titleLength, 'The source') || null,
  };
  return { item, sale };
}
