import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { ZipFile } from 'yazl';
import { makeCommands } from '../bench/support/books';
import { withBooth } from '../e2e/support/client';
import { importForm } from '../server/src/imports/testing/uploads';
import { photoForm, plainPicture } from '../server/src/photos/testing/pictures';
import { newInstallation, startProcess, type ServerProcess } from './support/serverProcess';

const MB = 1024 ** 2;
const HEAP_CAP_MB = 256;
const EXPORT_HEAP_CAP_MB = 512;
const PEAK_CAP_MB = 768;
const REFUSAL_CAP_MS = 10_000;

/** Linux only. */
const peakMb = ({ pid }: ServerProcess) =>
  Math.round(Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1]) / 1024);

/** A server that dies if its heap passes the cap. */
async function startCapped() {
  const caps = { NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`, TRUST_PROXY: 'loopback' };
  const settings = await newInstallation();
  const server = await startProcess({ ...settings, ...caps });
  const vendor = await withBooth(await server.signIn(), () => new Date());

  async function refuses(what: string, attempt: () => Promise<unknown>, namingTheLimit: RegExp) {
    const startedAt = performance.now();
    await expect(attempt(), what).rejects.toThrow(namingTheLimit);
    const tookMs = Math.round(performance.now() - startedAt);
    console.log(`${what}: refused in ${tookMs} ms; the server's peak so far is ${peakMb(server)} MB`);
    expect(tookMs, what).toBeLessThan(REFUSAL_CAP_MS);
    expect(peakMb(server), what).toBeLessThan(PEAK_CAP_MB);
    await vendor.get('/health');
  }
  return { settings, server, vendor, refuses };
}

test("one record's fields, and one batch", async () => {
  const { vendor, refuses } = await startCapped();
  const tags = (count: number, length: number) =>
    Array.from({ length: count }, (_, index) => String(index).padEnd(length, 'x'));
  await vendor.addItem({
    priceCents: 999_999_999,
    description: 'x'.repeat(5000),
    tags: tags(30, 60),
    quantity: 9999,
  });
  await refuses('10,000,000.00', () => vendor.addItem({ priceCents: 1e9 }), /9,999,999\.99/);
  await refuses(
    '5,001 characters',
    () => vendor.addItem({ description: 'x'.repeat(5001) }),
    /message.*5,?000/,
  );
  await refuses('31 tags', () => vendor.addItem({ tags: tags(31, 5) }), /message.*30/);
  await refuses('A tag of 61', () => vendor.addItem({ tags: tags(1, 61) }), /message.*60/);
  await refuses('10,000 units', () => vendor.addItem({ quantity: 10_000 }), /9,999/);

  const batchOf = (count: number, note = '') => ({
    commands: Array(count).fill({ key: 'k', command: { note } }),
  });
  await refuses('501 commands', () => vendor.post('/batch', batchOf(501)), /message.*500/);
  await refuses(
    'A batch of 513 KB',
    () => vendor.post('/batch', batchOf(1, 'x'.repeat(513 * 1024))),
    /512 KB/,
  );
});

test('photos', async () => {
  const { vendor, refuses } = await startCapped();
  const upload = (file: Buffer) => vendor.post('/photos', photoForm(file));
  // Interlaced, so that the decoder must hold every pixel at once: the costliest picture that is allowed.
  const costly = (height: number) =>
    plainPicture(10_000, height).ensureAlpha().toColourspace('rgb16').png({ progressive: true }).toBuffer();
  const [atLimit, pastLimit, small] = await Promise.all([
    costly(5000),
    costly(5001),
    plainPicture().jpeg().toBuffer(),
  ]);
  await upload(Buffer.concat([small], 10 * MB));
  await refuses('10 MB and a byte', () => upload(Buffer.concat([small], 10 * MB + 1)), /10 MB/);
  await Promise.all([1, 2, 3, 4].map(() => upload(atLimit)));
  await refuses('50.01 megapixels, after four of 50 at once', () => upload(pastLimit), /50 megapixels/);
});

