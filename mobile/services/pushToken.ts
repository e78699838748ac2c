import type { Http } from './http';

/** Null tells the server that this device can no longer be reached. */
export const sendPushToken = (http: Http, pushToken: string | null, pushPlatform: 'ios' | 'android') =>
  http('PATCH', '/me', { body: { pushToken, pushPlatform } });
