import type { Problem } from '@booth/core/wire';

/** `unreachable` covers no signal and any reply that is not our API's, such as a Wi-Fi login page. */
export type Failure = Problem &
  (
    | { ok: false; kind: 'unreachable' | 'timeout'; status?: undefined }
    | { ok: false; kind: 'refused'; status: number }
  );

export type Reply<Data> = { ok: true; data: Data } | Failure;

export interface RequestOptions {
  /** Sent as JSON, or as multipart when it is a form. */
  body?: object;
  query?: Record<string, string | undefined>;
  /** The idempotency key. Keep it across the retries of one action. */
  key?: string;
  timeoutMs?: number;
}

export type Http = <Data = undefined>(
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE',
  path: string,
  options?: RequestOptions,
) => Promise<Reply<Data>>;

export const unreachable: Failure = {
  ok: false,
  kind: 'unreachable',
  code: 'unreachable',
  message: 'This needs a connection. Check your signal and try again.',
};

const timedOut: Failure = {
  ok: false,
  kind: 'timeout',
  code: 'timeout',
  message: 'The server is taking too long. Try again.',
};

/** Whether the same request might succeed later. */
export const isPassing = ({ status }: Failure): boolean =>
  status === undefined || status === 408 || status === 429 || status >= 500;

/** Whether the token has ended, which says nothing about the request itself. */
export const endsSession = ({ status }: Failure): boolean => status === 401 || status === 410;

async function readReply<Data>(response: Response): Promise<Reply<Data>> {
  if (response.headers.get('content-type')?.includes('text/html')) return unreachable;
  if (response.status === 204) return { ok: true, data: undefined as Data };
  if (response.ok) return { ok: true, data: (await response.json()) as Data };
  const { code, message, field } = (await response.json()) as Partial<Problem>;
  if (typeof code !== 'string' || typeof message !== 'string') return unreachable;
  return { ok: false, kind: 'refused', status: response.status, code, message, field };
}

/** Requests never throw: every failure comes back with a message fit to show. */
export function createHttp(setup: { baseUrl: string; fetch: typeof fetch; token?: string }): Http {
  const { baseUrl, fetch: send, token } = setup;

  return async (method, path, { body, query = {}, key, timeoutMs = 15_000 } = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const search = Object.entries(query)
      .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
      .join('&');
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await send(`${baseUrl}${path}${search && `?${search}`}`, {
        method,
        signal: abort.signal,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(key && { 'idempotency-key': key }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      });
      return await readReply(response);
    } catch {
      return abort.signal.aborted ? timedOut : unreachable;
    } finally {
      clearTimeout(timer);
    }
  };
}
