import { changeOf } from '@booth/core/ledger/ledger';
import type { PairingReply } from '@booth/core/mall/wire';
import type { Booth, Change, Rows, Kind } from '@booth/core/records';
import type { Db } from '../db/tables';
import { accountDeleted, RequestRefused } from '../errors';
import { Desk } from './desk';
import { readMallRow, readMembership } from './mallRows';
import { activeMembership } from './members';
import { boothIdsOf, findCode } from './pairingCodes';

const unknownCode = () =>
  new RequestRefused(
    404,
    'not_found',
    'That code was not found. Check it, or ask your mall for a new one.',
    'code',
  );

export async function redeem(tx: Db, userId: string, typedCode: string, now: Date): Promise<PairingReply> {
  const seen = await findCode(tx, typedCode);
  if (!seen) throw unknownCode();
  const desk = await Desk.open(tx, seen.mall_id, now);

  // Read again under the lock: another vendor may have got there first.
  const code = await findCode(tx, typedCode);
  if (!code) throw unknownCode();
  if (code.used_by)
    throw new RequestRefused(
      409,
      'code_used',
      'That code has been used. Ask your mall for a new one.',
      'code',
    );
  if (code.expires_at <= desk.at)
    throw new RequestRefused(422, 'code_expired', 'Code expired, ask your mall for a new one', 'code');

  const booths: Booth[] = [];
  for (const id of boothIdsOf(code)) {
    const booth = await readMallRow(tx, desk.mall.id, 'booths', id);
    if (!booth.archived && (booth.vendorUserId ?? userId) === userId) booths.push(booth);
  }
  if (booths.length === 0) {
    throw new RequestRefused(
      409,
      'booth_taken',
      'That code is for another vendor’s booth. Ask your mall for a new one.',
      'code',
    );
  }

  await tx.updateTable('pairing_codes').set({ used_by: userId }).where('code', '=', code.code).execute();
  const earlier = await readMembership(tx, desk.mall.id, userId);
  const membership = activeMembership(
    desk,
    userId,
    earlier?.status === 'active' ? earlier.role : 'vendor',
    earlier,
  );
  const waiting = await takeRowsOf(
    tx,
    booths.filter(({ vendorUserId }) => !vendorUserId),
  );

  const feed = await desk.edit(userId, (feed) => {
    if (feed.closed) throw accountDeleted();
    feed.put({ kind: 'memberships', row: membership });
    for (const booth of booths)
      feed.put({ kind: 'booths', row: { ...booth, vendorUserId: userId, updatedAt: desk.at } });
    for (const change of waiting) feed.put(change);
  });
  return {
    mall: desk.mall,
    booths: booths.flatMap(({ id }) => feed.row('booths', id) ?? []),
    version: feed.version,
  };
}

/** Ends the booths' own feeds, and returns the rent, sales and payouts that they held. */
async function takeRowsOf(tx: Db, booths: readonly Booth[]): Promise<Change[]> {
  if (booths.length === 0) return [];
  const ids = booths.map(({ id }) => id);
  await tx.deleteFrom('feeds').where('id', 'in', ids).execute();
  const records = await tx
    .deleteFrom('records')
    .where('owner_id', 'in', ids)
    .returning(['kind', 'body'])
    .execute();
  return records
    .filter(({ kind }) => kind !== 'booths')
    .map(({ kind, body }) => changeOf(kind, JSON.parse(body) as Rows[Kind]));
}
