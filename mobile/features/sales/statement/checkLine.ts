import { dayOf } from '@booth/core/calendar';
import type { Refusal } from '@booth/core/commands/refusal';
import type { Ledger } from '@booth/core/ledger/ledger';
import { localInstant } from '@booth/core/localTime';
import type { Kind, Rows } from '@booth/core/records';
import { refusalOfLine } from '@booth/core/selling/statement';
import type { Books } from '@/lib/sync/books';
import { recordSale, type PlacedSale } from '../form/saleCommands';

/** As much of a ledger as recording a sale reads. */
const ledgerOf = (books: Books): Ledger => ({
  row: books.row,
  rowsAt: <K extends Kind>(kind: K, itemId: string) =>
    (kind === 'sales' ? books.salesOf(itemId) : []) as readonly Rows[K][],
  count: (kind) => books.list(kind).length,
});

/** Runs the rules of a real save, so that a slip is caught while the vendor's finger is still on that line. */
export function checkLine(
  books: Books,
  others: readonly PlacedSale[],
  line: PlacedSale,
  now: Date,
): Refusal | null {
  const at = localInstant(now);
  const context = {
    userId: books.row('booths', line.boothId)?.vendorUserId ?? '',
    at,
    latestDay: dayOf(at),
    mode: 'typed',
  } as const;
  const commands = others.map((other) => recordSale(other, now));
  return refusalOfLine(ledgerOf(books), commands, recordSale(line, now), context);
}
