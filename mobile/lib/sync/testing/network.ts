import type { App } from '../../../../server/src/context';
import type { Dice } from './dice';

export type Deliver = (request: Request) => Promise<Response>;

/** Hands a request to the real app, without a socket. */
export async function deliverTo(app: App, request: Request): Promise<Response> {
  const { pathname, search } = new URL(request.url);
  const reply = await app.inject({
    method: request.method as 'GET',
    url: pathname + search,
    headers: Object.fromEntries(request.headers),
    payload: request.body ? Buffer.from(await request.arrayBuffer()) : undefined,
  });
  return new Response(reply.statusCode === 204 ? null : new Uint8Array(reply.rawPayload), {
    status: reply.statusCode,
    headers: { 'content-type': String(reply.headers['content-type']) },
  });
}

const loginPage = (status: number) =>
  new Response('<h1>Join the Wi-Fi</h1>', { status, headers: { 'content-type': 'text/html' } });

/** One phone's way to the server. */
export class Network {
  faultPercent = 0;
  /** Requests that the phone gave up on, and copies of others, still on their way. */
  readonly stragglers: Request[] = [];

  constructor(
    private readonly deliver: Deliver,
    private readonly dice: Dice,
  ) {}

  async send(request: Request): Promise<Response> {
    if (!this.dice.chance(this.faultPercent)) return this.deliver(request);
    const lost = () => Promise.reject(new TypeError('Network request failed'));
    const faults: (() => Promise<Response>)[] = [
      lost,
      () => this.deliver(request).then(lost),
      () =>
        this.deliver(request).then(async (reply) => new Response((await reply.text()).slice(0, 20), reply)),
      () => this.deliver(request).then(() => new Response('Bad gateway', { status: 502 })),
      () => (this.stragglers.push(request), lost()),
      () => (this.stragglers.push(request.clone()), this.deliver(request)),
      () => this.deliver(request.clone()).then(() => this.deliver(request)),
      async () => loginPage(this.dice.pick([200, 401, 403, 410, 511])!),
      async () => Response.json({ loggedIn: false }, { status: this.dice.pick([200, 401, 404])! }),
      async () =>
        Response.json({ code: 'busy', message: 'Busy' }, { status: this.dice.pick([408, 429, 503])! }),
    ];
    return this.dice.pick(faults)!();
  }

  async deliverStragglers(): Promise<void> {
    for (const request of this.stragglers.splice(0).reverse()) await this.deliver(request);
  }
}
