/** The label stocks that tags print on. Every length is in PDF points, measured from the page's top-left. */

const INCH = 72;
export const POINTS_PER_MM = INCH / 25.4;

export const TAG_STOCK_IDS = ['avery5160', 'avery5167', 'roll'] as const;
export type TagStockId = (typeof TAG_STOCK_IDS)[number];

export interface Size {
  width: number;
  height: number;
}

export interface TagStock {
  name: string;
  description: string;
  page: Size;
  label: Size;
  columns: number;
  rows: number;
  margin: { left: number; top: number };
  pitch: { across: number; down: number };
  /** The coarsest printer that the stock is used in. Bars are whole dots of it, or they print unevenly. */
  dotsPerInch: number;
}

const LETTER = { width: 8.5 * INCH, height: 11 * INCH };
const ROLL_LABEL = { width: 2.25 * INCH, height: 1.25 * INCH };

export const TAG_STOCKS: Record<TagStockId, TagStock> = {
  avery5160: {
    name: 'Avery 5160',
    description: '2⅝ × 1 in, 30 a sheet',
    page: LETTER,
    label: { width: 2.625 * INCH, height: INCH },
    columns: 3,
    rows: 10,
    margin: { left: 0.1875 * INCH, top: 0.5 * INCH },
    pitch: { across: 2.75 * INCH, down: INCH },
    dotsPerInch: 300,
  },
  avery5167: {
    name: 'Avery 5167',
    description: '1¾ × ½ in, 80 a sheet',
    page: LETTER,
    label: { width: 1.75 * INCH, height: 0.5 * INCH },
    columns: 4,
    rows: 20,
    margin: { left: 0.3 * INCH, top: 0.5 * INCH },
    pitch: { across: 2.05 * INCH, down: 0.5 * INCH },
    dotsPerInch: 300,
  },
  roll: {
    name: 'Label roll',
    description: '2¼ × 1¼ in, for label printers',
    page: ROLL_LABEL,
    label: ROLL_LABEL,
    columns: 1,
    rows: 1,
    margin: { left: 0, top: 0 },
    pitch: { across: ROLL_LABEL.width, down: ROLL_LABEL.height },
    dotsPerInch: 203,
  },
};

export function labelsPerPage(stock: TagStock): number {
  return stock.columns * stock.rows;
}
