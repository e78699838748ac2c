import { randomUUID } from 'node:crypto';
import { applyCommand } from '@booth/core/commands/apply';
import type { Refusal } from '@booth/core/commands/refusal';
import type { CommandContext } from '@booth/core/commands/run';
import { skuLookup, type Ledger } from '@booth/core/ledger/ledger';
import { LedgerOverlay } from '@booth/core/ledger/overlay';
import type { Change, Item } from '@booth/core/records';
import type { Command } from '@booth/core/schemas/commands';
import { parseCommand } from '@booth/core/schemas/parseCommand';
import { isInStock, unitsLeft } from '@booth/core/stock';
import { RequestRefused } from '../../errors';
import { quoted } from '../cells/text';
import { LeftOut, type ItemFields, type Line, type SaleFields } from '../rows/line';

export type WritableLedger = Ledger & { put(change: Change): void };

const counterDigits = 6;

const fieldNames: Record<string, string> = {
  priceCents: 'Price',
  costCents: 'Cost',
  quantity: 'Quantity',
  originalPriceCents: 'Price before markdown',
};

/** The rules word their refusals for a form, where the field is plain to see. */
function reasonFor({ field = '', message }: Refusal): string {
  if (field === 'soldAt' || field === 'acquiredOn') return 'Its date is in the future.';
  return fieldNames[field] ? `${fieldNames[field]}: ${message}` : message;
}

/** Runs an import's commands on a draft of the books, so that the ordinary rules decide what can be saved. */
export class Rehearsal {
  /** A line's item and sale reach the ledger together, or not at all. */
  private lineChanges: Change[] = [];
  private readonly idStart = randomUUID().slice(0, -counterDigits);
  private idsMade = 0;

  constructor(
    private readonly ledger: WritableLedger,
    private readonly boothId: string,
    private readonly context: CommandContext,
  ) {}

  /** Keeps what `add` adds, unless it throws. */
  wholeLine<Added>(add: () => Added): Added {
    this.lineChanges = [];
    const added = add();
    for (const change of this.lineChanges) this.ledger.put(change);
    return added;
  }

  addItem(line: Line, fields: ItemFields): string {
    const [holder] = line.sku ? this.ledger.rowsAt('items', skuLookup(this.boothId, line.sku)) : [];
    if (holder)
      line.changes.push(`${quoted(holder.title)} already has SKU ${holder.sku}, so this gets a new one.`);
    const { title, sale } = line;
    const sku = holder ? null : line.sku;
    const acquiredOn = fields.acquiredOn ?? sale?.soldOn;
    return this.run({
      type: 'item.create',
      id: this.nextId(),
      boothId: this.boothId,
      title,
      sku,
      ...fields,
      acquiredOn,
    });
  }

  /** `feeCents` left out asks for the booth's usual fee. */
  addSale(
    line: Line,
    { soldOn, ...fields }: SaleFields,
    wantedId: string | undefined,
    feeCents?: number,
  ): string {
    const item = wantedId ? this.sellable(line, wantedId, fields.quantity) : undefined;
    return this.run({
      type: 'sale.create',
      id: this.nextId(),
      boothId: this.boothId,
      itemId: item?.id,
      freeTitle: item ? null : line.title,
      soldAt: `${soldOn}T12:00:00Z`,
      ...fields,
      feeCents,
    });
  }

  /** The money was taken even if the books show none left, so the sale is kept without its item. */
  private sellable(line: Line, id: string, quantity: number): Item | undefined {
    const item = this.ledgerWithLine().row('items', id);
    if (!item || (isInStock(item) && unitsLeft(item) >= quantity)) return item;
    line.changes.push(`Too few of ${quoted(item.title)} are in stock, so this is a sale without the item.`);
    return undefined;
  }

  /** Ids in sequence sit together in the database's indexes, which random ones would scatter across. */
  private nextId(): string {
    return this.idStart + (this.idsMade++).toString(16).padStart(counterDigits, '0');
  }

  private ledgerWithLine(): Ledger {
    if (this.lineChanges.length === 0) return this.ledger;
    const overlay = new LedgerOverlay(this.ledger);
    for (const change of this.lineChanges) overlay.put(change);
    return overlay;
  }

  private run(command: Command): string {
    const parsed = parseCommand(command);
    const result = parsed.ok ? applyCommand(this.ledgerWithLine(), parsed.command, this.context) : parsed;
    if (!result.ok) {
      const { code, message } = result.refusal;
      throw code === 'over_limit'
        ? new RequestRefused(422, code, message)
        : new LeftOut(reasonFor(result.refusal));
    }
    this.lineChanges.push(...result.changes);
    return command.id;
  }
}
