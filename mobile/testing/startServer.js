/* global __dirname */
const { spawn } = require('node:child_process');
const { join } = require('node:path');

/** The real server as `npm run demo` runs it: in memory, on a free port, with the code 123456. */
module.exports = async function startServer() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', 'demo'], {
    cwd: join(__dirname, '..', '..'),
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.demoServer = server;
  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.on('exit', () => reject(new Error('The server did not start.')));
    server.stdout.on('data', (output) => {
      const origin = /http:\/\/[^/\s]+/.exec(output)?.[0];
      if (origin) resolve(origin);
    });
  });
};
