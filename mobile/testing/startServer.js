/* global __dirname */
const { spawn } = require('node:child_process');
const { join } = require('node:path');

/** An address has one live code, so tests that run side by side cannot each sign the manager in. */
async function signInManager(origin) {
  const post = (path, body) =>
    fetch(origin + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: 'manager@example.com', ...body }),
    });
  await post('/auth/code');
  const { token } = await (await post('/auth/verify', { code: '123456' })).json();
  return token;
}

/** The real server as `npm run demo` runs it: in memory, on a free port, with the code 123456. */
module.exports = async function startServer() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/demo.ts'], {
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
  process.env.DEMO_MANAGER_TOKEN = await signInManager(process.env.EXPO_PUBLIC_API_URL);
};
