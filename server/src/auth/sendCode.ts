import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../context';
import { RequestRefused } from '../errors';
import { takeAllowance } from './allowance';
import {
  CODE_MINUTES,
  CODES_PER_ADDRESS,
  CODES_PER_ADDRESS_AND_CLIENT,
  CODES_PER_CLIENT,
  tooManyAttempts,
} from './codeRules';
import { keyedHash } from './secretKey';

/**
 * Never looks at the accounts, so neither its reply nor its timing shows who has one. The new code replaces
 * the live one only once it has been sent.
 */
export async function sendCode(context: Context, email: string, client: string): Promise<void> {
  await countRequest(context, email, client);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await mailCode(context, email, code);
  await storeCode(context, email, code);
}

function countRequest(context: Context, email: string, client: string) {
  return context.write(async (tx) => {
    const blocked = await tx
      .selectFrom('sign_in_codes')
      .select('email_hash')
      .where('email_hash', '=', keyedHash(context.secretKey, email))
      .where('blocked_until', '>', context.now().toISOString())
      .executeTakeFirst();
    if (blocked) throw tooManyAttempts();
    await takeAllowance(tx, context, CODES_PER_CLIENT, client);
    await takeAllowance(tx, context, CODES_PER_ADDRESS_AND_CLIENT, `${email} ${client}`);
    await takeAllowance(tx, context, CODES_PER_ADDRESS, email);
  });
}

async function mailCode({ mailer }: Context, email: string, code: string) {
  const text = [
    `Your sign-in code is ${code}`,
    `It works once, for ${CODE_MINUTES} minutes. Nobody will ever ask you for it.`,
    'If you did not ask for a code, you can ignore this email.',
  ].join('\n\n');
  try {
    await mailer.send({ to: email, subject: `${code} is your Booth Vendor Sales code`, text });
  } catch (cause) {
    const message = 'The email could not be sent. Check the address, then try again.';
    throw Object.assign(new RequestRefused(503, 'mail_failed', message, 'email'), { cause });
  }
}

export async function storeCode({ write, now, secretKey }: Context, email: string, code: string) {
  const live = {
    code_hash: keyedHash(secretKey, email, code),
    expires_at: addMinutes(now(), CODE_MINUTES).toISOString(),
  };
  await write((tx) =>
    tx
      .insertInto('sign_in_codes')
      .values({ email_hash: keyedHash(secretKey, email), wrong_count: 0, ...live })
      .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(live))
      .execute(),
  );
}
