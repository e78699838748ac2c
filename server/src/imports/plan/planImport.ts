/** Compares a file with the vendor's books. The preview shows this plan, and a commit stores its rows. */
import type { CommandContext } from '@booth/core/commands/run';
import type { ImportAnswers, ImportPreview, RowNote } from '@booth/core/imports/wire';
import { formatDay } from '@booth/core/localTime';
import type { Booth, Item, Sale } from '@booth/core/records';
import type { Books } from '../../ledger/drafts';
import { quoted } from '../cells/text';
import { Questions } from '../questions';
import { LeftOut, type Line, type ReadFile } from '../rows/line';
import { inTurns } from './inTurns';
import { newlySold } from './newlySold';
import { areWordedAlike, recordedSales, type SaleLine } from './recordedSales';
import { Rehearsal, type WritableLedger } from './rehearsal';
import { StockIndex, titleKey } from './stockIndex';
import { sampleOf, totalsOf, type SavedLine } from './summary';

export interface Plan {
  preview: ImportPreview;
  /** The new rows as they will be stored. */
  items: Item[];
  sales: Sale[];
}

export interface Planning {
  booth: Booth;
  books: Books;
  /** The same books, which take the import's rows. */
  ledger: WritableLedger;
  /** The ids that earlier imports into this booth made. */
  importedHere?: ReadonlySet<string>;
  answers: ImportAnswers;
  context: CommandContext;
}

const sampleSize = 5;

function compare(lines: readonly Line[], { booth, books, importedHere }: Planning) {
  const stock = new StockIndex(booth.id, books.booths, books.items);
  const knownItems = stock.repeatsIn(
    lines.filter((line) => line.item),
    importedHere,
  );
  const saleLines = lines.flatMap((line): SaleLine[] => {
    const known = knownItems.get(line);
    const match = line.item
      ? known && { item: known, by: line.sku ? ('sku' as const) : ('title' as const) }
      : stock.match(line);
    return line.sale ? [{ line, sale: line.sale, match }] : [];
  });
  const matches = new Map(saleLines.map(({ line, match }) => [line, match?.item]));
  return { knownItems, matches, knownSales: recordedSales(saleLines, booth.id, books) };
}

function repeatReason(
  line: Line,
  item: Item | undefined,
  sale: Sale | undefined,
  { booth, books }: Planning,
) {
  if (sale) return `Already recorded, on ${formatDay(sale.soldOn)}.`;
  if (!item) return undefined;
  // A known item that the sheet now marks sold needs only its sale, but another sheet may reuse its number.
  if (line.sale && (titleKey(line.title) === titleKey(item.title) || areWordedAlike(line.title, item.title)))
    return undefined;
  const where =
    item.boothId === booth.id ? 'this booth' : books.booths.find(({ id }) => id === item.boothId)?.name;
  return `Already in ${where}, as ${quoted(item.title)} (SKU ${item.sku}).`;
}

const soldBeforeReason = ({ title, status, unitsSold }: Item) =>
  status === 'sold'
    ? `${quoted(title)} is already in your books, and sold.`
    : `${quoted(title)} already has ${unitsSold} sold. Record any later sales by hand, or from a sales file.`;

function feeOf({ sale }: Line, booth: Booth, questions: Questions): number | undefined {
  if (sale?.feeCents !== null) return sale?.feeCents;
  if (booth.commissionPct === 0) return 0;
  const answer = questions.ask('boothFee', () => ({
    text: 'The file gives no fee for some sales. What was charged?',
    choices: [
      ['none', 'No fee'],
      ['usual', `This booth’s usual ${booth.commissionPct}%`],
    ],
  }));
  return answer === 'usual' ? undefined : 0;
}

const wantsRepeats = (questions: Questions) =>
  questions.ask('repeats', () => ({
    text: 'Some rows look already recorded. What should happen to them?',
    choices: [
      ['leaveOut', 'Leave them out'],
      ['import', 'Import them again'],
    ],
    usual: 'leaveOut',
  })) === 'import';

export async function planImport(file: ReadFile, planning: Planning): Promise<Plan> {
  const { booth, ledger, answers, context } = planning;
  const questions = new Questions(answers, [...file.questions]);
  const rehearsal = new Rehearsal(ledger, booth.id, context);
  const { knownItems, knownSales, matches } = compare(file.lines, planning);
  const saved: SavedLine[] = [];
  const leftOut = [...file.leftOut];
  const repeats: RowNote[] = [];

  await inTurns(file.lines, (written) => {
    const [knownItem, knownSale] = [knownItems.get(written), knownSales.get(written)];
    const { row, title } = written;
    const repeated = repeatReason(written, knownItem, knownSale, planning);
    const soldItem = repeated ? undefined : knownItem;
    const unrecorded = soldItem ? newlySold(written, soldItem, ledger.rowsAt('sales', soldItem.id)) : written;
    const doubt = soldItem && !unrecorded ? soldBeforeReason(soldItem) : repeated;
    if (doubt && !wantsRepeats(questions)) {
      repeats.push({ row, title, reason: doubt });
      return;
    }

    const line = { ...(unrecorded ?? written) };
    line.changes = [...line.changes];
    const add = (): SavedLine => {
      const itemId = line.item && !soldItem ? rehearsal.addItem(line, line.item) : undefined;
      // This app's items file holds only what is left, so its sales take nothing more from stock.
      const soldId = itemId ?? (line.appId ? undefined : matches.get(written)?.id);
      const saleId = line.sale && rehearsal.addSale(line, line.sale, soldId, feeOf(line, booth, questions));
      return { line, itemId, saleId };
    };
    try {
      saved.push(rehearsal.wholeLine(add));
    } catch (thrown) {
      if (!(thrown instanceof LeftOut)) throw thrown;
      leftOut.push({ row, title, reason: thrown.reason });
    }
  });

  const items = saved.flatMap(({ itemId = '' }) => ledger.row('items', itemId) ?? []);
  const sales = saved.flatMap(({ saleId = '' }) => ledger.row('sales', saleId) ?? []);
  const preview: ImportPreview = {
    columns: file.columns,
    questions: questions.asked,
    totals: totalsOf(items, sales),
    sample: saved.slice(0, sampleSize).map((one) => sampleOf(one, ledger)),
    leftOut: leftOut.sort((a, b) => a.row - b.row),
    repeats,
    altered: saved.flatMap(({ line: { row, title, changes } }) =>
      changes.length > 0 ? [{ row, title, reason: changes.join(' ') }] : [],
    ),
  };
  return { preview, items, sales };
}
