import { randomUUID } from 'node:crypto';
import { patched } from '@booth/core/commands/run';
import type { Mall, Membership, Role } from '@booth/core/mall/records';
import { hasRole } from '@booth/core/mall/roles';
import type { MemberStanding } from '@booth/core/mall/wire';
import { newRow } from '@booth/core/records';
import { findOrCreateUser } from '../account/users';
import { notFound } from '../errors';
import { editFeeds } from '../ledger/editFeeds';
import { notAllowed, type Desk } from './desk';
import { readMallRows, readMembership } from './mallRows';
import { voidCodesFor } from './pairingCodes';

export const standingOf = ({ userId, role, status }: Membership): MemberStanding => ({
  userId,
  role,
  status,
});

export function activeMembership(
  desk: Desk,
  userId: string,
  role: Role,
  earlier: Membership | undefined,
): Membership {
  const { mall, at } = desk;
  return {
    ...(earlier ?? newRow(randomUUID(), at)),
    updatedAt: at,
    userId,
    mallId: mall.id,
    role,
    status: 'active',
    mall,
  };
}

async function requireOtherManager({ tx, mall }: Desk, leaving: Membership | undefined): Promise<void> {
  if (!leaving || !hasRole(leaving, 'manager')) return;
  const members = await readMallRows(tx, mall.id, 'memberships');
  if (!members.some((member) => member.id !== leaving.id && hasRole(member, 'manager'))) {
    throw notAllowed('A mall needs a manager. Add another one first.');
  }
}

/** Someone with no account yet finds the role waiting when they first sign in. */
export async function appoint(
  desk: Desk,
  { email, role }: { email: string; role: Role },
): Promise<MemberStanding> {
  const { id } = await findOrCreateUser(desk.tx, email, desk.now);
  const earlier = await readMembership(desk.tx, desk.mall.id, id);
  if (role !== 'manager') await requireOtherManager(desk, earlier);
  const row = activeMembership(desk, id, role, earlier);
  await desk.edit(id, (feed) => {
    if (feed.closed) throw notAllowed('That account has just been deleted. Try again.', 'email');
    feed.put({ kind: 'memberships', row });
  });
  return standingOf(row);
}

export async function revoke(desk: Desk, userId: string): Promise<MemberStanding> {
  const membership = await readMembership(desk.tx, desk.mall.id, userId);
  if (!membership) throw notFound('member');
  await requireOtherManager(desk, membership);
  const booths = await readMallRows(desk.tx, desk.mall.id, 'booths');
  await voidCodesFor(
    desk,
    booths.filter(({ vendorUserId }) => vendorUserId === userId),
  );
  return standingOf(await desk.save(userId, 'memberships', { ...membership, status: 'revoked' }));
}

/** A mall's settings reach each member's phone on their membership. */
export async function changeSettings({ tx, mall: before, at }: Desk, change: Partial<Mall>): Promise<Mall> {
  const mall = patched(before, change);
  await tx
    .updateTable('malls')
    .set({ body: JSON.stringify(mall) })
    .where('id', '=', mall.id)
    .execute();
  const members = await readMallRows(tx, mall.id, 'memberships');
  await editFeeds(
    tx,
    members.map(({ userId }) => userId),
    (feedOf) => {
      for (const member of members)
        feedOf(member.userId).put({ kind: 'memberships', row: { ...member, mall, updatedAt: at } });
    },
  );
  return mall;
}
