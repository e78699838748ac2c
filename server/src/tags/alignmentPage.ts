import { placeOfLabel, type PrinterOffset } from '@booth/core/tags/placement';
import { labelsPerPage, POINTS_PER_MM, TAG_STOCKS, type TagStockId } from '@booth/core/tags/stocks';
import { openTagDocument } from './tagDocument';
import type { Box } from './typesetter';

const RULER_MM = 5;
const CORNER_RADIUS = 4;

/** Millimetre marks running in from the left and top edges, to read off how far out the printer is. */
function drawRulers(document: PDFKit.PDFDocument, { x, y, width, height }: Box): void {
  for (let mm = 1; mm <= RULER_MM; mm++) {
    const inset = mm * POINTS_PER_MM;
    const reach = mm === RULER_MM ? 5 : 3;
    document.moveTo(x + inset, y + height / 2 - reach).lineTo(x + inset, y + height / 2 + reach);
    document.moveTo(x + width / 2 - reach, y + inset).lineTo(x + width / 2 + reach, y + inset);
  }
}

function describeOffset({ rightMm, downMm }: PrinterOffset): string {
  if (rightMm === 0 && downMm === 0) return '';
  const across = `${Math.abs(rightMm)} mm ${rightMm < 0 ? 'left' : 'right'}`;
  return `Moved ${across}, ${Math.abs(downMm)} mm ${downMm < 0 ? 'up' : 'down'}.`;
}

/** One page of label outlines, to hold against a real sheet before any labels are spent. */
export function makeAlignmentPage(stockId: TagStockId, offset: PrinterOffset): Promise<Buffer> {
  const stock = TAG_STOCKS[stockId];
  const { document, type, finish } = openTagDocument(stock, `Alignment page for ${stock.name}`);
  const isSheet = labelsPerPage(stock) > 1;
  document.addPage().lineWidth(0.5);

  for (let label = 1; label <= labelsPerPage(stock); label++) {
    const box = { ...placeOfLabel(stock, label, offset), ...stock.label };
    document.roundedRect(box.x, box.y, box.width, box.height, CORNER_RADIUS);
    drawRulers(document, box);
    document.stroke();
    if (isSheet) type.line(String(label), { ...box, y: box.y + 7 }, { size: 10, align: 'center' });
  }

  const advice = isSheet
    ? `${stock.name}. Print at 100%, not “Fit to page”, and hold this against a sheet of labels. Marks are 1 mm apart.`
    : 'The outline should run along the label’s edge. Marks are 1 mm apart.';
  const adviceBox = isSheet
    ? { x: 36, y: 12, width: stock.page.width - 72, height: 12 }
    : { x: 26, y: 26, width: stock.page.width - 44, height: 50 };
  type.paragraph(`${advice} ${describeOffset(offset)}`, adviceBox, [8], 'center');
  return finish();
}
