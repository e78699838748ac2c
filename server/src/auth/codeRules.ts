import { RequestRefused } from '../errors';
import type { Allowance } from './allowance';

export const CODE_MINUTES = 10;
export const WRONG_CODE_LIMIT = 5;
export const BLOCK_MINUTES = 15;

export const CODES_PER_CLIENT: Allowance = {
  name: 'codes per client',
  limit: 60,
  minutes: 60,
  refusal: 'This connection has asked for 60 codes in an hour, which is the limit.',
};

/** Lower than the daily limit, so that one stranger cannot use up someone's codes in one go. */
export const CODES_PER_ADDRESS_AND_CLIENT: Allowance = {
  name: 'codes per address and client',
  limit: 5,
  minutes: 60,
  refusal: 'You have asked for 5 codes in an hour, which is the limit. Look for the newest in your email.',
};

export const CODES_PER_ADDRESS: Allowance = {
  name: 'codes per address',
  limit: 20,
  minutes: 24 * 60,
  refusal: 'This address has been sent 20 codes in a day, which is the limit.',
};

// None is a 401 or 410, which tell the app that its token has ended.
export const codeExpired = () => new RequestRefused(400, 'code_expired', 'Code expired', 'code');
export const tooManyAttempts = () =>
  new RequestRefused(429, 'too_many_attempts', 'Too many attempts', 'code');
export const wrongCode = () =>
  new RequestRefused(
    400,
    'wrong_code',
    'That code is not right. Check the newest email and try again.',
    'code',
  );
