import { TAG_STOCKS, type TagStockId } from '@booth/core/tags/stocks';
import { drawBarcode } from './barcode';
import type { TagDocument } from './tagDocument';
import type { Box } from './typesetter';

export type TagWords = Record<'boothLabel' | 'title' | 'price' | 'sku', string>;

/** A tag is three bands: title and price, the barcode, then booth and SKU. Lengths are in points. */
interface Face {
  sidePadding: number;
  heading: { top: number; height: number; titleSizes: number[]; priceSize: number };
  barcode: { top: number; height: number };
  footing: { top: number; height: number; size: number };
}

const FACES: Record<TagStockId, Face> = {
  avery5160: {
    sidePadding: 8,
    heading: { top: 5, height: 26, titleSizes: [11, 9.5, 8.5, 7.5], priceSize: 17 },
    barcode: { top: 33.5, height: 22 },
    footing: { top: 57, height: 10, size: 8 },
  },
  avery5167: {
    sidePadding: 4,
    heading: { top: 2, height: 12.6, titleSizes: [7.5, 6.5, 5.5], priceSize: 10 },
    barcode: { top: 15.4, height: 11 },
    footing: { top: 27, height: 7, size: 5.8 },
  },
  roll: {
    sidePadding: 7,
    heading: { top: 6, height: 37, titleSizes: [11, 9.5, 8], priceSize: 17 },
    barcode: { top: 46, height: 26 },
    footing: { top: 74, height: 10, size: 8 },
  },
};

const GAP = 6;
const SMALLEST_SIZE = 5.5;
/** The most of a band's width that the price or the SKU takes before it is set smaller. */
const PRICE_SHARE = 0.45;
const SKU_SHARE = 0.65;
/** A barcode's blank ends may reach closer to the label's edge than ink may. */
const BARCODE_PADDING = 2;

function rightPart(band: Box, share: number): Box {
  return { ...band, x: band.x + band.width * (1 - share), width: band.width * share };
}

export function drawTag(
  { document, type }: TagDocument,
  stockId: TagStockId,
  corner: { x: number; y: number },
  words: TagWords,
): { hasBarcode: boolean; hasAllLetters: boolean } {
  const { label, dotsPerInch } = TAG_STOCKS[stockId];
  const { sidePadding, heading, barcode, footing } = FACES[stockId];
  const band = ({ top, height }: { top: number; height: number }, padding = sidePadding): Box => ({
    x: corner.x + padding,
    y: corner.y + top,
    width: label.width - 2 * padding,
    height,
  });
  const beside = (box: Box, taken: number): Box => ({ ...box, width: box.width - taken - GAP });

  const priceStyle = { size: heading.priceSize, weight: 'bold', align: 'right' } as const;
  const priceWidth = type.line(words.price, rightPart(band(heading), PRICE_SHARE), priceStyle);
  type.paragraph(words.title, beside(band(heading), priceWidth), heading.titleSizes);

  const hasBarcode = drawBarcode(document, words.sku, band(barcode, BARCODE_PADDING), dotsPerInch);
  const skuWidth = hasBarcode
    ? type.line(words.sku, rightPart(band(footing), SKU_SHARE), {
        size: footing.size,
        weight: 'bold',
        align: 'right',
      })
    : 0;
  if (!hasBarcode)
    type.line(words.sku, band(barcode), { size: barcode.height / 1.6, weight: 'bold', align: 'center' });
  const boothSizes = [footing.size, SMALLEST_SIZE];
  type.paragraph(words.boothLabel, beside(band(footing), skuWidth), boothSizes, 'left');
  return { hasBarcode, hasAllLetters: Object.values(words).every((text) => type.canPrint(text)) };
}
