import { dayOf, utcInstant, type Day, type Instant } from '../calendar';
import { changeOf, type Ledger } from '../ledger/ledger';
import { accountLimits } from '../limits';
import { groupThousands } from '../money';
import { newRow, type Change, type Kind, type Rows, type SyncedRow } from '../records';
import type { Refusal, RefusalCode } from './refusal';

export interface CommandContext {
  userId: string;
  /** When the user acted, with their offset. It gives "today" and the rows' timestamps. */
  at: Instant;
  /** Any later day is in the future. */
  latestDay: Day;
  /**
   * `typed`: the user is there to correct it, so every rule refuses.
   * `sync`: it was saved earlier, so a clashing SKU is replaced rather than costing the item.
   * `replay`: a phone is showing what waits in its outbox, and only a missing row stops that.
   */
  mode: 'typed' | 'sync' | 'replay';
  /** Present when the caller acts for the booth's mall rather than as its vendor. */
  mall?: { role: 'staff' | 'manager'; feePct: number; dayOf: (instant: Instant) => Day };
}

/** Not an Error: a batch can hold hundreds of refusals, and none needs a stack trace. */
export class Refused {
  constructor(readonly refusal: Refusal) {}
}

const nouns: Partial<Record<Kind, string>> = {
  booths: 'booth',
  items: 'item',
  sales: 'sale',
  expenses: 'expense',
};

// A bulk action's commands share one time, and converting it for each was a third of their cost.
let lastActed = { at: '', utc: '' };

/** One command's run: what it may read, how it refuses, and the rows it has changed. */
export class Run {
  readonly changes: Change[] = [];
  readonly now: Instant;
  readonly today: Day;

  constructor(
    readonly ledger: Ledger,
    readonly context: CommandContext,
  ) {
    if (lastActed.at !== context.at) lastActed = { at: context.at, utc: utcInstant(context.at) };
    this.now = lastActed.utc;
    this.today = dayOf(context.at);
  }

  refuse(code: RefusalCode, message: string, field?: string): void {
    if (this.context.mode !== 'replay') throw new Refused({ code, message, field });
  }

  refuseFuture(day: Day | null | undefined, field: string): void {
    if (day && day > this.context.latestDay)
      this.refuse('not_allowed', 'Choose today or an earlier day.', field);
  }

  existing<K extends Kind>(kind: K, id: string, field?: string): Rows[K] {
    const row = this.ledger.row(kind, id);
    if (row && (!row.deletedAt || this.context.mode === 'replay')) return row;
    const message = `That ${nouns[kind] ?? 'record'} was not found. It may have been deleted.`;
    throw new Refused({ code: 'not_found', message, field });
  }

  /** The common fields of a row about to be created. */
  fresh(kind: keyof typeof accountLimits, id: string): SyncedRow {
    if (this.ledger.row(kind, id)) {
      throw new Refused({
        code: 'already_exists',
        message: `That ${nouns[kind]} is already saved.`,
        field: 'id',
      });
    }
    if (this.ledger.count(kind) >= accountLimits[kind]) {
      this.refuse('over_limit', `An account can hold up to ${groupThousands(accountLimits[kind])} ${kind}.`);
    }
    return newRow(id, this.now);
  }

  put<K extends Kind>(kind: K, row: Rows[K]): void {
    this.changes.push(changeOf(kind, row.updatedAt === this.now ? row : { ...row, updatedAt: this.now }));
  }

  delete<K extends Kind>(kind: K, row: Rows[K]): void {
    this.put(kind, { ...row, deletedAt: this.now });
  }
}

/** The row with those of its fields that the command gives. */
export function patched<Row extends object>(row: Row, given: Partial<NoInfer<Row>>): Row {
  const result = { ...row };
  for (const name of Object.keys(given) as (keyof Row)[]) {
    const value = given[name];
    if (value !== undefined && name in row) result[name] = value;
  }
  return result;
}
