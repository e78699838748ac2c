import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../app';
import { loggerOptions } from '../cli/logging';
import { callerOf } from '../testing/caller';
import { startServer } from '../testing/server';
import { smtpMailer } from './smtpMailer';
import { startSmtpInbox } from './testing/smtpInbox';

async function startInbox() {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  return inbox;
}

test('a code sent by SMTP signs in, a failed resend leaves it valid, and the log gives nothing away', async () => {
  const inbox = await startInbox();
  const { context } = await startServer('sqlite', { mailer: smtpMailer(inbox) });
  const log: string[] = [];
  const app = await buildApp(context, {
    logger: { ...loggerOptions('info'), stream: { write: (line) => log.push(line) } },
  });
  const { post } = callerOf(app);
  const email = 'vendor@example.com';

  expect((await post('/auth/code', { email })).statusCode).toBe(204);
  expect(inbox.messages[0]?.source).toContain('From: Booths <codes@example.com>');
  expect((await post('/auth/code', { email: 'nobody@bounce.example' })).json().message).toMatch(
    /Check the address/,
  );
  await inbox.close();
  expect((await post('/auth/code', { email })).statusCode).toBe(503);

  const code = inbox.codeFor(email);
  const { token } = (await post('/auth/verify', { email, code })).json();
  expect((await callerOf(app, token).post(`/auth/sign-out?email=${email}`)).statusCode).toBe(204);

  const failures = log.map((line) => JSON.parse(line)).filter(({ err }) => err);
  expect(failures[0].err.cause.message).toContain('No mailbox [address]');
  expect(log.join('')).toContain('"route":"/auth/verify"');
  expect(log.join('')).not.toMatch(new RegExp(`vendor@|nobody@|[" ]${code}\\b|${token}|remoteAddress`));
});

test("users' text cannot add a header or a recipient", async () => {
  const inbox = await startInbox();
  await smtpMailer(inbox).send({
    to: 'vendor@example.com',
    subject: 'Barn\r\nBcc: other@example.com',
    text: '<b>Hi</b>',
  });
  expect(inbox.messages).toEqual([
    { to: ['vendor@example.com'], source: expect.stringContaining('text/plain') },
  ]);
  expect(inbox.messages[0]?.source).not.toMatch(/^Bcc:/m);
});
