/** What travels between the Import screen and the server. */
import type { Day, Instant } from '../calendar';
import type { ImportField, ImportKind } from './fields';

/** The vendor's changes to the guessed columns, by position from 0 or by header. Null skips a column. */
export type ImportMapping = Record<string, ImportField | null>;

export const questionIds = [
  'sheet',
  'isStock',
  'titleColumn',
  'priceColumn',
  'dateOrder',
  'year',
  'decimalMark',
  'undated',
  'pricePer',
  'discount',
  'extras',
  'noStock',
  'boothFee',
  'repeats',
] as const;
export type QuestionId = (typeof questionIds)[number];
export type ImportAnswers = Partial<Record<QuestionId, string>>;

export interface ImportQuestion {
  id: QuestionId;
  text: string;
  choices: { value: string; label: string }[];
  /** Any day is an answer too. */
  takesDay?: boolean;
  /** Null while it is open. Nothing is stored until every question has an answer. */
  answer: string | null;
}

export interface ImportColumn {
  header: string;
  field: ImportField | null;
  example: string;
}

/** A row that is left out, or that is saved differently from how it is written. */
export interface RowNote {
  /** As a spreadsheet numbers it. */
  row: number;
  title: string;
  reason: string;
}

/** A row as it will be saved: an item, a sale, or an item with its sale. */
export interface SampleRow {
  row: number;
  title: string;
  item?: { sku: string | null; priceCents: number; costCents: number | null; quantity: number };
  sale?: { soldOn: Day; priceCents: number; feeCents: number; quantity: number; fromStock: boolean };
}

export interface ImportTotals {
  items: number;
  /** Each item's price once, whatever its quantity. */
  itemPriceCents: number;
  sales: number;
  salePriceCents: number;
  feeCents: number;
  /** How many of the sales name an item. */
  salesFromStock: number;
}

export interface ImportPreview {
  columns: ImportColumn[];
  questions: ImportQuestion[];
  totals: ImportTotals;
  sample: SampleRow[];
  leftOut: RowNote[];
  /** Left out because they look already recorded. */
  repeats: RowNote[];
  altered: RowNote[];
}

export interface ImportResult extends ImportPreview {
  /** Null when the file held nothing new. */
  importId: string | null;
  version: number;
}

export interface PastImport {
  id: string;
  boothId: string;
  kind: ImportKind;
  fileName: string;
  importedAt: Instant;
  items: number;
  sales: number;
}

export interface UndoResult {
  version: number;
  items: number;
  sales: number;
  kept: { id: string; title: string; reason: string }[];
}
