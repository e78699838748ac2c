/** A photo id belongs to the first account that names or uploads it. */
import { worksAtMall } from '@booth/core/mall/roles';
import { photoUrlOf } from '@booth/core/photos';
import { sql } from 'kysely';
import { bulkWrite } from '../db/bulk';
import type { Db, Tables } from '../db/tables';
import { readRows } from './read';

const putClaims = bulkWrite<Tables['photo_claims']>(
  { id: 'text', owner_id: 'text' },
  (_, values) => `
    insert into photo_claims (id, owner_id) ${values}
    on conflict (id) do update set owner_id = excluded.owner_id where photo_claims.owner_id = excluded.owner_id`,
);

/** A restore keeps the files of an account newer than the backup, whose vendor comes back under a new id. */
const adoptFiles = bulkWrite<Tables['photo_claims']>(
  { id: 'text', owner_id: 'text' },
  (given) => `
    update photos set owner_id = given.owner_id, unnamed_since = null from ${given}
    where photos.id = given.id and not exists (select 1 from users where users.id = photos.owner_id)`,
);

/** False if any of them is another account's. */
export async function claimPhotos(tx: Db, claims: readonly Tables['photo_claims'][]): Promise<boolean> {
  if ((await putClaims(tx, claims)) !== claims.length) return false;
  await adoptFiles(tx, claims);
  return true;
}

export const claimPhoto = (tx: Db, userId: string, id: string) => claimPhotos(tx, [{ id, owner_id: userId }]);

/** Its owner may, and so may the staff of a mall while an item in one of their booths shows it. */
export async function mayViewPhoto(db: Db, userId: string, id: string): Promise<boolean> {
  const claim = await db
    .selectFrom('photo_claims')
    .select('owner_id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!claim) return false;
  if (claim.owner_id === userId) return true;

  const mallIds = (await readRows(db, userId, 'memberships')).filter(worksAtMall).map(({ mallId }) => mallId);
  if (mallIds.length === 0) return false;
  const item = await db
    .selectFrom('records')
    .select('id')
    .where('owner_id', '=', claim.owner_id)
    .where('kind', '=', 'items')
    // Not the bare column, which would send SQLite through every item in the mall.
    .where(sql`coalesce(mall_id, '')`, 'in', mallIds)
    .where('body', 'like', `%"${photoUrlOf(id)}"%`)
    .limit(1)
    .executeTakeFirst();
  return item !== undefined;
}
