import bwip from '@bwip-js/node';
import type { Box } from './typesetter';

/** Code 128 asks for ten blank modules on each side. */
const QUIET_MODULES = 10;
/** About 0.25 mm, which shop scanners and phone cameras read. Wider than 0.38 mm gains nothing. */
const NARROWEST_MODULE_INCHES = 0.0098;
const WIDEST_MODULE_INCHES = 0.015;
/** Code 128 has escapes for other letters, but scanners disagree about what they mean. */
const ENCODABLE = /^[ -~]+$/;

/** Widths in modules: a bar, a space, a bar and so on. */
function stripesOf(sku: string): number[] {
  const [symbol] = bwip.raw({ bcid: 'code128', text: sku });
  return symbol && 'sbs' in symbol ? symbol.sbs : [];
}

/**
 * Draws `sku` as Code 128 in the middle of `box`, on the printer's own grid of dots.
 * Returns false, having drawn nothing, when the bars would be too fine to scan or cannot spell the SKU.
 */
export function drawBarcode(
  document: PDFKit.PDFDocument,
  sku: string,
  box: Box,
  dotsPerInch: number,
): boolean {
  if (!ENCODABLE.test(sku)) return false;
  const stripes = stripesOf(sku);
  const modules = stripes.reduce((sum, stripe) => sum + stripe, 0);
  const dot = 72 / dotsPerInch;
  const dotsThatFit = box.width / dot / (modules + 2 * QUIET_MODULES);
  const dotsPerModule = Math.floor(Math.min(dotsThatFit, WIDEST_MODULE_INCHES * dotsPerInch));
  if (dotsPerModule / dotsPerInch < NARROWEST_MODULE_INCHES) return false;

  const moduleWidth = dotsPerModule * dot;
  const left = Math.round((box.x + (box.width - modules * moduleWidth) / 2) / dot) * dot;
  document.save().transform(moduleWidth, 0, 0, box.height, left, box.y);
  let position = 0;
  const bars = stripes.flatMap((stripe, index) => {
    position += stripe;
    return index % 2 === 0 ? `${position - stripe} 0 ${stripe} 1 re` : [];
  });
  // One write for the whole symbol: a rect() call for each bar was most of the time that a sheet took.
  document.addContent(bars.join('\n')).fill().restore();
  return true;
}
