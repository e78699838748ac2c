import type { InjectOptions } from 'fastify';
import type { App } from '../context';

type Headers = Record<string, string>;

/** Makes requests to the real app, with a sign-in token or with none. */
export function callerOf(app: App, token?: string) {
  const headers: Headers = token ? { authorization: `Bearer ${token}` } : {};
  const send =
    (method: InjectOptions['method']) => (url: string, payload?: InjectOptions['payload'], extra?: Headers) =>
      app.inject({ method, url, payload, headers: { ...headers, ...extra } });
  return {
    headers,
    get: (url: string, extra?: Headers) => send('GET')(url, undefined, extra),
    post: send('POST'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}
