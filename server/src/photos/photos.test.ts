import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { describeOnEachEngine, startServer } from '../testing/server';
import { ACCOUNT_PHOTO_BYTES, PHOTO_BYTES } from './photoLimits';
import { photoForm, plainPicture } from './testing/pictures';

const lamp = await plainPicture().jpeg().toBuffer();
const vase = await plainPicture(800, 600, 'teal').jpeg().toBuffer();

test('a photo comes back upright, within 1600 px, with no location, and never enlarged', async () => {
  const vendor = await (await startServer()).signIn('vendor@example.com');
  const stored = async (file: Buffer, query = '') => {
    const { photoUrl } = (await vendor.post('/photos', photoForm(file))).json();
    return sharp((await vendor.get(photoUrl + query)).rawPayload).metadata();
  };
  const fromCamera = await plainPicture(4032, 3024)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(fromCamera).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const full = await stored(fromCamera);
  expect(full).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(full.exif ?? full.xmp ?? full.orientation).toBeUndefined();
  expect(await stored(await plainPicture().png().toBuffer())).toMatchObject({ format: 'jpeg', width: 800 });
  expect(await stored(await plainPicture().webp().toBuffer(), '?size=thumb')).toMatchObject({
    width: 480,
    height: 360,
  });
});

test('a file is judged by its content, and each limit holds at its edge', async () => {
  const { signIn, context } = await startServer();
  const vendor = await signIn('vendor@example.com');
  const upload = async (file: Buffer, id?: string) =>
    (await vendor.post('/photos', photoForm(file, id))).json();
  const paddedTo = (bytes: number) => Buffer.concat([lamp], bytes);

  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const file of [drawing, Buffer.alloc(0), lamp.subarray(0, 20), lamp.subarray(0, lamp.length / 2)]) {
    expect((await upload(file)).code).toBe('not_a_photo');
  }
  expect((await upload(lamp, '../../secret.key')).field).toBe('id');
  expect((await vendor.post('/photos', { file: 'lamp' })).statusCode).toBe(400);
  expect((await upload(paddedTo(PHOTO_BYTES + 1))).message).toMatch(/up to 10 MB/);
  expect((await upload(await plainPicture(10_000, 5_001).jpeg().toBuffer())).message).toMatch(
    /50 megapixels/,
  );
  expect(await context.db.selectFrom('photos').selectAll().execute()).toEqual([]);
  expect(await upload(paddedTo(PHOTO_BYTES))).toHaveProperty('photoUrl');
});

describeOnEachEngine('photos', (start) => {
  test('a retry stores one photo, which never changes', async () => {
    const { signIn, context } = await start();
    const vendor = await signIn('vendor@example.com');
    const id = randomUUID();
    const key = { 'idempotency-key': 'first-photo' };
    const retries = await Promise.all([1, 2, 3].map(() => vendor.post('/photos', photoForm(lamp, id))));
    expect(retries.map((reply) => reply.json().photoUrl)).toEqual(Array(3).fill(`/photos/${id}`));
    const keyed = (await vendor.post('/photos', photoForm(lamp), key)).json();
    expect((await vendor.post('/photos', photoForm(lamp), key)).json()).toEqual(keyed);
    expect((await vendor.get(keyed.photoUrl)).statusCode).toBe(200);

    expect((await vendor.post('/photos', photoForm(vase, id))).statusCode).toBe(422);
    expect((await vendor.post('/photos', photoForm(vase), key)).statusCode).toBe(422);
    expect(await context.db.selectFrom('photos').selectAll().execute()).toHaveLength(2);
  });

  test("another account can neither see nor replace a photo, and the files go with their owner's account", async () => {
    const { signIn, signedOut, context } = await start();
    const [vendor, other] = [await signIn('vendor@example.com'), await signIn('other@example.com')];
    const id = randomUUID();
    await vendor.post('/photos', photoForm(lamp, id));
    expect((await other.get(`/photos/${id}`)).statusCode).toBe(404);
    expect((await other.post('/photos', photoForm(lamp, id))).statusCode).toBe(404);
    expect((await signedOut.get(`/photos/${id}`)).statusCode).toBe(401);
    expect((await vendor.get('/photos/%00')).statusCode).toBe(404);

    await vendor.delete('/me');
    expect([await context.photos.get(id, 'full'), await context.photos.get(id, 'thumb')]).toEqual([
      null,
      null,
    ]);
  });

  test('uploads sent together cannot pass 10 GB', async () => {
    const { signIn, context } = await start();
    const vendor = await signIn('vendor@example.com');
    await vendor.post('/photos', photoForm(lamp));
    const { bytes } = await context.db.selectFrom('photos').select('bytes').executeTakeFirstOrThrow();
    await context.db
      .updateTable('photos')
      .set({ bytes: ACCOUNT_PHOTO_BYTES - bytes })
      .execute();

    const replies = await Promise.all([1, 2, 3].map(() => vendor.post('/photos', photoForm(lamp))));
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 413, 413]);
    expect(replies.find(({ statusCode }) => statusCode === 413)?.json().message).toMatch(/10 GB/);
  });
});
