import { randomUUID } from 'node:crypto';
import type { Command, CommandOf } from '@booth/core/schemas/commands';
import type { BatchReply, SignInReply, SyncPage } from '@booth/core/wire';

export type Client = ReturnType<typeof clientAt>;
export type Account = Awaited<ReturnType<typeof accountAt>>;
export type Vendor = Awaited<ReturnType<typeof withBooth>>;

type Fields<Type extends Command['type']> = Partial<Omit<CommandOf<Type>, 'type'>>;

/** Calls the API over HTTP. Anything but success throws, so that set-up never fails quietly. */
export function clientAt(origin: string, token?: string) {
  const send =
    (method: string) =>
    async <Reply = unknown>(path: string, body?: object): Promise<Reply> => {
      const isJson = body && !(body instanceof FormData);
      const response = await fetch(origin + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
      return text ? JSON.parse(text) : (undefined as Reply);
    };
  return {
    get: send('GET'),
    post: send('POST'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

export function accountAt(origin: string, { token, user }: SignInReply) {
  const client = clientAt(origin, token);

  /** Any number of commands, through POST /batch. */
  async function run(commands: readonly Command[]) {
    for (let start = 0; start < commands.length; start += 500) {
      const batch = commands.slice(start, start + 500).map((command) => ({ key: randomUUID(), command }));
      const { outcomes } = await client.post<BatchReply>('/batch', { commands: batch });
      const refused = outcomes.find(({ status }) => status >= 400);
      if (refused) throw new Error(`A command was refused: ${JSON.stringify(refused)}`);
    }
  }

  /** The live rows of one kind that the server holds. */
  async function rows<Kind extends 'booths' | 'items' | 'sales' | 'expenses'>(kind: Kind) {
    const found = new Map<string, SyncPage[Kind][number]>();
    for (let page = { cursor: '', more: true }; page.more;) {
      const next = await client.get<SyncPage>(`/sync?since=${encodeURIComponent(page.cursor)}`);
      for (const row of next[kind]) found.set(row.id, row);
      page = next;
    }
    return [...found.values()].filter((row) => !row.deletedAt);
  }

  async function addBooth(fields: Fields<'booth.create'> = {}) {
    const booth = { id: randomUUID(), name: 'Booth 12', ...fields };
    await client.post('/booths', booth);
    return booth.id;
  }

  return { ...client, origin, id: user.id, email: user.email, token, run, rows, addBooth };
}

/** Each `add…` fills in what it is not given, and returns the new id. */
export async function withBooth(account: Account, now: () => Date) {
  const boothId = await account.addBooth();
  async function add(path: string, fields: object) {
    const record = { id: randomUUID(), boothId, priceCents: 2500, ...fields };
    await account.post(path, record);
    return record.id as string;
  }
  return {
    ...account,
    boothId,
    addItem: (fields: Fields<'item.create'> = {}) => add('/items', { title: 'Brass table lamp', ...fields }),
    addSale: (fields: Fields<'sale.create'> = {}) =>
      add('/sales', {
        soldAt: now().toISOString(),
        freeTitle: fields.itemId ? undefined : 'Postcard',
        ...fields,
      }),
  };
}
