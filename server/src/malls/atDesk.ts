import type { Membership, Role } from '@booth/core/mall/records';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { writeOnce } from '../ledger/outcomes';
import { push } from '../notifications/push';
import { Desk, requireRole } from './desk';

/** A request's change to a mall: made once, under the mall's lock, by someone who holds the role. */
export async function atDesk<Reply extends object>(
  context: Context,
  request: FastifyRequest,
  { mallId, role }: { mallId: string; role: Role },
  change: (desk: Desk, caller: Membership) => Promise<Reply>,
): Promise<Reply> {
  let desk: Desk | undefined;
  const reply = await writeOnce(context, request, async (tx) => {
    desk = await Desk.open(tx, mallId, context.now());
    return change(desk, await requireRole(tx, mallId, request.userId, role));
  });
  // Not waited for: a slow or failing gateway must not hold up the till.
  push(context, desk?.notifications ?? []).catch((error: unknown) =>
    request.log.warn(error, 'A push was not sent.'),
  );
  return reply;
}
