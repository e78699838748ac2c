// The server and Metro together, for a development build on a phone on the same network.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { buildServer } from './buildServer.js';
import { installWhatIsMissing, root, run } from './checkout.js';

await installWhatIsMissing();
await buildServer();

console.log('The server is open to your whole network, without TLS. Use one that you trust.');
const server = spawn(process.execPath, [join(root, 'dist', 'cli.js')], {
  env: { HOST: '0.0.0.0', ...process.env },
  stdio: ['ignore', 'inherit', 'inherit'],
});
server.on('exit', (code) => code && process.exit(code));
process.on('exit', () => server.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

// CI=true would turn off Metro's reloads and its keyboard.
await run('expo', ['start', '--dev-client', ...process.argv.slice(2)], {
  folder: 'mobile',
  env: { CI: undefined },
});
process.exit();