test('imports', async () => {
  const { vendor, refuses } = await startCapped();
  const upload = (file: Buffer | string) =>
    vendor.post('/imports', importForm(file, { boothId: vendor.boothId, kind: 'items', commit: 'true' }));
  const rows = (count: number) =>
    ['Title,Price', ...Array.from({ length: count }, (_, index) => `Lamp ${index},25`)].join('\n');
  const zip = new ZipFile();
  zip.addBuffer(Buffer.from('<workbook/>'), 'xl/workbook.xml');
  zip.addBuffer(Buffer.alloc(200 * MB + 1, ' '), 'xl/sharedStrings.xml');
  zip.end();
  const packed = await buffer(zip.outputStream);

  await refuses('20 MB and a byte', () => upload(Buffer.alloc(20 * MB + 1, 'a')), /20 MB/);
  await refuses('200 MB and a byte unpacked', () => upload(packed), /200 MB/);
  await upload(rows(50_000));
  await refuses('50,001 rows, after importing 50,000', () => upload(rows(50_001)), /50,000/);
});

test('a full account', async () => {
  const { settings, vendor, refuses } = await startCapped();
  await vendor.run(makeCommands({ items: 100_000, sales: 200_000 }));
  for (let booths = 3; booths < 50; booths++) await vendor.addBooth({ name: `Booth ${booths}` });
  await refuses('Booth 51', () => vendor.addBooth(), /50 booths/);
  await refuses('Item 100,001', () => vendor.addItem(), /100,000 items/);
  await refuses('Sale 200,001', () => vendor.addSale(), /200,000 sales/);

  async function peakOf(path: string, heapCapMb: number) {
    const server = await startProcess({ ...settings, NODE_OPTIONS: `--max-old-space-size=${heapCapMb}` });
    const reply = await fetch(server.origin + path, { headers: { authorization: `Bearer ${vendor.token}` } });
    expect(reply.status).toBe(200);
    await reply.arrayBuffer();
    console.log(`GET ${path} for the full account: the server's peak is ${peakMb(server)} MB`);
    await server.kill();
  }
  await peakOf('/money?from=2000-01-01&to=2099-12-31', HEAP_CAP_MB);
  // An export holds the whole account in memory.
  await peakOf('/export', EXPORT_HEAP_CAP_MB);
});

test('codes', async () => {
  const { server, vendor, refuses } = await startCapped();
  async function ask(email: string, client: number) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': `192.0.2.${client}` };
    const reply = await fetch(`${server.origin}/auth/code`, {
      method: 'POST',
      headers,
      body: JSON.stringify({ email }),
    });
    if (!reply.ok) throw new Error(`${reply.status} ${await reply.text()}`);
  }
  async function past(
    limit: number,
    what: string,
    attempt: (index: number) => Promise<unknown>,
    refusal: RegExp,
  ) {
    for (let index = 0; index < limit; index++) await attempt(index);
    await refuses(what, () => attempt(limit), refusal);
  }
  const unlessLimited = (error: Error) => (error.message.includes('429') ? Promise.reject(error) : undefined);

  await past(5, 'Code 6 in an hour', () => ask('one@example.com', 1), /429.*5 codes/);
  await past(20, 'Code 21 in a day', (index) => ask('two@example.com', 100 + index), /429.*20 codes/);
  await past(60, "A client's code 61", () => ask(`${randomUUID()}@example.com`, 2), /429.*60 codes/);
  const wrong = (await server.askForCode('three@example.com')) === '000000' ? '000001' : '000000';
  await past(
    4,
    'Wrong code 5',
    () => server.verify('three@example.com', wrong).catch(unlessLimited),
    /Too many attempts/,
  );
  const pair = () => vendor.post('/pairing/redeem', { code: 'ABCDEFGH' }).catch(unlessLimited);
  await past(10, 'Wrong pairing code 11', pair, /429.*10 wrong/);
});
