import { parseAmount, splitCents } from '@booth/core/money';
import type { Item } from '@booth/core/records';
import type { Command } from '@booth/core/schemas/commands';
import { unitsAcquired } from '@booth/core/stock';

/** One payment for every find in the run. The total is kept as typed. */
export interface Lot {
  total: string;
  split: 'evenly' | 'byPrice';
}

export type LotOutcome =
  | { ok: false; field: keyof Lot; message: string }
  /** `commands` is empty once every find carries its share. */
  | { ok: true; totalCents: number; shares: number[]; commands: Command[] };

export function splitLot(lot: Lot, finds: readonly Item[]): LotOutcome {
  const total = parseAmount(lot.total);
  if (!total.ok) return { ok: false, field: 'total', message: total.message };
  if (total.cents === null) return { ok: false, field: 'total', message: 'Enter what you paid for the lot.' };

  const unpriced = finds.filter((find) => find.priceCents === 0).length;
  if (lot.split === 'byPrice' && unpriced > 0) {
    const need = unpriced === 1 ? '1 find still needs' : `${unpriced} finds still need`;
    return { ok: false, field: 'split', message: `${need} a price. Price them all, or split evenly.` };
  }
  // Cost is per unit, so a share could not be spread over several units to the cent.
  const several = finds.find((find) => unitsAcquired(find) > 1);
  if (several) {
    const message = `“${several.title}” now has more than one unit. Enter the costs on each item instead.`;
    return { ok: false, field: 'split', message };
  }

  const shares = splitCents(
    total.cents,
    finds.map((find) => (lot.split === 'byPrice' ? find.priceCents : 1)),
  );
  const commands = finds.flatMap(({ id, costCents }, index): Command[] =>
    costCents === shares[index] ? [] : [{ type: 'item.update', id, costCents: shares[index] }],
  );
  return { ok: true, totalCents: total.cents, shares, commands };
}
