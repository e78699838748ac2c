import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';
import { sweepSignIns } from '../sweep/sweepSignIns';
import { callerOf } from '../testing/caller';
import { describeOnEachEngine, startServer, type TestServer } from '../testing/server';

const email = 'vendor@example.com';

function signInOn({ app, mail, clock }: TestServer) {
  const newestCode = () => /\d{6}/.exec(mail.at(-1)?.text ?? '')?.[0] ?? '';
  return {
    newestCode,
    wrongCode: () => (newestCode() === '000000' ? '000001' : '000000'),
    ask: (address = email, remoteAddress = '192.0.2.1') =>
      app.inject({ method: 'POST', url: '/auth/code', payload: { email: address }, remoteAddress }),
    verify: async (code: string, address = email) =>
      (await callerOf(app).post('/auth/verify', { email: address, code })).json(),
    passMinutes: (minutes: number) => (clock.now = addMinutes(clock.now, minutes)),
  };
}

const times = <Result>(count: number, work: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const statuses = (replies: { statusCode: number }[]) => replies.map(({ statusCode }) => statusCode).sort();

describeOnEachEngine('signing in', (start) => {
  test('a code opens one account, once, however the address is typed', async () => {
    const server = await start();
    const { ask, verify, newestCode } = signInOn(server);
    expect((await ask(' Vendor@Example.COM ')).statusCode).toBe(204);

    const replies = await times(6, () => verify(newestCode()));
    const [{ user, token }] = replies.filter((reply) => reply.token);
    expect(replies.filter(({ message }) => message === 'Code expired')).toHaveLength(5);
    expect(user.email).toBe(email);
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);

    expect((await ask()).statusCode).toBe(204);
    const { db } = server.context;
    const stored = await Promise.all(
      (['sign_in_codes', 'rate_counts', 'sessions'] as const).map((table) =>
        db.selectFrom(table).selectAll().execute(),
      ),
    );
    for (const secret of [`"${newestCode()}"`, token, email, '192.0.2.1']) {
      expect(JSON.stringify(stored)).not.toContain(secret);
    }
    expect((await verify(newestCode())).user.id).toBe(user.id);
  });

  test('a code lasts ten minutes, and only for its own address', async () => {
    const { ask, verify, newestCode, passMinutes } = signInOn(await start());
    await ask();
    expect((await verify(newestCode(), 'other@example.com')).message).toBe('Code expired');
    passMinutes(10);
    expect((await verify(newestCode())).message).toBe('Code expired');
    await ask();
    passMinutes(9.99);
    expect(await verify(newestCode())).toHaveProperty('token');
  });

  test('the fifth wrong code blocks the address for 15 minutes, across resends and in a race', async () => {
    const server = await start();
    const signedIn = await server.signIn(email);
    const { ask, verify, newestCode, wrongCode, passMinutes } = signInOn(server);
    await ask();
    await times(2, () => verify(wrongCode()));
    await ask();
    const guesses = await times(20, () => verify(wrongCode()));
    expect(guesses.filter(({ code }) => code === 'wrong_code')).toHaveLength(2);
    expect(guesses.filter(({ message }) => message === 'Too many attempts')).toHaveLength(18);

    passMinutes(14.99);
    await sweepSignIns(server.context);
    expect((await verify(newestCode())).message).toBe('Too many attempts');
    expect((await ask()).json().message).toBe('Too many attempts');
    expect((await signedIn.post('/auth/sign-out')).statusCode).toBe(204);

    passMinutes(0.01);
    expect((await verify(newestCode())).message).toBe('Code expired');
    await ask();
    expect(await verify(newestCode())).toHaveProperty('token');
  });

  test('one client gets 5 codes an hour for an address, and a refused resend leaves the live code valid', async () => {
    const { ask, verify, newestCode, passMinutes } = signInOn(await start());
    for (let sent = 0; sent < 5; sent++) await ask(email, `2001:db8::${sent + 1}`);
    const refused = await ask(email, '2001:db8::ffff');
    expect(refused.statusCode).toBe(429);
    expect(refused.json().message).toMatch(/5 codes in an hour.*Try again in 1 hour/);
    expect(await verify(newestCode())).toHaveProperty('token');
    expect((await ask(email, '2001:db8:0:1::1')).statusCode).toBe(204);
    passMinutes(60);
    expect((await ask(email, '2001:db8::1')).statusCode).toBe(204);
  });

  test('an address gets 20 codes a day, and a client 60 an hour, even when asked all at once', async () => {
    const server = await start();
    const { ask, passMinutes } = signInOn(server);
    const oneAddress = await times(21, (index) => ask(email, `198.51.100.${index}`));
    expect(statuses(oneAddress)).toEqual([...Array(20).fill(204), 429]);
    const oneClient = await times(61, (index) => ask(`vendor${index}@example.com`));
    expect(statuses(oneClient)).toEqual([...Array(60).fill(204), 429]);
    expect(server.mail).toHaveLength(80);

    passMinutes(23 * 60);
    expect((await ask()).json().message).toMatch(/20 codes in a day/);
    passMinutes(2 * 60);
    await sweepSignIns(server.context);
    expect(await server.context.db.selectFrom('rate_counts').selectAll().execute()).toEqual([]);
    expect(await server.context.db.selectFrom('sign_in_codes').selectAll().execute()).toEqual([]);
  });

  test("a token ends at sign-out or after 90 idle days, and a deleted account's gets 410", async () => {
    const { signIn, signedOut, clock, context, app } = await start();
    const [phone, tablet, drawer] = [await signIn(email), await signIn(email), await signIn(email)];
    const sync = async (device: Pick<typeof phone, 'get'>) => (await device.get('/sync')).statusCode;
    await phone.post('/auth/sign-out');
    expect([await sync(phone), await sync(signedOut), await sync(callerOf(app, 'made-up'))]).toEqual([
      401, 401, 401,
    ]);

    clock.now = addDays(clock.now, 89);
    expect(await sync(tablet)).toBe(200);
    clock.now = addDays(clock.now, 2);
    expect([await sync(tablet), await sync(drawer)]).toEqual([200, 401]);
    await sweepSignIns(context);
    expect(await context.db.selectFrom('sessions').selectAll().execute()).toHaveLength(1);

    await (await signIn(email)).delete('/me');
    expect(await sync(tablet)).toBe(410);
  });
});

test.each([
  '',
  'vendor',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'a\0@example.com',
  7,
])('the address %j is refused beside its field, and no mail is sent', async (address) => {
  const { signedOut, mail } = await startServer();
  expect((await signedOut.post('/auth/code', { email: address })).json()).toMatchObject({ field: 'email' });
  expect(mail).toEqual([]);
});

test('codes differ from one request to the next, and the demo’s special addresses are ordinary', async () => {
  const server = await startServer();
  const real = signInOn(server);
  for (let sent = 0; sent < 3; sent++) await real.ask('blocked@example.com');
  expect(new Set(server.mail.map(({ subject }) => subject)).size).toBeGreaterThan(1);
  expect(await real.verify(real.newestCode(), 'blocked@example.com')).toHaveProperty('token');
});
