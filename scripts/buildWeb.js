import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { root, run } from './checkout.js';
import { splitEntryScript } from './entryScript.js';

const finished = join(root, 'dist', 'web');
const unfinished = join(root, '.cache', 'web');
const stamp = join(root, '.cache', 'web.stamp');

/**
 * Paths relative to `folder`, with forward slashes.
 * @param {string} folder
 * @param {RegExp} [skipped] names of files and folders to leave out
 * @returns {string[]}
 */
function filesIn(folder, skipped) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skipped?.test(entry.name))
    .flatMap((entry) =>
      entry.isDirectory()
        ? filesIn(join(folder, entry.name), skipped).map((path) => `${entry.name}/${path}`)
        : [entry.name],
    )
    .sort();
}

/** @param {string} folder @param {string[]} paths */
function fingerprint(folder, paths) {
  const hash = createHash('sha256');
  for (const path of paths) hash.update(path).update(readFileSync(join(folder, path)));
  return hash.digest('hex').slice(0, 20);
}

function fingerprintOfSources() {
  const notBundled = /^(\..*|node_modules|dist|ios|android)$|\.test\.tsx?$|\.tsbuildinfo$/;
  const sources = ['mobile', 'core'].flatMap((folder) =>
    filesIn(join(root, folder), notBundled).map((path) => `${folder}/${path}`),
  );
  return fingerprint(root, [
    ...sources,
    'package-lock.json',
    'scripts/buildWeb.js',
    'scripts/entryScript.js',
    'scripts/serviceWorker.js',
  ]);
}

async function addServiceWorker() {
  const { build } = await import('esbuild');
  const appFiles = filesIn(unfinished).map((url) => ({ url, revision: fingerprint(unfinished, [url]) }));
  await build({
    entryPoints: [join(root, 'scripts', 'serviceWorker.js')],
    outfile: join(unfinished, 'sw.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(appFiles), 'process.env.NODE_ENV': '"production"' },
  });
}

/** @param {string} path */
async function addCompressedCopies(path) {
  const contents = readFileSync(path);
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(contents, brotli));
  await writeFile(`${path}.gz`, await promisify(gzip)(contents, { level: 9 }));
}

/** Does nothing when no source has changed. A build that fails leaves the last good one in place. */
export async function buildWeb() {
  const sources = fingerprintOfSources();
  if (existsSync(finished) && existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;

  console.log('Building the web app.');
  await run('expo', ['export', '--platform', 'web', '--output-dir', unfinished], {
    folder: 'mobile',
    // This build talks to the server that serves it, whatever address the phone builds are given.
    env: { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1', NODE_ENV: 'production' },
  });
  await rm(join(unfinished, 'metadata.json'), { force: true });
  await splitEntryScript(unfinished);
  await addServiceWorker();
  const compressible = filesIn(unfinished).filter((path) => /\.(js|css|html|json|ttf|wasm)$/.test(path));
  await Promise.all(compressible.map((path) => addCompressedCopies(join(unfinished, path))));

  await mkdir(join(root, 'dist'), { recursive: true });
  await rm(finished, { recursive: true, force: true });
  await rename(unfinished, finished);
  await writeFile(stamp, sources);
}
