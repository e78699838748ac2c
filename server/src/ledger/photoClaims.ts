import type { Db } from '../db/tables';

/** A photo id belongs to the first account that names or uploads it. False if that was another. */
export async function claimPhoto(tx: Db, userId: string, id: string): Promise<boolean> {
  await tx
    .insertInto('photo_claims')
    .values({ id, owner_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return mayViewPhoto(tx, userId, id);
}

export async function mayViewPhoto(db: Db, userId: string, id: string): Promise<boolean> {
  const claim = await db
    .selectFrom('photo_claims')
    .select('owner_id')
    .where('id', '=', id)
    .executeTakeFirst();
  return claim?.owner_id === userId;
}
