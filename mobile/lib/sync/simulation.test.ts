import { describe, expect, it } from 'vitest';
import { Disk } from './testing/disk';
import { simulate, type PlantedFault } from './testing/simulation';
import { startWorld } from './testing/world';
import type { Engine } from '../../../server/src/testing/databases';

// `npm run simulate` sets SEEDS for the long run. SEED replays one.
const SEED = process.env.SEED;
const SEEDS = process.env.SEEDS;
const seedsPerTest = 250;
const range = (first: number, count: number) => Array.from({ length: count }, (_, index) => first + index);

async function runSeeds(engine: Engine, seeds: number[], planted?: PlantedFault) {
  const world = await startWorld(engine);
  for (const seed of seeds) {
    await simulate(world, seed, planted).catch((cause: Error) => {
      throw new Error(
        `Seed ${seed} on ${engine}: ${cause.message}\nReplay it with SEED=${seed} npm run simulate`,
        { cause },
      );
    });
  }
}

describe.each([
  { engine: 'sqlite', firstSeed: 1, usualCount: 200 },
  { engine: 'postgres', firstSeed: 1_000_001, usualCount: 50 },
] as const)('sync under faults on $engine', ({ engine, firstSeed, usualCount }) => {
  const count = SEEDS ? Math.ceil((Number(SEEDS) * usualCount) / 250) : usualCount;
  const seeds = SEED ? [Number(SEED)] : range(firstSeed, count);

  for (let start = 0; start < seeds.length; start += seedsPerTest) {
    const part = seeds.slice(start, start + seedsPerTest);
    it(`loses and doubles nothing in seeds ${part[0]} to ${part.at(-1)}`, { timeout: 600_000 }, async () => {
      await expect(runSeeds(engine, part)).resolves.toBeUndefined();
    });
  }
});

describe('the simulation itself', () => {
  it('catches a server that ignores idempotency keys', async () => {
    let keys = 0;
    const tamper: PlantedFault['tamper'] = (deliver) => async (request) => {
      if (!request.url.endsWith('/batch')) return deliver(request);
      const body = (await request.text()).replace(/"key":"[^"]+"/g, () => `"key":"${keys++}"`);
      return deliver(new Request(request.url, { method: 'POST', headers: request.headers, body }));
    };
    await expect(runSeeds('sqlite', range(1, 100), { tamper })).rejects.toThrow(
      /Seed \d+ on sqlite: Ran twice/,
    );
  });

  it('catches a phone that stores its cursor before its rows', async () => {
    class CursorFirstDisk extends Disk {
      override mount(run?: { isAlive: boolean }) {
        const storage = super.mount(run);
        const heldRows: [string, string][] = [];
        const write = async (pairs: [string, string][]) => {
          if (pairs[0]?.[0].startsWith('cache/rows')) heldRows.push(...pairs);
          else await storage.write([...pairs, ...heldRows.splice(0)]);
        };
        return { ...storage, write };
      }
    }
    const planted = { disk: () => new CursorFirstDisk() };
    await expect(runSeeds('sqlite', range(1, 100), planted)).rejects.toThrow(
      /Seed \d+ on sqlite: The \w+ differ/,
    );
  });
});
