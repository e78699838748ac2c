import { hash, randomUUID } from 'node:crypto';
import { dayOf } from '@booth/core/calendar';
import type { ImportPreview, ImportResult } from '@booth/core/imports/wire';
import type { Booth } from '@booth/core/records';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { ApiError, notFound } from '../errors';
import { lockFeeds } from '../ledger/lockFeeds';
import { writeOnce } from '../ledger/outcomes';
import { readBooks, readRowsById } from '../ledger/read';
import { commandContext, runCommands } from '../ledger/run';
import { describeMade, rememberImport } from './history';
import { planImport } from './plan/planImport';
import type { ReaderPool } from './readerPool';
import { readUpload } from './upload';

async function importableBooth(db: Db, userId: string, boothId: string): Promise<Booth> {
  const [booth] = await readRowsById(db, userId, 'booths', [boothId]);
  if (!booth) throw notFound('booth');
  if (booth.mallId)
    throw new ApiError(403, 'forbidden', 'Files are imported into independent booths only.', 'boothId');
  if (booth.archived)
    throw new ApiError(422, 'not_allowed', `${booth.name} is archived. Choose another booth.`, 'boothId');
  return booth;
}

export async function runImport(
  context: Context,
  readers: ReaderPool,
  request: FastifyRequest,
): Promise<ImportPreview | ImportResult> {
  const { userId } = request;
  const { bytes, fileName, boothId, kind, commit, mapping, answers, at } = await readUpload(request);
  const acting = { userId, now: context.now(), at };
  const rules = commandContext(acting);
  await importableBooth(context.db, userId, boothId);
  const file = await readers.read({ bytes, kind, mapping, answers, today: dayOf(rules.at) });

  async function planAgainst(db: Db) {
    // The version comes first: a write that slips in after it only causes a second plan.
    const feed = await db.selectFrom('feeds').select('version').where('id', '=', userId).executeTakeFirst();
    const booth = await importableBooth(db, userId, boothId);
    const books = await readBooks(db, userId, ['booths', 'items', 'sales']);
    const plan = await planImport(file, { booth, books, answers, context: rules });
    const { preview, commands, items, sales } = plan;
    return {
      preview,
      commands,
      version: feed?.version,
      made: commit === 'true' ? describeMade(items, sales) : '',
    };
  }

  // Planned outside the transaction, so that other vendors wait only for the write.
  const planned = await planAgainst(context.db);
  if (commit === 'false') return planned.preview;

  async function store(tx: Db): Promise<ImportResult> {
    const [feed] = await lockFeeds(tx, [userId]);
    const { preview, commands, made } = feed?.version === planned.version ? planned : await planAgainst(tx);
    const open = preview.questions.find(({ answer }) => answer === null);
    if (open) throw new ApiError(422, 'open_question', open.text, open.id);

    const version = await runCommands(tx, acting, commands);
    if (commands.length === 0) return { ...preview, importId: null, version };
    const id = randomUUID();
    const { items, sales } = preview.totals;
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
