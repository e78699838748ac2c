import { alignmentRequest, pdfReply, tagsReply, tagsRequest } from '@booth/core/tags/requests';
import type { Routes } from '../context';
import { RequestRefused } from '../errors';
import { readTagOrders } from './tagOrders';

/** Each job holds its fonts in memory, so only a few run at once, and one for each account. */
const JOBS_AT_ONCE = 4;

/** The drawing code is imported on first use: pdfkit and bwip-js are slow to load and large. */
export const tagRoutes: Routes = (app, { db }) => {
  const printingFor = new Set<string>();

  async function inTurn<Result>(userId: string, job: () => Promise<Result>): Promise<Result> {
    if (printingFor.has(userId) || printingFor.size >= JOBS_AT_ONCE) {
      throw new RequestRefused(429, 'busy', 'Other tags are still being made. Try again in a few seconds.');
    }
    printingFor.add(userId);
    return job().finally(() => printingFor.delete(userId));
  }

  app.post(
    '/tags',
    { schema: { summary: 'Make a PDF of price tags', body: tagsRequest, response: { 200: tagsReply } } },
    async ({ userId, body }) => {
      const orders = await readTagOrders(db, userId, body);
      const { makeTagSheets } = await import('./tagSheets');
      return inTurn(userId, () => makeTagSheets(orders, body));
    },
  );

  app.post(
    '/tags/alignment',
    {
      schema: {
        summary: 'Make a PDF of label outlines',
        body: alignmentRequest,
        response: { 200: pdfReply },
      },
    },
    async ({ userId, body }) => {
      const { makeAlignmentPage } = await import('./alignmentPage');
      const pdf = await inTurn(userId, () => makeAlignmentPage(body.stock, body.offset));
      return { pdfBase64: pdf.toString('base64') };
    },
  );
};
