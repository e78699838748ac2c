import { expect, it } from 'vitest';
import { pull } from '../../server/src/testing/books';
import { startServer } from '../../server/src/testing/server';
import { fillDemo } from './fillDemo';

it('fills the demo with a year of books, even on the first of a month', async () => {
  const { context, clock, signIn } = await startServer();
  clock.now = new Date(2027, 0, 1, 0, 30);
  await fillDemo(context);

  const vendor = await signIn('vendor@example.com');
  const { booths, items, sales } = await pull(vendor);
  expect(booths).toHaveLength(2);
  expect(new Set(items.map(({ status }) => status))).toEqual(
    new Set(['available', 'offBooth', 'sold', 'removed']),
  );
  expect(new Set(sales.map(({ soldOn }) => soldOn.slice(0, 7))).size).toBe(13);
  expect(sales.some(({ returnedOn }) => returnedOn)).toBe(true);
  expect((await vendor.get(items[0]?.photoUrl ?? '')).headers['content-type']).toBe('image/jpeg');

  const connected = await pull(await signIn('connected@example.com'));
  for (const kind of ['sales', 'payouts', 'rents', 'workdays', 'workCredits'] as const) {
    expect(connected[kind].length, kind).toBeGreaterThan(1);
  }
});
