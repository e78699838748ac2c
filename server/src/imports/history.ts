/** Past imports, and taking one back. */
import { applyAndWrite } from '@booth/core/commands/apply';
import type { PastImport, UndoResult } from '@booth/core/imports/wire';
import type { Item, Sale } from '@booth/core/records';
import type { Command } from '@booth/core/schemas/commands';
import type { Db } from '../db/tables';
import { notFound, refusalError } from '../errors';
import { draftChange } from '../ledger/drafts';
import { fingerprintOf } from '../ledger/outcomes';
import { commandContext, type Acting } from '../ledger/run';
import { inTurns } from './plan/inTurns';

const importsKept = 20;

// Printing a tag is no edit. Sales are judged on their own, so an item whose later sale was undone can still go.
const itemFingerprint = (item: Item) =>
  fingerprintOf([
    [
      item.boothId,
      item.sku,
      item.title,
      item.description,
      item.priceCents,
      item.costCents,
      item.tags,
      item.source,
    ],
    [item.photoUrl, item.morePhotoUrls, item.quantity, item.restocks, item.removals, item.acquiredOn],
    item.status === 'offBooth',
  ]);

const saleFingerprint = (sale: Sale) =>
  fingerprintOf([
    [
      sale.boothId,
      sale.itemId,
      sale.freeTitle,
      sale.priceCents,
      sale.feeCents,
      sale.costCents,
      sale.quantity,
    ],
    [sale.soldOn, sale.returnedOn, sale.feeRefunded, sale.paidByCard],
  ]);

export const describeMade = (items: readonly Item[], sales: readonly Sale[]): string =>
  JSON.stringify([
    ...items.map((item) => [item.id, itemFingerprint(item)]),
    ...sales.map((sale) => [sale.id, saleFingerprint(sale)]),
  ]);

const newestOf = (db: Db, userId: string) =>
  db.selectFrom('imports').where('user_id', '=', userId).orderBy('version', 'desc').limit(importsKept);

export async function rememberImport(
  tx: Db,
  userId: string,
  { boothId, fileName, importedAt, ...rest }: PastImport & { version: number; made: string },
): Promise<void> {
  await tx
    .insertInto('imports')
    .values({ ...rest, user_id: userId, booth_id: boothId, file_name: fileName, imported_at: importedAt })
    .execute();
  await tx
    .deleteFrom('imports')
    .where('user_id', '=', userId)
    .where('id', 'not in', newestOf(tx, userId).select('id'))
    .execute();
}

export const listImports = (db: Db, userId: string): Promise<PastImport[]> =>
  newestOf(db, userId)
    .select([
      'id',
      'booth_id as boothId',
      'kind',
      'file_name as fileName',
      'imported_at as importedAt',
      'items',
      'sales',
    ])
    .execute();

const readMade = ({ made }: { made: string }) => JSON.parse(made) as [id: string, fingerprint: string][];

/** What the remembered imports into a booth made, wherever it is now. */
export async function idsImportedInto(db: Db, userId: string, boothId: string): Promise<Set<string>> {
  const imports = await newestOf(db, userId)
    .select('made')
    .where('booth_id', '=', boothId)
    .where('items', '>', 0)
    .execute();
  return new Set(imports.flatMap((past) => readMade(past).map(([id]) => id)));
}

function planUndo(made: Map<string, string>, books: { items: Item[]; sales: Sale[] }) {
  const kept: UndoResult['kept'] = [];
  const titles = new Map(books.items.map((item) => [item.id, item.title]));
  const itemsMade = books.items.filter((item) => made.has(item.id));
  const editedItems = new Set(
    itemsMade.filter((item) => made.get(item.id) !== itemFingerprint(item)).map(({ id }) => id),
  );

  const soldItems = new Set<string | null>();
  const sales = books.sales.filter((sale) => {
    const isUntouched = made.has(sale.id) && made.get(sale.id) === saleFingerprint(sale);
    // An edited item keeps the sale it came with, or it would seem to be back in stock.
    if (isUntouched && !editedItems.has(sale.itemId ?? '')) return true;
    soldItems.add(sale.itemId);
    if (made.has(sale.id) && !isUntouched) {
      const title = titles.get(sale.itemId ?? '') ?? sale.freeTitle ?? '';
      kept.push({ id: sale.id, title, reason: 'This sale was edited since.' });
    }
    return false;
  });
  const items = itemsMade.filter(({ id, title }) => {
    const reason = soldItems.has(id) ? 'It has sold.' : editedItems.has(id) && 'It was edited since.';
    if (reason) kept.push({ id, title, reason });
    return !reason;
  });
  return { items, sales, kept };
}

/** Works the undoing out, and returns the write that stores it. */
export async function draftUndo(db: Db, acting: Acting, importId: string) {
  const { userId } = acting;
  const imported = await db
    .selectFrom('imports')
    .select('made')
    .where('id', '=', importId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  // Refused by the write, so that a retry of an undo that succeeded gets its first answer.
  if (!imported) return () => Promise.reject<UndoResult>(notFound('import'));

  const made = new Map(readMade(imported));
  const context = commandContext(acting);
  const draft = await draftChange(db, userId, async (feed, books) => {
    const { items, sales, kept } = planUndo(made, books);
    const commands = [
      ...sales.map(({ id }): Command => ({ type: 'sale.delete', id })),
      ...items.map(({ id }): Command => ({ type: 'item.delete', id })),
    ];
    await inTurns(commands, (command) => {
      const result = applyAndWrite(feed, command, context);
      if (!result.ok) throw refusalError(result.refusal);
    });
    return { items: items.length, sales: sales.length, kept };
  });

  return async (tx: Db): Promise<UndoResult> => {
    const { result, version } = await draft.save(tx);
    const { numDeletedRows } = await tx
      .deleteFrom('imports')
      .where('id', '=', importId)
      .executeTakeFirstOrThrow();
    if (!numDeletedRows) throw notFound('import');
    return { version, ...result };
  };
}
