import { setImmediate as letOthersRun } from 'node:timers/promises';
import { placeOfLabel } from '@booth/core/tags/placement';
import type { TagsReply, TagsRequest } from '@booth/core/tags/requests';
import { TAG_STOCKS } from '@booth/core/tags/stocks';
import { openTagDocument } from './tagDocument';
import { drawTag, type TagWords } from './tagFace';

export interface TagOrder {
  itemId: string;
  priceCents: number;
  copies: number;
  words: TagWords;
}

/** How long drawing may keep the server from other requests. */
const TURN_MS = 4;

export async function makeTagSheets(
  orders: TagOrder[],
  setup: Pick<TagsRequest, 'stock' | 'firstLabel' | 'offset'>,
): Promise<TagsReply> {
  const sheets = openTagDocument(TAG_STOCKS[setup.stock], 'Price tags');
  const printed: TagsReply['printed'] = [];
  let tagCount = 0;
  let pageCount = 0;
  let turnEnds = 0;

  for (const { itemId, priceCents, copies, words } of orders) {
    for (let copy = 0; copy < copies; copy++) {
      if (performance.now() > turnEnds) {
        await letOthersRun();
        turnEnds = performance.now() + TURN_MS;
      }
      const place = placeOfLabel(TAG_STOCKS[setup.stock], setup.firstLabel + tagCount++, setup.offset);
      if (place.page === pageCount) {
        sheets.document.addPage();
        pageCount++;
      }
      const outcome = drawTag(sheets, setup.stock, place, words);
      if (copy === 0) printed.push({ itemId, priceCents, ...outcome });
    }
  }
  return { pdfBase64: (await sheets.finish()).toString('base64'), tagCount, pageCount, printed };
}
