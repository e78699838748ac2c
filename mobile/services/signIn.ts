import type { SignInReply } from '@booth/core/wire';
import type { Http } from './http';

export const requestCode = (http: Http, email: string) => http('POST', '/auth/code', { body: { email } });

export const verifyCode = (http: Http, email: string, code: string) =>
  http<SignInReply>('POST', '/auth/verify', { body: { email, code } });
