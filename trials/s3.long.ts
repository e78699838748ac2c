import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect, test } from 'vitest';
import { freePort } from '../scripts/freePort';
import { findProgram } from '../scripts/programs.js';
import { photoForm, plainPicture } from '../server/src/photos/testing/pictures';
import { launch, newInstallation, startProcess, temporaryFolder } from './support/serverProcess';

const keys = { accessKey: 'booths', secretKey: 'a/secret+key' };

/** SeaweedFS on loopback, with one bucket, checking every signature. */
async function startStore() {
  const weed = findProgram(['weed']);
  if (!weed) throw new Error("Put SeaweedFS's `weed` on PATH: conda-forge has it as `seaweedfs`.");
  const folder = await temporaryFolder();
  const identities = [{ name: 'booths', credentials: [keys], actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const port = await freePort();
  const flags = [`-dir=${folder}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.volumeSizeLimitMB=16'];
  for (const name of ['master.port', 'volume.port', 'filer.port']) {
    flags.push(`-${name}=${await freePort()}`, `-${name}.grpc=${await freePort()}`);
  }
  flags.push('-s3', `-s3.config=${folder}/s3.json`, `-s3.port=${port}`, `-s3.port.grpc=${await freePort()}`);
  flags.push('-master.telemetry=false', '-s3.port.iceberg=0');
  const store = launch({ HOME: folder }, [weed, 'server', ...flags]);

  const bucket = `http://127.0.0.1:${port}/photos`;
  const admin = new AwsClient({
    accessKeyId: keys.accessKey,
    secretAccessKey: keys.secretKey,
    service: 's3',
    retries: 0,
  });
  await expect
    .poll(async () => (await admin.fetch(bucket, { method: 'PUT' })).status, {
      timeout: 120_000,
      interval: 500,
    })
    .toBe(200);
  return {
    kill: store.kill,
    urlWith: (secret: string) => `http://booths:${encodeURIComponent(secret)}@127.0.0.1:${port}/photos/live`,
    files: async () =>
      (await (await admin.fetch(`${bucket}?list-type=2`)).text()).match(/(?<=<Key>)[^<]+\.jpg/g) ?? [],
  };
}

test('two machines share photos through an S3 store, and deleting the account empties it', async () => {
  const store = await startStore();
  const shared = {
    ...(await newInstallation('postgres')),
    S3_URL: store.urlWith(keys.secretKey),
    SECRET_KEY: 'k'.repeat(32),
  };
  const [one, two] = await Promise.all([
    startProcess(shared),
    startProcess({ ...shared, DATA_DIR: await temporaryFolder() }),
  ]);
  const vendor = await two.verify('vendor@example.com', await one.askForCode('vendor@example.com'));
  const read = (path: string) =>
    fetch(one.origin + path, { headers: { authorization: `Bearer ${vendor.token}` } });

  const [id, picture] = [crypto.randomUUID(), await plainPicture().jpeg().toBuffer()];
  await vendor.post('/photos', photoForm(picture, id));
  expect((await read(`/photos/${id}?size=thumb`)).headers.get('content-type')).toBe('image/jpeg');
  expect(await store.files()).toEqual(
    ['full', 'thumb'].map((size) => `live/${id.slice(0, 2)}/${id}.${size}.jpg`),
  );
  expect(await readdir(shared.DATA_DIR)).toEqual([]);

  const named = { id: crypto.randomUUID(), boothId: await vendor.addBooth(), title: 'Lamp', priceCents: 100 };
  await vendor.post('/items', { ...named, photoUrl: `/photos/${named.id}` });
  expect((await read(`/photos/${named.id}`)).status).toBe(404);

  const wrongKey = await launch({ ...shared, S3_URL: store.urlWith('hunter2') }).ended;
  expect(wrongKey).toEqual({ exitCode: 1, printed: expect.stringMatching(/Check S3_URL.*403/) });
  expect(wrongKey.printed).not.toContain('hunter2');

  await vendor.delete('/me');
  expect(await store.files()).toEqual([]);

  await store.kill();
  await expect((await two.signIn()).post('/photos', photoForm(picture))).rejects.toThrow('answered 500');
});
