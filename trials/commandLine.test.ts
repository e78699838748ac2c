import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { clientAt } from '../e2e/support/client';
import { builtProgram, launch, newInstallation, startProcess } from './support/serverProcess';

test('serving uses random codes whatever is set, finishes the request in hand when stopped, and keeps its data', async () => {
  const settings = { ...(await newInstallation()), DEMO: 'true', NODE_ENV: 'test', LOG_LEVEL: 'info' };
  const server = await startProcess(settings);
  expect(server.origin).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(server.printed()).toContain('SMTP_URL is not set');
  const codes = [
    await server.askForCode('expired@example.com'),
    await server.askForCode('expired@example.com'),
  ];
  expect(codes).not.toEqual(['123456', '123456']);
  const vendor = await server.verify('expired@example.com', codes[1] ?? '');

  const { port } = new URL(server.origin);
  expect(await launch({ ...settings, PORT: port }).ended).toEqual({
    exitCode: 1,
    printed: expect.stringContaining(`Port ${port} is in use. Stop what is using it`),
  });

  const from = server.printed().length;
  const slowWrite = request(`${server.origin}/booths`, {
    method: 'POST',
    headers: { authorization: `Bearer ${vendor.token}`, 'content-type': 'application/json' },
  });
  slowWrite.write(`{"id":"${crypto.randomUUID()}",`);
  await server.waitToPrint(/"route":"(\/booths)"/, from);
  const ended = server.kill('SIGTERM');
  await server.waitToPrint(/(Stopping)/, from);
  const [reply] = (await once(slowWrite.end('"name":"Last booth"}'), 'response')) as [IncomingMessage];
  expect(reply.resume().statusCode).toBe(200);
  expect((await ended).exitCode).toBe(0);
  expect((await readdir(settings.DATA_DIR)).sort()).toEqual(['booths.sqlite', 'secret.key']);

  const restarted = await startProcess(settings);
  expect(await clientAt(restarted.origin, vendor.token).get('/sync')).toMatchObject({
    booths: [{ name: 'Last booth' }],
  });
});

test('a mistake is answered with advice and no stack', async () => {
  const settings = await newInstallation();
  const attempts = await Promise.all([
    launch({ ...settings, PORT: 'eighty' }).ended,
    launch({ DATA_DIR: builtProgram[1] ?? '' }).ended,
    launch(settings, [...builtProgram, 'serv']).ended,
    launch(settings, [...builtProgram, 'backup', join(settings.DATA_DIR, 'backup')]).ended,
  ]);
  expect(attempts.map(({ exitCode }) => exitCode)).toEqual([1, 1, 1, 1]);
  expect(attempts.map(({ printed }) => printed)).toEqual([
    expect.stringContaining('PORT must be a whole number'),
    expect.stringContaining('DATA_DIR must be a folder'),
    expect.stringContaining('There is no command "serv"'),
    expect.stringMatching(/booths\.sqlite.*no accounts/s),
  ]);
  expect(attempts.map(({ printed }) => printed).join('')).not.toMatch(/^\s+at /m);
});

test('a mall created beside a running server is there when its manager signs in', async () => {
  const settings = await newInstallation();
  const server = await startProcess(settings);
  const mall = ['--name', 'Old Mill Antiques', '--timezone', 'America/Chicago', '--fee', '10'];
  const created = await launch(settings, [
    ...builtProgram,
    'create-mall',
    ...mall,
    '--manager',
    'Manager@example.com',
  ]).ended;
  expect(created).toEqual({ exitCode: 0, printed: expect.stringContaining('Created Old Mill Antiques') });
  expect(await (await server.signIn('manager@example.com')).get('/sync')).toMatchObject({
    memberships: [{ role: 'manager' }],
  });
});
