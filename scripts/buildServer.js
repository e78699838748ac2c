import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './checkout.js';

/** One file that holds the server and core. The package's `dependencies` stay outside it. */
export async function buildServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: root,
    entryPoints: ['server/src/cli.ts'],
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    loader: { '.ttf': 'binary' },
    logLevel: 'warning',
  });
}
