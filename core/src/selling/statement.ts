/** A mall's statement, typed in line by line and saved as one. */
import { applyAndWrite } from '../commands/apply';
import type { Refusal } from '../commands/refusal';
import type { CommandContext } from '../commands/run';
import type { Ledger } from '../ledger/ledger';
import { LedgerOverlay } from '../ledger/overlay';
import type { Sale } from '../records';
import type { CommandOf } from '../schemas/commands';

export interface StatementTotals {
  salesCents: number;
  afterFeesCents: number;
}

export function statementTotals(lines: readonly Pick<Sale, 'priceCents' | 'feeCents'>[]): StatementTotals {
  const salesCents = lines.reduce((sum, line) => sum + line.priceCents, 0);
  return { salesCents, afterFeesCents: lines.reduce((left, line) => left - line.feeCents, salesCents) };
}

/** How many of each item the lines sell, by item id. */
export function unitsTaken(lines: readonly Pick<Sale, 'itemId' | 'quantity'>[]): Map<string | null, number> {
  const units = new Map<string | null, number>();
  for (const { itemId, quantity } of lines) units.set(itemId, (units.get(itemId) ?? 0) + quantity);
  return units;
}

export type Standing = { is: 'equal' | 'equalAfterFees' } | { is: 'short' | 'over'; byCents: number };

/** Some statements print their total before fees and some after, so either one is a match. */
export function standingAgainst(printedCents: number, totals: StatementTotals): Standing {
  const gapCents = printedCents - totals.salesCents;
  if (gapCents === 0) return { is: 'equal' };
  if (printedCents === totals.afterFeesCents) return { is: 'equalAfterFees' };
  return { is: gapCents > 0 ? 'short' : 'over', byCents: Math.abs(gapCents) };
}

/** Why a line would be refused if it were saved after the others. Nothing is written. */
export function refusalOfLine(
  ledger: Ledger,
  others: readonly CommandOf<'sale.create'>[],
  line: CommandOf<'sale.create'>,
  context: CommandContext,
): Refusal | null {
  const trial = new LedgerOverlay(ledger);
  for (const other of others) {
    if (other.itemId && other.itemId === line.itemId) applyAndWrite(trial, other, context);
  }
  const result = applyAndWrite(trial, line, context);
  return result.ok ? null : result.refusal;
}
