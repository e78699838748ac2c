import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, the server keeps to this machine and its data to a per-user folder', () => {
  expect(readSettings({ PORT: '', XDG_DATA_HOME: '/data' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    dataDir: expect.stringMatching(/.\/booth-vendor-sales$/),
    databaseUrl: null,
    smtp: null,
    trustProxy: null,
  });
});

test('every mistake is named at once, and no value is repeated', () => {
  const read = () =>
    readSettings({
      PORT: 'eighty',
      DATABASE_URL: 'mysql://owner:hunter2@db/books',
      S3_URL: 'https://s3.example.com',
      TRUST_PROXY: 'true',
      SECRET_KEY: 'hunter2',
    });
  expect(read).toThrow(
    /PORT must[^]*DATABASE_URL must[^]*S3_URL must[^]*TRUST_PROXY must[^]*SECRET_KEY must/,
  );
  expect(read).not.toThrow(/hunter2/);
});

test('a mail server needs a sender', () => {
  const SMTP_URL = 'smtp://127.0.0.1:2525';
  expect(() => readSettings({ SMTP_URL })).toThrow('MAIL_FROM is needed with SMTP_URL');
  expect(readSettings({ SMTP_URL, MAIL_FROM: 'Booths <codes@example.com>' }).smtp?.url).toBe(SMTP_URL);
});
