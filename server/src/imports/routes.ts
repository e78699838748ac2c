import * as field from '@booth/core/schemas/fields';
import { z } from 'zod';
import type { Routes } from '../context';
import { writeOnce } from '../ledger/outcomes';
import { Turns } from '../turns';
import { draftUndo, listImports } from './history';
import type { ReaderPool } from './readerPool';

export const importRoutes: Routes = (app, context) => {
  // A turn starts before the upload, since that is held in memory too.
  const turns = new Turns({
    atOnce: 6,
    perAccount: 3,
    refusal: 'Other files are being imported just now. Try again in a moment.',
  });
  // Loaded on first use: most servers go days without an import.
  let readers: Promise<ReaderPool> | undefined;
  app.addHook('onClose', async () => (await readers)?.close());

  const upload = {
    summary: 'Preview or commit a spreadsheet of items or sales',
    description:
      'Multipart: `boothId`, `kind`, `commit`, `file`, and optionally `mapping`, `answers`, `at` and `fileName`.',
    consumes: ['multipart/form-data'],
  };
  app.post('/imports', { schema: upload }, (request) =>
    turns.take(request.userId, async () => {
      readers ??= import('./readerPool').then(({ ReaderPool }) => new ReaderPool());
      const { runImport } = await import('./runImport');
      return runImport(context, await readers, request);
    }),
  );

  app.get(
    '/imports',
    { schema: { summary: 'The latest imports, which can be undone' } },
    async (request) => ({
      imports: await listImports(context.db, request.userId),
    }),
  );

  const undo = {
    summary: 'Undo an import, keeping what has since sold or changed',
    params: z.object({ id: field.id }),
  };
  app.delete('/imports/:id', { schema: undo }, async (request) => {
    const acting = { userId: request.userId, now: context.now() };
    return writeOnce(context, request, await draftUndo(context.db, acting, request.params.id));
  });
};
