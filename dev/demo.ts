/** Serves sample data from memory, to this machine only. */
import { fileURLToPath } from 'node:url';
import { newSecretKey } from '../server/src/auth/secretKey';
import { listen, stopOnSignal } from '../server/src/cli/listen';
import type { Context } from '../server/src/context';
import { openDatabase } from '../server/src/db/open';
import { printedMailer } from '../server/src/mail/printedMailer';
import { memoryPhotoStore } from '../server/src/photos/testing/memoryPhotoStore';
import { readSettings } from '../server/src/settings';
import { buildAppWithFixedCode, FIXED_CODE, STAGED_REFUSALS } from './fixedCode';
import { fillDemo } from './samples/fillDemo';

const context: Context = {
  ...(await openDatabase(':memory:')),
  now: () => new Date(),
  mailer: printedMailer(),
  photos: memoryPhotoStore(),
  secretKey: newSecretKey(),
  webFolder: fileURLToPath(new URL('../dist/web', import.meta.url)),
  pushGatewayUrl: null,
};
const samples = await fillDemo(context);

// Of the environment, only the port: the fixed code must never meet real data or the network.
const server = await listen(context, readSettings({ PORT: process.env.PORT }), buildAppWithFixedCode);
stopOnSignal(server);

const accounts = [
  ...samples.map(({ email, description }) => [email, description]),
  ['any other address', 'a new, empty account'],
  ...[...STAGED_REFUSALS].map(([email, refusal]) => [email, `always "${refusal().message}"`]),
];
console.log(
  `The demo is at ${server.origin}/app/\nThe code is ${FIXED_CODE}, and nothing is kept. Sign in as:`,
);
for (const [email = '', description] of accounts) console.log(`  ${email.padEnd(22)} ${description}`);
