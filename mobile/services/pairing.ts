import type { PairingReply } from '@booth/core/mall/wire';
import type { Http } from './http';

export const redeemCode = (http: Http, code: string, key: string) =>
  http<PairingReply>('POST', '/pairing/redeem', { body: { code }, key });
