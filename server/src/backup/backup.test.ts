import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { photoIdOf } from '@booth/core/photos';
import { expect, it, onTestFinished } from 'vitest';
import { photoForm, plainPicture } from '../photos/testing/pictures';
import { sweepPhotos } from '../sweep/sweepPhotos';
import { addBooth, addItem } from '../testing/books';
import { callerOf } from '../testing/caller';
import type { Engine } from '../testing/databases';
import { startServer } from '../testing/server';
import { backUp } from './backUp';
import { restore } from './restore';

async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'booth-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

async function serverWithBooks(engine: Engine) {
  const server = await startServer(engine);
  const vendor = await server.signIn('vendor@example.com');
  const boothId = randomUUID();
  await vendor.post('/booths', { id: boothId, name: 'Booth 14' });
  const { photoUrl } = (
    await vendor.post('/photos', photoForm(await plainPicture().jpeg().toBuffer()))
  ).json();
  const addLamp = () =>
    vendor.post('/items', { id: randomUUID(), boothId, title: 'Lamp', priceCents: 2500, photoUrl });
  await addLamp();
  return { ...server, vendor, photoUrl, addLamp };
}

it.each<[Engine, Engine]>([
  ['sqlite', 'sqlite'],
  ['sqlite', 'postgres'],
  ['postgres', 'sqlite'],
  ['postgres', 'postgres'],
])('restores a backup of %s into %s, with its photos and sign-ins', async (from, to) => {
  const [source, target, folder] = await Promise.all([serverWithBooks(from), startServer(to), newFolder()]);
  const { cursor, ...before } = (await source.vendor.get('/sync')).json();
  expect(await backUp(source.context, folder)).toEqual({ copied: 1, missing: 0 });
  await restore(target.context, folder);

  const vendor = callerOf(target.app, source.vendor.token);
  expect((await vendor.get(`/sync?since=${cursor}`)).json()).toMatchObject({ ...before, reset: true });
  expect((await vendor.get(source.photoUrl)).rawPayload).toEqual(
    (await source.vendor.get(source.photoUrl)).rawPayload,
  );
});

it.each<Engine>(['sqlite', 'postgres'])('reads one snapshot of %s while writes go on', async (engine) => {
  const [source, target, folder] = await Promise.all([serverWithBooks(engine), startServer(), newFolder()]);
  let isBackingUp = true;
  const writing = (async () => {
    for (let writes = 0; isBackingUp && writes < 2000; writes++) await source.addLamp();
  })();
  await backUp(source.context, folder).finally(() => (isBackingUp = false));
  await writing;
  await restore(target.context, folder);

  const { items, latestVersion } = (await callerOf(target.app, source.vendor.token).get('/sync')).json();
  const feed = await target.context.db.selectFrom('feeds').select('version').executeTakeFirstOrThrow();
  // The profile and the booth take one version each.
  expect([items.length + 2, feed.version]).toEqual([latestVersion, latestVersion]);
});

it('changes nothing when the backup is unwanted, unfinished or damaged', async () => {
  const [{ context, vendor, addLamp }, folder] = await Promise.all([serverWithBooks('sqlite'), newFolder()]);
  await expect(restore(context, folder, { replace: true })).rejects.toThrow('not a finished backup');
  await backUp(context, folder);
  await addLamp();
  await expect(backUp(context, folder)).rejects.toThrow('is not empty');
  await expect(restore(context, folder)).rejects.toThrow('Add --replace');
  for (const bytes of [9000, 0]) {
    await truncate(join(folder, 'records.sqlite'), bytes);
    await expect(restore(context, folder, { replace: true })).rejects.toThrow('Nothing was changed');
  }
  expect((await vendor.get('/sync')).json().items).toHaveLength(2);
});

it.each<Engine>(['sqlite', 'postgres'])('leaves no photo of a newer account behind on %s', async (engine) => {
  const [{ context, clock, signIn }, folder] = await Promise.all([serverWithBooks(engine), newFolder()]);
  await backUp(context, folder);
  const newcomer = await signIn('new@example.com');
  const picture = await plainPicture(8, 8).jpeg().toBuffer();
  const upload = async (): Promise<string> =>
    (await newcomer.post('/photos', photoForm(picture))).json().photoUrl;
  const [broughtBack, forgotten] = [await upload(), await upload()];
  const isStored = async (url: string) => (await context.photos.get(photoIdOf(url), 'full')) !== null;
  await restore(context, folder, { replace: true });

  const returning = await signIn(newcomer.email);
  await addItem(returning, await addBooth(returning), { photoUrl: broughtBack });
  expect((await returning.get(broughtBack)).statusCode).toBe(200);
  await returning.delete('/me');
  await sweepPhotos(context);
  expect([await isStored(broughtBack), await isStored(forgotten)]).toEqual([false, true]);

  clock.now = new Date('2026-04-20');
  await sweepPhotos(context);
  expect(await isStored(forgotten)).toBe(false);
});
