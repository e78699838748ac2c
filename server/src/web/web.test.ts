import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../testing/server';

const script = `index-${'a1'.repeat(16)}.js`;

async function serveBuild() {
  const webFolder = await mkdtemp(join(tmpdir(), 'booth-web-'));
  onTestFinished(() => rm(webFolder, { recursive: true }));
  await writeFile(join(webFolder, 'index.html'), '<title>Booths</title>');
  await writeFile(join(webFolder, script), 'start()');
  await writeFile(join(webFolder, `${script}.gz`), gzipSync('start()'));
  return (await startServer('sqlite', { webFolder })).signedOut;
}

test("the app's page answers for every screen, is always rechecked, and may load from nowhere else", async () => {
  const { get } = await serveBuild();
  expect((await get('/')).headers.location).toBe('/app/');
  for (const url of ['/app/', '/app/items/7?search=a.b']) {
    const { body, headers } = await get(url);
    expect(body).toContain('Booths');
    expect(headers['cache-control']).toBe('no-cache');
    expect(headers['content-security-policy']).toMatch(/default-src 'self';.*frame-ancestors 'none'/);
  }
});

test('a file named by its content is sent compressed and kept for good, and a missing one is not', async () => {
  const { get } = await serveBuild();
  expect((await get(`/app/${script}`, { 'accept-encoding': 'br, gzip' })).headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
  const missing = await get(`/app/old-${script}`);
  expect([missing.statusCode, missing.headers['cache-control']]).toEqual([404, 'no-store']);
  for (const url of ['/app/..%2f..%2fsecret.key', '/app/%00.js', `/app/${'long/'.repeat(900)}a.js`]) {
    expect([400, 403, 404]).toContain((await get(url)).statusCode);
  }
});

test("only this machine's pages may call the API from another origin", async () => {
  const { get } = (await startServer()).signedOut;
  const allowed = async (origin: string) =>
    (await get('/health', { origin })).headers['access-control-allow-origin'];
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('http://localhost.example.com')).toBeUndefined();
});
