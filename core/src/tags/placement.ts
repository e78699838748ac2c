import { labelsPerPage, POINTS_PER_MM, type TagStock } from './stocks';

/** How far to move everything on the page to suit one printer. Negative is left or up. */
export interface PrinterOffset {
  rightMm: number;
  downMm: number;
}

export const NO_OFFSET: PrinterOffset = { rightMm: 0, downMm: 0 };

export interface LabelPlace {
  /** Counted from 0. */
  page: number;
  x: number;
  y: number;
}

/** Labels are numbered from 1, across and then down, and the numbers run on over later pages. */
export function placeOfLabel(stock: TagStock, label: number, offset = NO_OFFSET): LabelPlace {
  const onPage = (label - 1) % labelsPerPage(stock);
  const column = onPage % stock.columns;
  const row = Math.floor(onPage / stock.columns);
  return {
    page: Math.floor((label - 1) / labelsPerPage(stock)),
    x: stock.margin.left + column * stock.pitch.across + offset.rightMm * POINTS_PER_MM,
    y: stock.margin.top + row * stock.pitch.down + offset.downMm * POINTS_PER_MM,
  };
}

export function pagesNeeded(stock: TagStock, tagCount: number, firstLabel: number): number {
  return tagCount === 0 ? 0 : placeOfLabel(stock, firstLabel + tagCount - 1).page + 1;
}

/** Where the next run starts, on the sheet that this run leaves part-used. */
export function nextFreeLabel(stock: TagStock, tagCount: number, firstLabel: number): number {
  return ((firstLabel + tagCount - 1) % labelsPerPage(stock)) + 1;
}
