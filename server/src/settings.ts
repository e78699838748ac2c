import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';

/** A mistake that the operator can put right. It is printed as it is, with no stack. */
export class OperatorError extends Error {}

export type Settings = ReturnType<typeof readSettings>;

const addressWith = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });

const namesBucket = (address: string) => {
  const url = URL.parse(address);
  return url === null || (url.username !== '' && url.password !== '' && url.pathname.length > 1);
};

const proxyGroups = ['loopback', 'linklocal', 'uniquelocal'];
const isProxyList = (list: string) =>
  list
    .split(',')
    .map((entry) => entry.trim())
    .every((entry) => proxyGroups.includes(entry) || isIP(entry.replace(/\/\d{1,3}$/, '')) !== 0);

const portMessage = 'must be a whole number from 0 to 65535';
const s3Example = 'https://ACCESS_KEY:SECRET_KEY@s3.example.com/BUCKET?region=us-east-1';

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number(portMessage)
      .int(portMessage)
      .min(0, portMessage)
      .max(65535, portMessage)
      .default(4000),
    DATA_DIR: z.string().optional(),
    DATABASE_URL: addressWith(/^postgres(ql)?$/, 'postgres://USER:PASSWORD@HOST/DATABASE').optional(),
    S3_URL: addressWith(/^https?$/, s3Example)
      .refine(namesBucket, `must hold both keys and the bucket, like ${s3Example}`)
      .optional(),
    SMTP_URL: addressWith(/^smtps?$/, 'smtps://USER:PASSWORD@mail.example.com:465').optional(),
    MAIL_FROM: z
      .string()
      .regex(/^[^\r\n]*[^\s@<]+@[^\s@>]+>?$/, 'must be a sender like "Booths <codes@example.com>"')
      .optional(),
    TRUST_PROXY: z
      .string()
      .refine(isProxyList, 'must list the addresses of your proxies, like "loopback" or "10.0.0.0/8,::1"')
      .optional(),
    PUSH_GATEWAY_URL: addressWith(/^https?$/, 'http://127.0.0.1:8088').optional(),
    IOS_BUNDLE_ID: z
      .string()
      .regex(/^[\w.-]+$/, 'must be like com.example.boothvendorsales')
      .optional(),
    SECRET_KEY: z.string().min(32, 'must be at least 32 characters: try `openssl rand -hex 32`').optional(),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
      .default('warn'),
  })
  .refine((given) => !given.SMTP_URL || given.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL: the address that codes are sent from',
  });

function perUserDataFolder(environment: NodeJS.ProcessEnv): string {
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Application Support');
  return environment.XDG_DATA_HOME || environment.LOCALAPPDATA || join(homedir(), '.local', 'share');
}

/** Checks every setting at once. The error never repeats a value, since values hold passwords. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const filledIn = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const parsed = environmentSchema.safeParse(filledIn);
  if (!parsed.success) {
    const problems = parsed.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
    throw new OperatorError(['These settings need correcting:', ...new Set(problems)].join('\n'));
  }
  const given = parsed.data;
  return {
    host: given.HOST,
    port: given.PORT,
    dataDir: resolve(given.DATA_DIR ?? join(perUserDataFolder(environment), 'booth-vendor-sales')),
    databaseUrl: given.DATABASE_URL ?? null,
    s3Url: given.S3_URL ?? null,
    smtp: given.SMTP_URL && given.MAIL_FROM ? { url: given.SMTP_URL, from: given.MAIL_FROM } : null,
    trustProxy: given.TRUST_PROXY ?? null,
    pushGatewayUrl: given.PUSH_GATEWAY_URL ?? null,
    iosBundleId: given.IOS_BUNDLE_ID,
    secretKey: given.SECRET_KEY ?? null,
    logLevel: given.LOG_LEVEL,
  };
}
