import type { Random } from '../../bench/support/random';
import { makeCommands } from '../../bench/support/books';
import { runCommands } from '../../server/src/ledger/run';
import { create } from '../../server/src/testing/books';
import { openMall } from '../../server/src/testing/mall';
import type { TestServer } from '../../server/src/testing/server';

/** A caller who is both a manager and a vendor, with records of every kind, and so can get far on any route. */
export async function busyMall(server: TestServer, random: Random) {
  const { mall, url, manager, vendor, pairedBooth } = await openMall(server);
  const now = server.clock.now;
  const commands = makeCommands({ items: 12, sales: 4, now });
  await server.context.write((tx) => runCommands(tx, { userId: manager.id, now }, commands));
  const idsOf = (type: string) => commands.filter((command) => command.type === type).map(({ id }) => id);

  const boothId = await pairedBooth(manager);
  const month = { boothId, periodMonth: '2026-03', amountCents: 5000 };
  await create(manager, '/items', { boothId, title: 'Clock', priceCents: 900, sku: '007' });
  await create(manager, '/expenses', {
    ...month,
    boothId: idsOf('booth.create')[0],
    kind: 'rent',
    spentOn: '2026-01-31',
    monthly: true,
  });
  await create(manager, `${url}/payouts`, { ...month, paidAt: '2026-03-10' });
  await create(manager, `${url}/rents`, { ...month, dueDate: '2026-03-20' });
  await create(manager, `${url}/workdays`, { userId: vendor.id, date: '2026-03-20', shift: 'Morning' });

  const records = await server.context.db
    .selectFrom('records')
    .select(['id', 'kind'])
    .orderBy('kind')
    .orderBy('version')
    .execute();

  /** An id that suits a field or path segment called `name`, such as `boothId` or `sales`. */
  function idFor(name: string): string {
    if (name === 'mallId') return mall.id;
    if (name === 'userId' || name === 'members') return vendor.id;
    if (name === 'mallBooth') return boothId;
    const suitable = records.filter(({ kind }) => kind.startsWith(name.replace(/Ids?$/, '')));
    return suitable.length > 0 && random.below(10) > 0 ? random.pick(suitable).id : random.id();
  }
  return { manager, vendor, idFor };
}
