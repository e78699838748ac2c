import { execFile } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import {
  goOffline,
  openSignedIn,
  openTab,
  phone,
  systemChromium,
  watchForFaults,
} from '../e2e/support/browser';
import { withBooth } from '../e2e/support/client';
import { root } from '../scripts/checkout.js';
import { photoForm, plainPicture } from '../server/src/photos/testing/pictures';
import { newInstallation, startProcess, temporaryFolder } from './support/serverProcess';

const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, {
    cwd,
    env: { ...process.env, NODE_ENV: undefined, JOBS: 'max' },
    maxBuffer: 2 ** 26,
  });

async function tarball() {
  const folder = await temporaryFolder();
  await npm(root, 'pack', '--pack-destination', folder);
  return join(folder, ...(await readdir(folder)));
}

test.each([
  { from: "npm pack's tarball", source: tarball },
  // This installs the last commit, not the working tree.
  { from: 'a git URL', source: async () => `git+${pathToFileURL(root)}` },
])('installed from $from, it serves the app and does the core job', async ({ source }) => {
  const elsewhere = await temporaryFolder();
  await writeFile(join(elsewhere, 'package.json'), '{}');
  await npm(elsewhere, 'install', '--no-audit', await source());
  const server = await startProcess(await newInstallation(), [
    join(elsewhere, 'node_modules/.bin/booth-vendor-sales'),
  ]);

  const vendor = await withBooth(await server.signIn(), () => new Date());
  const photo = await vendor.post<{ photoUrl: string }>(
    '/photos',
    photoForm(await plainPicture().jpeg().toBuffer()),
  );
  const itemId = await vendor.addItem({ ...photo, costCents: 1000 });
  await vendor.addItem({ title: 'Oak stool' });
  await vendor.addSale({ itemId, feeCents: 250, soldAt: '2026-03-15T12:00:00Z' });
  expect(await vendor.get('/money?from=2026-03-01&to=2026-03-31')).toMatchObject({
    salesCents: 2500,
    netCents: 1250,
  });

  const browser = await chromium.launch(systemChromium);
  onTestFinished(() => browser.close());
  const page = await browser.newPage(phone);
  const faults: string[] = [];
  watchForFaults(page.context(), server.origin, (fault) => faults.push(fault));
  await openSignedIn(page, vendor);
  await openTab(page, 'Items');
  await page.getByText('Oak stool').waitFor();
  // The service worker takes over only if every file that it lists made it into the package.
  await goOffline(page);
  await page.reload();
  await openTab(page, 'Items');
  await page.getByText('Oak stool').waitFor();
  expect(faults).toEqual([]);
});
