import type { Day } from '@booth/core/calendar';
import type { ImportColumn, ImportQuestion, RowNote } from '@booth/core/imports/wire';
import type { CommandOf } from '@booth/core/schemas/commands';

export type ItemFields = Omit<CommandOf<'item.create'>, 'type' | 'id' | 'boothId' | 'title' | 'sku'>;

export interface SaleFields {
  soldOn: Day;
  priceCents: number;
  /** Null when the file says nothing about fees. */
  feeCents: number | null;
  costCents: number | null;
  quantity: number;
  paidByCard: boolean;
  returnedOn: Day | null;
  feeRefunded: boolean;
}

/** What one row says, before it is compared with the vendor's books. */
export interface Line {
  row: number;
  title: string;
  sku: string | null;
  /** Set on a row of this app's own export. */
  appId: string | null;
  item?: ItemFields;
  sale?: SaleFields;
  /** How it differs from what is written. */
  changes: string[];
}

export interface ReadFile {
  columns: ImportColumn[];
  questions: ImportQuestion[];
  lines: Line[];
  leftOut: RowNote[];
}

/** Thrown to leave a row out. Not an Error: a file can hold thousands, and none needs a stack trace. */
export class LeftOut {
  constructor(readonly reason: string) {}
}
