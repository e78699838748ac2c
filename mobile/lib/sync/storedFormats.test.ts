/** What a released version stored must open, whole, in every later one. Add to fixtures/; never change it. */
import { readdirSync } from 'node:fs';
import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { kinds } from '@booth/core/records';
import { describe, expect, it, onTestFinished } from 'vitest';
import { resumeSession } from '@/lib/store/session';
import { createAppStore } from '@/lib/store/store';
import { testDevice } from '@/lib/store/testing/testDevice';
import { syncNow } from '@/lib/store/writes';
import { backupAt } from '../../../server/src/backup/backupFolder';
import { restore } from '../../../server/src/backup/restore';
import { openDatabase } from '../../../server/src/db/open';
import { callerOf } from '../../../server/src/testing/caller';
import { startServer } from '../../../server/src/testing/server';
import { Disk } from './testing/disk';
import { deliverTo } from './testing/network';

const fixtures = fileURLToPath(new URL('../../../fixtures', import.meta.url));

describe.each(readdirSync(fixtures))('%s', (format) => {
  const folder = join(fixtures, format);
  const stored = backupAt(join(folder, 'server'));
  const read = async (file: string) => JSON.parse(await readFile(join(folder, file), 'utf8'));

  async function upgradedInPlace() {
    const scratch = await mkdtemp(join(tmpdir(), 'booth-format-'));
    onTestFinished(() => rm(scratch, { recursive: true }));
    await copyFile(stored.records, join(scratch, 'booths.sqlite'));
    return startServer('sqlite', {
      ...(await openDatabase(join(scratch, 'booths.sqlite'))),
      photos: stored.photos,
    });
  }

  async function restoredToPostgres() {
    const server = await startServer('postgres');
    await restore(server.context, join(folder, 'server'));
    return server;
  }

  it.each([
    ['opened in place', upgradedInPlace],
    ['restored to PostgreSQL', restoredToPostgres],
  ])('keeps every row and photo, and delivers the waiting outbox, when %s', async (_how, openServer) => {
    const [{ app }, { token, storage }, feed] = await Promise.all([
      openServer(),
      read('phone.json'),
      read('feed.json'),
    ]);
    const vendor = callerOf(app, token);
    const served = (await vendor.get('/sync')).json();
    for (const kind of kinds.filter((each) => each in feed)) expect(served[kind]).toMatchObject(feed[kind]);
    const { photoUrl } = feed.items.find((item) => item.photoUrl);
    expect((await vendor.get(photoUrl)).headers['content-type']).toBe('image/jpeg');

    const device = testDevice(
      (request) => deliverTo(app, request),
      new Disk(new Map(Object.entries(storage))),
    );
    onTestFinished(device.stopListeners);
    device.isOnline = false;
    await device.tokenStore.write(token);
    const store = createAppStore(device);
    await store.dispatch(resumeSession());
    const shown = () => {
      const { countedBooks, outbox } = store.getState().sync;
      return {
        items: countedBooks
          .list('items')
          .map(({ title, priceCents, unitsSold }) => [title, priceCents, unitsSold])
          .sort(),
        sales: countedBooks.list('sales').length,
        outbox: outbox.map(({ delivery }) => delivery.state),
      };
    };
    const books = {
      items: [
        ['Mug', 1200, 2],
        ['Unsent quilt', 8000, 0],
        ['Étagère', 2500, 1],
      ],
      sales: 3,
    };
    expect(shown()).toEqual({ ...books, outbox: ['failed', 'pending', 'pending', 'pending'] });
    expect(store.getState().kept.selectedBooth).toBe(feed.booths[0].id);

    device.isOnline = true;
    expect(await store.dispatch(syncNow())).toBe('online');
    expect(shown()).toEqual({ ...books, outbox: ['failed'] });
  });
});
