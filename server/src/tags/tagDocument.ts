import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { TagStock } from '@booth/core/tags/stocks';
import PDFDocument from 'pdfkit';
import { Typesetter } from './typesetter';

export interface TagDocument {
  document: PDFKit.PDFDocument;
  type: Typesetter;
  finish(): Promise<Buffer>;
}

/** Two things that pdfkit has no public call for. This goes when it gains them. */
interface PdfkitInternals {
  _root: { data: { ViewerPreferences: { data: object } } };
  _fontFamilies: Record<string, { finalize(): void }>;
}

/** A PDF with no pages yet, each of which will be the size of `stock`'s. */
export function openTagDocument(stock: TagStock, title: string): TagDocument {
  const document = new PDFDocument({
    size: [stock.page.width, stock.page.height],
    margin: 0,
    autoFirstPage: false,
    info: { Title: title, Creator: 'Booth Vendor Sales' },
    pdfVersion: '1.6',
    displayTitle: true,
  });
  const { _root, _fontFamilies } = document as unknown as PdfkitInternals;
  // "Fit to page" would move every tag off its label.
  Object.assign(_root.data.ViewerPreferences.data, { PrintScaling: 'None' });

  const bytes = buffer(document);
  return {
    document,
    type: new Typesetter(document),
    async finish() {
      // end() would embed every font at a stretch, which takes seconds for sheets of varied Chinese titles.
      for (const font of Object.values(_fontFamilies)) {
        font.finalize();
        await letOthersRun();
      }
      document.end();
      return bytes;
    },
  };
}
