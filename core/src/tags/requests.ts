import { z } from 'zod';
import { id } from '../schemas/fields';
import { NO_OFFSET } from './placement';
import { tagLimits, tooManyTags } from './plan';
import { labelsPerPage, TAG_STOCK_IDS, TAG_STOCKS } from './stocks';

const offsetProblem = `Tags can be moved up to ${tagLimits.offsetMm} mm each way.`;
const offsetMm = z
  .number(offsetProblem)
  .min(-tagLimits.offsetMm, offsetProblem)
  .max(tagLimits.offsetMm, offsetProblem);
const firstLabelProblem = 'Choose a starting label that is on the sheet.';

export const alignmentRequest = z.object({
  stock: z.enum(TAG_STOCK_IDS, `Choose one of ${TAG_STOCK_IDS.join(', ')}.`),
  offset: z.object({ rightMm: offsetMm, downMm: offsetMm }).default(NO_OFFSET),
});

export const tagsRequest = alignmentRequest
  .extend({
    itemIds: z.array(id).min(1, 'Choose at least one item.').max(tagLimits.tagsAtOnce, tooManyTags),
    firstLabel: z.int(firstLabelProblem).min(1, firstLabelProblem).default(1),
    onePerUnit: z.boolean().default(true),
  })
  .refine(({ stock, firstLabel }) => firstLabel <= labelsPerPage(TAG_STOCKS[stock]), {
    path: ['firstLabel'],
    error: firstLabelProblem,
  });

export const pdfReply = z.object({ pdfBase64: z.string() });

export const tagsReply = pdfReply.extend({
  tagCount: z.int(),
  pageCount: z.int(),
  /** The items that got tags, in order. Those with no price or no stock are left out. */
  printed: z.array(
    z.object({
      itemId: id,
      priceCents: z.int(),
      /** False when the SKU is too long for the label, or has letters that Code 128 lacks. */
      hasBarcode: z.boolean(),
      /** False when letters were left out because no font has them. */
      hasAllLetters: z.boolean(),
    }),
  ),
});

export type AlignmentRequest = z.infer<typeof alignmentRequest>;
export type TagsRequest = z.infer<typeof tagsRequest>;
export type PdfReply = z.infer<typeof pdfReply>;
export type TagsReply = z.infer<typeof tagsReply>;
