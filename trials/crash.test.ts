import type { Item, Sale } from '@booth/core/records';
import type { SyncPage } from '@booth/core/wire';
import { expect, test } from 'vitest';
import { seededRandom } from '../bench/support/random';
import { clientAt, withBooth } from '../e2e/support/client';
import { isLongTrial, newInstallation, startProcess } from './support/serverProcess';
import { writerFor } from './support/writer';

const ROUNDS = isLongTrial ? 20 : 2;
const WRITERS = 32;
const VENDORS = 2;

/** Follows one vendor's feed, never going back. */
function followerOf(token: string) {
  const items = new Map<string, Item>();
  const sales = new Map<string, Sale>();
  let cursor = '';
  async function pull(origin: string) {
    for (let more = true; more;) {
      const page = await clientAt(origin, token).get<SyncPage>(`/sync?since=${cursor}`);
      for (const item of page.items) items.set(item.id, item);
      for (const sale of page.sales) sales.set(sale.id, sale);
      ({ cursor, more } = page);
    }
  }
  return { token, items, sales, pull };
}

test.each([
  { engine: 'sqlite', processes: 1 },
  { engine: 'postgres', processes: 1 },
  { engine: 'postgres', processes: 2 },
] as const)(
  'kill -9 loses and doubles nothing, and a pulling client misses nothing: $engine, $processes running',
  async ({ engine, processes }) => {
    const random = seededRandom(7);
    const settings = await newInstallation(engine);
    // Started together, so that two processes also race to create the tables and the secret key.
    const [first, survivor] = await Promise.all([
      startProcess(settings),
      processes > 1 ? startProcess(settings) : undefined,
    ]);
    let victim = first;

    const vendors = [];
    for (let index = 0; index < VENDORS; index++) {
      const email = `vendor${index}@example.com`;
      const account = await (survivor ?? victim).verify(email, await victim.askForCode(email));
      vendors.push(await withBooth(account, () => new Date()));
    }
    const writers = vendors.flatMap((vendor) =>
      Array.from({ length: WRITERS / VENDORS }, () => writerFor(vendor)),
    );
    const followers = vendors.map(({ token }) => followerOf(token));

    let cutOff = 0;
    for (let round = 0; round < ROUNDS; round++) {
      let untilKill = 40 + random.below(isLongTrial ? 1500 : 60);
      const write = async (writer: (typeof writers)[number], index: number) => {
        const { origin } = index % 2 ? (survivor ?? victim) : victim;
        while (untilKill > 0) {
          if (!(await writer.writeOnce(origin))) {
            expect(untilKill, 'A write failed before the kill').toBeLessThanOrEqual(0);
            cutOff++;
          } else if (--untilKill === 0) await victim.kill('SIGKILL');
        }
      };
      const follow = async ({ pull }: (typeof followers)[number]) => {
        while (untilKill > 0) {
          const { origin } = random.pick([victim, survivor ?? victim]);
          await pull(origin).catch((error) => untilKill > 0 && Promise.reject(error));
        }
      };
      await Promise.all([...writers.map(write), ...followers.map(follow)]);
      victim = await startProcess(settings);
    }
    await Promise.all(writers.map((writer) => writer.finish(victim.origin)));

    for (const follower of followers) {
      const fromScratch = followerOf(follower.token);
      await Promise.all([follower.pull(victim.origin), fromScratch.pull(victim.origin)]);
      expect(follower.items).toEqual(fromScratch.items);
      expect(follower.sales).toEqual(fromScratch.sales);

      const own = writers.filter(({ token }) => token === follower.token);
      const itemIds = own.flatMap((writer) => writer.itemIds).sort();
      const items = [...fromScratch.items.values()];
      expect(items.map(({ id }) => id).sort()).toEqual(itemIds);
      expect([...fromScratch.sales.values()].map(({ itemId }) => itemId).sort()).toEqual(itemIds);
      expect(items.filter(({ priceCents, unitsSold }) => priceCents !== 900 || unitsSold !== 1)).toEqual([]);
    }
    const acknowledged = writers.flatMap((writer) => writer.acknowledged).length;
    if (isLongTrial) {
      console.log(
        `${engine} × ${processes}: ${ROUNDS} kills, ${acknowledged} writes acknowledged, ${cutOff} cut off and retried`,
      );
    }
  },
);
