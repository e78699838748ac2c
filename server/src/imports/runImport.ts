import { hash, randomUUID } from 'node:crypto';
import { dayOf } from '@booth/core/calendar';
import type { ImportPreview, ImportResult } from '@booth/core/imports/wire';
import type { Booth } from '@booth/core/records';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { RequestRefused, notFound } from '../errors';
import { draftChange } from '../ledger/drafts';
import { writeOnce } from '../ledger/outcomes';
import { readRowsById } from '../ledger/read';
import { commandContext } from '../ledger/run';
import { describeMade, idsImportedInto, rememberImport } from './history';
import { planImport } from './plan/planImport';
import type { ReaderPool } from './readerPool';
import { readUpload } from './upload';

function importableBooth(booths: readonly Booth[], boothId: string): Booth {
  const booth = booths.find(({ id }) => id === boothId);
  if (!booth) throw notFound('booth');
  if (booth.mallId)
    throw new RequestRefused(403, 'forbidden', 'Files are imported into independent booths only.', 'boothId');
  if (booth.archived)
    throw new RequestRefused(
      422,
      'not_allowed',
      `${booth.name} is archived. Choose another booth.`,
      'boothId',
    );
  return booth;
}

export async function runImport(
  context: Context,
  readers: ReaderPool,
  request: FastifyRequest,
): Promise<ImportPreview | ImportResult> {
  const { userId } = request;
  const { bytes, fileName, boothId, kind, commit, mapping, answers, at } = await readUpload(request);
  const rules = commandContext({ userId, now: context.now(), at });
  importableBooth(await readRowsById(context.db, userId, 'booths', [boothId]), boothId);
  const file = await readers.read({ bytes, kind, mapping, answers, today: dayOf(rules.at) });
  const importedHere = kind === 'items' ? await idsImportedInto(context.db, userId, boothId) : undefined;

  const draft = await draftChange(context.db, userId, async (ledger, books) => {
    const booth = importableBooth(books.booths, boothId);
    const { preview, items, sales } = await planImport(file, {
      booth,
      books,
      ledger,
      importedHere,
      answers,
      context: rules,
    });
    return { preview, made: commit === 'true' ? describeMade(items, sales) : '' };
  });
  if (commit === 'false') return draft.result.preview;

  async function store(tx: Db): Promise<ImportResult> {
    const { result, version } = await draft.save(tx);
    const { preview, made } = result;
    const open = preview.questions.find(({ answer }) => answer === null);
    if (open) throw new RequestRefused(422, 'open_question', open.text, open.id);

    const { items, sales } = preview.totals;
    if (items + sales === 0) return { ...preview, importId: null, version };
    const id = randomUUID();
    await rememberImport(tx, userId, {
      id,
      boothId,
      kind,
      fileName,
      importedAt: rules.at,
      items,
      sales,
      version,
      made,
    });
    return { ...preview, importId: id, version };
  }
  return writeOnce(context, request, store, [hash('sha256', bytes), boothId, kind, mapping, answers]);
}
