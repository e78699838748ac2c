/** Reads a PDF as a printer and a scanner would: poppler draws it, and ZXing decodes the picture. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { placeOfLabel } from '@booth/core/tags/placement';
import type { TagStock } from '@booth/core/tags/stocks';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left alone, the decoder would download itself.
const decoder = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(decoder).buffer } });

export interface PrintedWord {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function poppler(tool: string, options: string[], pdfBase64: string): Buffer {
  return execFileSync(tool, options, { input: Buffer.from(pdfBase64, 'base64'), maxBuffer: 2 ** 26 });
}

/** Each page's size, and its words with their edges, in points from the top-left. */
export function readPages(pdfBase64: string): { width: number; height: number; words: PrintedWord[] }[] {
  const pages = poppler('pdftotext', ['-bbox', '-', '-'], pdfBase64).toString().split('<page ').slice(1);
  return pages.map((page) => {
    const [, width, height] = /width="(.+?)" height="(.+?)"/.exec(page) ?? [];
    const words = page.matchAll(/xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g);
    return {
      width: Number(width),
      height: Number(height),
      words: Array.from(words, ([, left, top, right, bottom, text = '']) => ({
        text,
        left: Number(left),
        top: Number(top),
        right: Number(right),
        bottom: Number(bottom),
      })),
    };
  });
}

/** Cuts out each of the first `count` labels and scans it alone. A label with no readable barcode gives null. */
export async function scanLabels(pdfBase64: string, stock: TagStock, count: number, dotsPerInch = 300) {
  const dots = (points: number) => Math.round((points * dotsPerInch) / 72);
  const pictures: Buffer[] = [];
  const scanned: (string | null)[] = [];
  for (let label = 1; label <= count; label++) {
    const { page, x, y } = placeOfLabel(stock, label);
    const options = ['-r', dotsPerInch, '-f', page + 1, '-singlefile', '-gray', '-'].map(String);
    const picture = (pictures[page] ??= poppler('pdftoppm', options, pdfBase64));
    const [width = 0, height = 0] = picture.toString('latin1', 3, 20).split(/\s/).map(Number);
    const cutOut = await sharp(picture.subarray(-width * height), { raw: { width, height, channels: 1 } })
      .extract({
        left: dots(x),
        top: dots(y),
        width: dots(stock.label.width),
        height: dots(stock.label.height),
      })
      .png()
      .toBuffer();
    const [barcode] = await readBarcodes(cutOut, { formats: ['Code128'] });
    scanned.push(barcode?.text ?? null);
  }
  return scanned;
}
