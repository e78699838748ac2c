import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

interface Write {
  key: string;
  method: string;
  path: string;
  body: object;
}

/** Adds an item of two units, reprices it and sells one, over and over, retrying as a phone does. */
export function writerFor({ token, boothId }: { token: string; boothId: string }) {
  const waiting: Write[] = [];
  const acknowledged: (Write & { version: number })[] = [];
  const itemIds: string[] = [];

  function planNextItem() {
    const id = randomUUID();
    const sale = { id: randomUUID(), boothId, itemId: id, priceCents: 900, soldAt: '2026-03-15T12:00:00Z' };
    itemIds.push(id);
    waiting.push(
      {
        key: randomUUID(),
        method: 'POST',
        path: '/items',
        body: { id, boothId, title: 'Lamp', priceCents: 1000, quantity: 2 },
      },
      { key: randomUUID(), method: 'PATCH', path: `/items/${id}`, body: { priceCents: 900 } },
      { key: randomUUID(), method: 'POST', path: '/sales', body: sale },
    );
  }

  /** Null when no whole reply came. Any reply but success fails the test. */
  async function send(origin: string, { key, method, path, body }: Write): Promise<number | null> {
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'idempotency-key': key,
    };
    const reply = await fetch(origin + path, { method, headers, body: JSON.stringify(body) })
      .then((response) => response.json())
      .catch(() => null);
    if (reply) expect(reply).toEqual({ version: expect.any(Number) });
    return reply?.version ?? null;
  }

  /** Sends the oldest write that has no reply yet, and says whether it got one. */
  async function writeOnce(origin: string): Promise<boolean> {
    if (waiting.length === 0) planNextItem();
    const write = waiting[0] as Write;
    const version = await send(origin, write);
    if (version === null) return false;
    acknowledged.push({ ...write, version });
    waiting.shift();
    return true;
  }

  return {
    token,
    itemIds,
    acknowledged,
    writeOnce,
    /** Finishes the item in hand, then checks that the very first write still gets its first reply. */
    async finish(origin: string) {
      while (waiting.length > 0) expect(await writeOnce(origin)).toBe(true);
      const [first] = acknowledged;
      if (first) expect(await send(origin, first)).toBe(first.version);
    },
  };
}
