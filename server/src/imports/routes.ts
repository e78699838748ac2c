import * as field from '@booth/core/schemas/fields';
import { z } from 'zod';
import type { Routes } from '../context';
import { writeOnce } from '../ledger/outcomes';
import { draftUndo, listImports } from './history';
import type { ReaderPool } from './readerPool';
import { Turns } from './turns';

export const importRoutes: Routes = (app, context) => {
  const turns = new Turns();
  // Loaded on first use: most servers go days without an import.
  let readers: Promise<ReaderPool> | undefined;
  app.addHook('onClose', async () => (await readers)?.close());

  const upload = {
    summary: 'Preview or commit a spreadsheet of items or sales',
    description:
      'Multipart: `boothId`, `kind`, `commit`, `file`, and optionally `mapping`, `answers` and `at`.',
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
