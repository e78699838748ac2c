import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { Disk } from '@/lib/sync/testing/disk';
import { startWorld, type World } from '@/lib/sync/testing/world';
import { resumeSession, settleEarlierBooks, signIn, signOut } from './session';
import { testDevice } from './testing/testDevice';
import { createAppStore } from './store';
import { save, syncNow } from './writes';

function phoneOf(world: World, disk = new Disk()) {
  const device = testDevice(world.deliver, disk);
  const phone = {
    device,
    disk,
    store: createAppStore(device),
    async restart() {
      device.stopListeners();
      phone.store = createAppStore(device);
      await phone.store.dispatch(resumeSession());
    },
    async signIn(email: string) {
      const { token, ...user } = await world.signIn(email);
      await phone.store.dispatch(signIn({ token, user }));
      await phone.sync();
    },
    sync: () => phone.store.dispatch(syncNow()),
    session: () => phone.store.getState().session,
    booths: () =>
      phone.store
        .getState()
        .sync.books.list('booths')
        .map(({ name }) => name),
    addBooth: (name: string) => phone.store.dispatch(save({ type: 'booth.create', id: randomUUID(), name })),
  };
  onTestFinished(device.stopListeners);
  return phone;
}

const boothsOn = async (world: World, email: string) =>
  (await world.rowsOf(email)).booths.map(({ name }) => name);

it('keeps unsent work through a lost token, for the same account only', async () => {
  const world = await startWorld('sqlite');
  const phone = phoneOf(world);
  await phone.signIn('first@example.com');
  phone.device.isOnline = false;
  for (const name of 'ABCDE') await phone.addBooth(name);
  await phone.device.tokenStore.clear();
  await phone.restart();
  expect(phone.session()).toEqual({ phase: 'signedOut', reason: 'expired', email: 'first@example.com' });

  phone.device.isOnline = true;
  await phone.signIn('second@example.com');
  expect([phone.booths(), await boothsOn(world, 'second@example.com')]).toEqual([[], []]);
  await phone.store.dispatch(signOut());
  await phone.signIn('first@example.com');
  expect(await boothsOn(world, 'first@example.com')).toEqual([...'ABCDE']);
});

it('leaves nothing on the phone after signing out, even with a pull under way', async () => {
  const phone = phoneOf(await startWorld('sqlite'));
  await phone.signIn('vendor@example.com');
  await phone.addBooth('Booth 14');
  const syncing = phone.sync();
  await phone.store.dispatch(signOut());
  await syncing;
  expect([[...phone.disk.values.keys()], await phone.device.tokenStore.read(), phone.booths()]).toEqual([
    [],
    null,
    [],
  ]);
});

it('clears the phone when the account was deleted elsewhere', async () => {
  const world = await startWorld('sqlite');
  const phone = phoneOf(world);
  await phone.signIn('vendor@example.com');
  await (await world.signIn('vendor@example.com')).delete('/me');
  await phone.sync();
  await vi.waitFor(
    () => expect(phone.session()).toEqual({ phase: 'signedOut', reason: 'accountDeleted' }),
    30_000,
  );
  expect(phone.disk.values.size).toBe(0);
});

it('offers to upload the books of an account that is newer than the restored backup', async () => {
  const world = await startWorld('sqlite');
  await world.signIn('earlier@example.com');
  await world.backUp();
  const phone = phoneOf(world);
  await phone.signIn('vendor@example.com');
  const { id } = phone.store.getState().sync.books.list('profiles')[0]!;
  await phone.store.dispatch(save({ type: 'profile.update', id, currency: 'GBP' }));
  await phone.addBooth('Synced');
  await phone.sync();
  // Or the sync that follows a save could hear of the restore, and sign out, before the next save.
  phone.device.isOnline = false;
  await world.restore();
  await phone.addBooth('Unsent');
  phone.device.isOnline = true;
  await phone.sync();
  expect(phone.session().phase).toBe('signedOut');

  await phone.signIn('vendor@example.com');
  expect([phone.session().phase, phone.booths()]).toEqual(['offeringReupload', ['Synced', 'Unsent']]);
  await phone.store.dispatch(settleEarlierBooks('upload'));
  await phone.sync();
  const { booths, profiles } = await world.rowsOf('vendor@example.com');
  expect(profiles).toMatchObject([{ currency: 'GBP' }]);
  expect(booths).toMatchObject(['Synced', 'Unsent'].map((name) => ({ name, vendorUserId: profiles[0]!.id })));
});

it('refuses, and leaves alone, a store written by a newer app', async () => {
  const phone = phoneOf(await startWorld('sqlite'));
  await phone.signIn('vendor@example.com');
  const ownerKey = [...phone.disk.values.keys()].find((key) => key.endsWith('/owner'))!;
  phone.disk.values.set(ownerKey, phone.disk.values.get(ownerKey)!.replace(/"format":\d+/, '"format":999'));
  const before = new Map(phone.disk.values);
  await phone.restart();
  expect(phone.session()).toMatchObject({
    phase: 'cannotOpen',
    message: expect.stringContaining('Update the app'),
  });
  expect(phone.disk.values).toEqual(before);
});
