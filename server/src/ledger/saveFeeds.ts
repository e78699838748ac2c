import { changeOf, lookupOf } from '@booth/core/ledger/ledger';
import { accountLimits } from '@booth/core/limits';
import { kinds, type Kind } from '@booth/core/records';
import { bulk } from '../db/bulk';
import type { Db } from '../db/tables';
import { notFound } from '../errors';
import type { Feed } from './feed';
import { mallColumns } from './mallColumns';
import { claimPhotos } from './photoClaims';
import type { StoredRecord } from './tables';

const limitedKinds = Object.keys(accountLimits) as Kind[];

const putRecords = bulk<StoredRecord>(
  {
    id: 'text',
    kind: 'text',
    owner_id: 'text',
    version: 'bigint',
    deleted: 'bigint',
    lookup: 'text',
    mall_id: 'text',
    mall_booth_id: 'text',
    mall_key: 'text',
    body: 'text',
  },
  // SQLite needs the `where` to tell an upsert's `on` from a join's.
  (given) => `
    insert into records (id, kind, owner_id, version, deleted, lookup, mall_id, mall_booth_id, mall_key, body)
    select * from ${given} where true
    on conflict (id) do update
    set version = excluded.version, deleted = excluded.deleted, lookup = excluded.lookup,
      mall_key = excluded.mall_key, body = excluded.body
    where records.owner_id = excluded.owner_id and records.kind = excluded.kind`,
);

const putHeads = bulk<{ id: string; version: number; counts: string }>(
  { id: 'text', version: 'bigint', counts: 'text' },
  (given) => `
    insert into feeds (id, version, counts) select * from ${given} where true
    on conflict (id) do update set version = excluded.version, counts = excluded.counts`,
);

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
  if ((await putRecords(tx, records)).changed !== records.length) throw notFound('record');

  const claims = feeds.flatMap((feed) => [...feed.newPhotoIds].map((id) => ({ id, owner_id: feed.id })));
  if (!(await claimPhotos(tx, claims))) throw notFound('photo');

  const heads = feeds.map((feed) => ({
    id: feed.id,
    version: feed.version,
    counts: JSON.stringify(Object.fromEntries(limitedKinds.map((kind) => [kind, feed.count(kind)]))),
  }));
  await putHeads(tx, heads);
}
