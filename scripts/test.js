// Runs every check, or the ones named: `npm test -- lint types`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { installWhatIsMissing, root, toolEnvironment } from './checkout.js';
import { installPrograms } from './installPrograms.js';

/** @typedef {{ name: string, command: string, folder?: string }} Check */

/** Longest first, so that the lanes end together. @type {Check[]} */
const checks = [
  { name: 'browser', command: 'playwright test' },
  { name: 'unit', command: 'vitest run' },
  {
    name: 'bundles',
    // Hermes's compiler is not published for Linux on Arm.
    command:
      'expo export --platform ios --platform android --no-bytecode --no-minify --output-dir ../.cache/native',
    folder: 'mobile',
  },
  { name: 'native', command: 'jest', folder: 'mobile' },
  { name: 'types', command: 'tsc && tsc -p core && tsc -p mobile' },
  { name: 'lint', command: 'eslint --max-warnings 0 . && prettier --check --log-level warn .' },
];

/** Holds a check's output back until it ends, since several run at once. @param {Check} check */
async function runCheck({ name, command, folder = '.' }) {
  console.log(`${name}: started`);
  const startedAt = Date.now();
  const child = spawn(command, {
    cwd: join(root, folder),
    env: toolEnvironment,
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const [code] = await once(child, 'close');

  const plain = stripVTControlCharacters(output);
  const lastCount = (/** @type {RegExp} */ pattern) => Number([...plain.matchAll(pattern)].at(-1)?.[1] ?? 0);
  const passed = lastCount(/(\d+) passed/g);
  const failed = code === 0 ? 0 : Math.max(1, lastCount(/(\d+) failed/g));
  if (failed) console.log(`\n${output}`);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`${name}: ${failed ? 'FAILED' : 'ok'} in ${seconds} s${passed ? ` (${passed} tests)` : ''}`);
  return { passed, failed };
}

const asked = process.argv.slice(2);
const waiting = checks.filter((check) => asked.length === 0 || asked.includes(check.name));
if (waiting.length < asked.length) {
  console.error(`The checks are: ${checks.map((check) => check.name).join(', ')}.`);
  process.exit(2);
}

await Promise.all([installWhatIsMissing(), installPrograms()]);

const total = { passed: 0, failed: 0 };
async function lane() {
  for (let check = waiting.shift(); check; check = waiting.shift()) {
    const { passed, failed } = await runCheck(check);
    total.passed += passed;
    total.failed += failed;
  }
}
// Each check keeps more than one core busy, so more lanes than this only make tests time out.
await Promise.all(Array.from({ length: Math.max(2, Math.floor(availableParallelism() / 2)) }, lane));

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed ? 1 : 0;
