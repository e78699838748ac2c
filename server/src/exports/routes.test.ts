import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import { photoForm, plainPicture } from '../photos/testing/pictures';
import { accepted, addBooth, addItem, addSale } from '../testing/books';
import { startServer } from '../testing/server';

it('packs one account’s spreadsheets, records and photos', async () => {
  const server = await startServer();
  const [vendor, other] = [await server.signIn('a@example.com'), await server.signIn('b@example.com')];
  await addItem(other, await addBooth(other), { title: 'Somebody else’s' });
  const boothId = await addBooth(vendor);
  const { photoUrl } = await accepted<{ photoUrl: string }>(
    vendor.post('/photos', photoForm(await plainPicture().jpeg().toBuffer())),
  );
  const stillOnPhone = `/photos/${randomUUID()}`;
  await addSale(
    vendor,
    boothId,
    await addItem(vendor, boothId, { title: '=1+1', photoUrl, morePhotoUrls: [stillOnPhone] }),
  );

  const reply = await vendor.get('/export');
  const zip = await fromBufferPromise(reply.rawPayload);
  const files = new Map<string, Buffer>();
  for await (const entry of zip.eachEntry())
    files.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));

  const photoFile = `${photoUrl.slice(1)}.jpg`;
  expect([...files.keys()]).toEqual(['items.csv', 'sales.csv', 'expenses.csv', 'records.jsonl', photoFile]);
  expect(files.get(photoFile)).toEqual((await vendor.get(photoUrl)).rawPayload);
  expect(String(files.get('items.csv'))).toContain(photoFile);
  expect(String(files.get('sales.csv'))).toContain("2026-03-15,'=1+1,");
  expect(String(files.get('records.jsonl'))).toContain('a@example.com');
  expect([...files.values()].join()).not.toContain('Somebody else');
  expect((await server.signedOut.get('/export')).statusCode).toBe(401);
});
