import { changeOf, lookupOf } from '@booth/core/ledger/ledger';
import { accountLimits } from '@booth/core/limits';
import { kinds, type Kind } from '@booth/core/records';
import { chunksOf } from '../db/chunks';
import type { Db } from '../db/tables';
import { notFound } from '../errors';
import type { Feed } from './feed';
import { mallColumns } from './mallColumns';
import { claimPhotos } from './photoClaims';
import type { StoredRecord } from './tables';

const limitedKinds = Object.keys(accountLimits) as Kind[];

export function recordsOf(feed: Feed): StoredRecord[] {
  const records: StoredRecord[] = [];
  for (const kind of kinds) {
    for (const row of feed.written.all(kind).values()) {
      const change = changeOf(kind, row);
      records.push({
        id: row.id,
        kind,
        owner_id: feed.id,
        version: row.version,
        deleted: row.deletedAt ? 1 : 0,
        lookup: lookupOf(change),
        ...mallColumns(feed, change),
        body: JSON.stringify(row),
      });
    }
  }
  return records;
}

/** Ids are checked before this, but another account can still take one between that read and this write. */
export async function saveFeeds(
  tx: Db,
  feeds: readonly Feed[],
  records: readonly StoredRecord[],
): Promise<void> {
  for (const chunk of chunksOf(records)) {
    const { numInsertedOrUpdatedRows } = await tx
      .insertInto('records')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(({ ref }) => ({
            version: ref('excluded.version'),
            deleted: ref('excluded.deleted'),
            lookup: ref('excluded.lookup'),
            mall_key: ref('excluded.mall_key'),
            body: ref('excluded.body'),
          }))
          .whereRef('records.owner_id', '=', 'excluded.owner_id')
          .whereRef('records.kind', '=', 'excluded.kind'),
      )
      .executeTakeFirstOrThrow();
    if (Number(numInsertedOrUpdatedRows) !== chunk.length) throw notFound('record');
  }

  const claims = feeds.flatMap((feed) => [...feed.newPhotoIds].map((id) => ({ id, owner_id: feed.id })));
  if (!(await claimPhotos(tx, claims))) throw notFound('photo');

  const heads = feeds.map((feed) => ({
    id: feed.id,
    version: feed.version,
    counts: JSON.stringify(Object.fromEntries(limitedKinds.map((kind) => [kind, feed.count(kind)]))),
  }));
  for (const chunk of chunksOf(heads)) {
    await tx
      .insertInto('feeds')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          version: ref('excluded.version'),
          counts: ref('excluded.counts'),
        })),
      )
      .execute();
  }
}
