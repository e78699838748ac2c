import { importLimits } from '@booth/core/imports/fields';
import { groupThousands } from '@booth/core/money';

/** Only a workbook has numbers. Its dates arrive as `YYYY-MM-DD`, its percentages as `10%`, and an empty cell as ''. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  /** Blank rows included, so that a row's position gives its number. */
  rows: Cell[][];
}

/** The whole file is refused, with a message that says what to do. */
export class FileRefused extends Error {
  constructor(
    readonly code: 'unreadable_file' | 'over_limit',
    message: string,
  ) {
    super(message);
  }
}

export const howToSave = 'In your spreadsheet program, save it as “Excel Workbook (.xlsx)” or “CSV UTF-8”.';

/** How far down a header is looked for. */
export const headerSearchRows = 60;

export const tooManyRows = () =>
  new FileRefused(
    'over_limit',
    `A file can have up to ${groupThousands(importLimits.rows)} rows. Split it, and import the parts one by one.`,
  );

export const tooManyColumns = () =>
  new FileRefused(
    'over_limit',
    `A table can have up to ${importLimits.columns} columns. Delete the ones you do not need.`,
  );

export const isBlankRow = (row: readonly Cell[]): boolean =>
  row.every((cell) => typeof cell === 'string' && cell.trim() === '');
