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
import { recordedSales, type SaleLine } from './recordedSales';
import { Rehearsal, type WritableLedger } from './rehearsal';
import { StockIndex } from './stockIndex';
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
  answers: ImportAnswers;
  context: CommandContext;
}

const sampleSize = 5;

function compare(lines: readonly Line[], { booth, books }: Planning) {
  const stock = new StockIndex(booth.id, books.booths, books.items);
  const knownItems = stock.repeatsIn(lines.filter((line) => line.item));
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
    const line = { ...written, changes: [...written.changes] };
    const { row, title } = line;
    const repeated = line.sale
      ? knownSale && `Already recorded, on ${formatDay(knownSale.soldOn)}.`
      : knownItem && `Already in this booth, as ${quoted(knownItem.title)} (SKU ${knownItem.sku}).`;
    if (repeated && !wantsRepeats(questions)) {
      repeats.push({ row, title, reason: repeated });
      return;
    }
    // A known item that the sheet now marks sold needs only its sale, unless that sale is in the books too.
    if (knownItem?.status === 'sold' && !repeated && !wantsRepeats(questions)) {
      repeats.push({ row, title, reason: `${quoted(knownItem.title)} is already in this booth, and sold.` });
      return;
    }

    const add = (): SavedLine => {
      const itemId = line.item && (!knownItem || repeated) ? rehearsal.addItem(line, line.item) : undefined;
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
