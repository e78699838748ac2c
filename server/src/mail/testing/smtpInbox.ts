import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It keeps what it is sent, and refuses addresses at bounce.example. */
export async function startSmtpInbox() {
  const messages: { to: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@bounce.example') ? new Error(`No mailbox ${address}`) : undefined),
    onData(stream, { envelope }, done) {
      void text(stream).then((source) => {
        messages.push({ to: envelope.rcptTo.map(({ address }) => address), source });
        done();
      });
    },
  });
  // A server under test may be killed in the middle of a message.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://booths:p%40ss%20word@127.0.0.1:${port}`,
    from: 'Booths <codes@example.com>',
    messages,
    codeFor(email: string): string {
      const newest = messages.findLast(({ to }) => to.includes(email));
      const code = newest?.source.match(/code is (\d{6})/)?.[1];
      if (!code) throw new Error(`No code has been sent to ${email}.`);
      return code;
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
