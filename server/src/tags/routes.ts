import { alignmentRequest, pdfReply, tagsReply, tagsRequest } from '@booth/core/tags/requests';
import type { Routes } from '../context';
import { Turns } from '../turns';
import { readTagOrders } from './tagOrders';

/** The drawing code is imported on first use: pdfkit and bwip-js are slow to load and large. */
export const tagRoutes: Routes = (app, { db }) => {
  // Each job holds its fonts in memory.
  const turns = new Turns({
    atOnce: 4,
    perAccount: 1,
    refusal: 'Other tags are still being made. Try again in a few seconds.',
  });

  app.post(
    '/tags',
    { schema: { summary: 'Make a PDF of price tags', body: tagsRequest, response: { 200: tagsReply } } },
    async ({ userId, body }) => {
      const orders = await readTagOrders(db, userId, body);
      const { makeTagSheets } = await import('./tagSheets');
      return turns.take(userId, () => makeTagSheets(orders, body));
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
      const pdf = await turns.take(userId, () => makeAlignmentPage(body.stock, body.offset));
      return { pdfBase64: pdf.toString('base64') };
    },
  );
};
