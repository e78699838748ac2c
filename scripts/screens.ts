/**
 * Photographs screens in light and dark, onto one sheet:
 *
 *   npm run screens -- tour.mjs [--width 320] [--height 640]
 *
 * The tour's default export drives the app. The sheet is written beside it, as tour.png, and each picture into
 * the folder tour/.
 */
import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { openSignedIn, phone, systemChromium, watchForFaults } from '../e2e/support/browser';
import type { Account } from '../e2e/support/client';
import { startSite } from '../e2e/support/site';
import { fillDemo } from '../dev/samples/fillDemo';
import { buildWeb } from './buildWeb.js';

const SETTLE_MS = 500;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { width: { type: 'string' }, height: { type: 'string' } },
});
const [tourFile] = positionals;
if (!tourFile) throw new Error('Name a tour: npm run screens -- tour.mjs');
const folder = resolve(tourFile).replace(/\.\w+$/, '');
const viewport = {
  width: Number(values.width ?? phone.viewport.width),
  height: Number(values.height ?? phone.viewport.height),
};

await buildWeb();
await mkdir(folder, { recursive: true });
const site = await startSite();
const browser = await chromium.launch(systemChromium);
const page = await browser.newPage({ ...phone, viewport, baseURL: site.origin });
page.setDefaultTimeout(15_000);
watchForFaults(page.context(), site.origin, console.error);

const pictures: Buffer[] = [];
async function shot(name: string, schemes: ('light' | 'dark')[] = ['light', 'dark']) {
  for (const colorScheme of schemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    const picture = await page.screenshot();
    pictures.push(picture);
    await writeFile(join(folder, `${name}-${colorScheme}.png`), picture);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

try {
  const { default: tour } = await import(pathToFileURL(resolve(tourFile)).href);
  await tour({
    page,
    site,
    shot,
    fillDemo: () => fillDemo(site.context),
    openApp: (account: Account) => openSignedIn(page, account),
  });
} catch (error) {
  console.error(error);
  process.exitCode = 1;
  await shot('failure', ['light']);
} finally {
  await browser.close();
  await site.stop();
}

const across = Math.max(1, Math.floor(1700 / viewport.width));
const sheet =
  pictures.length > 1
    ? sharp(pictures, { join: { across, shim: 10, background: 'gray' } })
    : sharp(pictures[0]);
await sheet.toFile(`${folder}.png`);
console.log(`${pictures.length} pictures are in ${folder}.png`);
