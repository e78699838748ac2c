/** A sale as typed, and how it becomes figures. The sale form and a statement's lines share it. */
import type { Day } from '@booth/core/calendar';
import { boothFee, parseAmount, plainAmount } from '@booth/core/money';
import type { Booth, Item, Sale } from '@booth/core/records';
import type { FieldReader } from '@/lib/forms/fieldReader';

export interface SaleEntry {
  itemId: string | null;
  /** The search for an item, which becomes the sale's title if none is picked. */
  freeTitle: string;
  quantity: number;
  /** Null follows the item's asking price. */
  price: string | null;
  /** Null follows the booth's rates. */
  fee: string | null;
  cost: string;
  paidByCard: boolean;
  sold: Day;
}

export type SaleFigures = Pick<
  Sale,
  'itemId' | 'freeTitle' | 'quantity' | 'priceCents' | 'feeCents' | 'costCents' | 'paidByCard' | 'soldOn'
>;

export type Rates = Pick<Booth, 'commissionPct' | 'cardFeePct'>;

export const noRates: Rates = { commissionPct: 0, cardFeePct: 0 };

export const blankEntry = (sold: Day): SaleEntry => ({
  itemId: null,
  freeTitle: '',
  quantity: 1,
  price: null,
  fee: null,
  cost: '',
  paidByCard: false,
  sold,
});

/** A fee that was the usual one goes on following the price, so a corrected price corrects it too. */
export const entryOf = (sale: SaleFigures, rates: Rates): SaleEntry => ({
  itemId: sale.itemId,
  freeTitle: sale.freeTitle ?? '',
  quantity: sale.quantity,
  price: plainAmount(sale.priceCents),
  fee:
    sale.feeCents === boothFee(sale.priceCents, rates, sale.paidByCard) ? null : plainAmount(sale.feeCents),
  cost: sale.costCents === null ? '' : plainAmount(sale.costCents),
  paidByCard: sale.paidByCard,
  sold: sale.soldOn,
});

/** A saved sale's amounts follow its quantity, each until it is typed over. */
export function amountsAtQuantity(sale: SaleFigures, entry: SaleEntry, quantity: number) {
  function follow<Typed>(typed: Typed, savedCents: number | null) {
    if (savedCents === null) return typed;
    const shareOf = (units: number) => plainAmount(Math.round((savedCents * units) / sale.quantity));
    return typed === shareOf(entry.quantity) ? shareOf(quantity) : typed;
  }
  return {
    price: follow(entry.price, sale.priceCents),
    fee: follow(entry.fee, sale.feeCents),
    cost: follow(entry.cost, sale.costCents),
  };
}

/** What the price and fee fields show. An item that still needs a price suggests none. */
export function shownAmounts(entry: SaleEntry, item: Item | undefined, rates: Rates) {
  const price = entry.price ?? (item?.priceCents ? plainAmount(item.priceCents * entry.quantity) : '');
  const amount = parseAmount(price);
  const priceCents = amount.ok ? amount.cents : null;
  const usualFee = priceCents === null ? '' : plainAmount(boothFee(priceCents, rates, entry.paidByCard));
  return { price, fee: entry.fee ?? usualFee, usualFee };
}

export function readEntry(
  read: FieldReader,
  entry: SaleEntry,
  item: Item | undefined,
  rates: Rates,
): SaleFigures {
  const { itemId, quantity, paidByCard } = entry;
  const { price, fee } = shownAmounts(entry, item, rates);
  return {
    itemId,
    freeTitle: itemId ? null : entry.freeTitle.trim() || null,
    quantity,
    priceCents: read.amount('priceCents', price, 'Enter the sale price.'),
    feeCents: read.optionalAmount('feeCents', fee) ?? 0,
    costCents: itemId ? null : read.optionalAmount('costCents', entry.cost),
    paidByCard,
    soldOn: entry.sold,
  };
}
