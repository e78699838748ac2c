import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { root } from './checkout.js';

/** Bundles the server with core. The package's `dependencies` stay outside the bundle. */
export async function buildServer(outdir = 'dist') {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const { metafile } = await build({
    absWorkingDir: root,
    // A worker thread needs a file of its own, which lands beside cli.js.
    entryPoints: ['server/src/cli.ts', 'server/src/**/*Worker.ts'],
    entryNames: '[name]',
    outdir,
    bundle: true,
    // What the server imports lazily, such as the PDF libraries, stays off its start-up path.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
    metafile: true,
  });

  // Chunks are named by their contents, so older ones would pile up and be packed.
  const built = new Set(Object.keys(metafile.outputs).map((path) => resolve(root, path)));
  for (const name of readdirSync(resolve(root, outdir))) {
    const path = resolve(root, outdir, name);
    if (name.endsWith('.js') && !built.has(path)) rmSync(path, { force: true });
  }
}
