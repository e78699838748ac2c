import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { clientAt } from '../e2e/support/client';
import { newInstallation, startProcess } from '../trials/support/serverProcess';

const tsx = createRequire(import.meta.url).resolve('tsx');
const program = [process.execPath, '--import', tsx, fileURLToPath(new URL('demo.ts', import.meta.url))];

test('the demo takes the fixed code, and keeps to loopback and to memory whatever is set', async () => {
  const settings = { ...(await newInstallation()), HOST: '0.0.0.0', DATABASE_URL: 'not even read' };
  const demo = await startProcess(settings, program);
  expect(demo.origin).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const vendor = await demo.waitToPrint(/Sign in as:\s+(\S+@\S+)/);
  for (const email of [vendor, 'expired@example.com', 'blocked@example.com'])
    await clientAt(demo.origin).post('/auth/code', { email });

  await expect(demo.verify(vendor, '654321')).rejects.toThrow('That code is not right');
  await expect(demo.verify('expired@example.com', '123456')).rejects.toThrow('Code expired');
  await expect(demo.verify('blocked@example.com', '123456')).rejects.toThrow('Too many attempts');
  expect((await (await demo.verify(vendor, '123456')).rows('sales')).length).toBeGreaterThan(100);
  expect(await readdir(settings.DATA_DIR)).toEqual([]);
});
