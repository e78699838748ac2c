import { commandSchema } from '@booth/core/schemas/commands';
import type { InjectOptions } from 'fastify';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { seededRandom } from '../bench/support/random';
import { plainPicture } from '../server/src/photos/testing/pictures';
import { ENGINES } from '../server/src/testing/databases';
import { startServer, type TestServer } from '../server/src/testing/server';
import { busyMall } from './support/busyMall';
import { inputMaker, type Schema } from './support/generateInput';
import { isLongTrial } from './support/serverProcess';

interface Operation {
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const SEEDS = isLongTrial ? [1, 2, 3, 4, 5, 6, 7, 8] : [1];
const REQUESTS_PER_ROUTE = isLongTrial ? 40 : 8;

/** What a refusal may rightly change: stored outcomes, and counts of attempts. */
const BOOKKEEPING = ['outcomes', 'rate_counts', 'sign_in_codes'];

const commandShape = z.toJSONSchema(commandSchema, { io: 'input', target: 'openapi-3.0' }) as Schema;
const table = Buffer.from(
  'Title,Price,Cost,Date,SKU\nLamp,25.00,10,3/14/26,007\n"12"" bowl, blue",4.5,,2026-01-02,\n',
);
const picture = await plainPicture(40, 30).jpeg().toBuffer();

async function everythingStored({ context: { db, engine } }: TestServer) {
  const listTables =
    engine === 'sqlite'
      ? sql<{ name: string }>`select name from sqlite_schema where type = 'table'`
      : sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`;
  const rows: string[] = [];
  for (const { name } of (await listTables.execute(db)).rows) {
    if (BOOKKEEPING.includes(name)) continue;
    for (const row of (await sql`select * from ${sql.id(name)}`.execute(db)).rows)
      rows.push(JSON.stringify(row));
  }
  return rows.sort().join('\n');
}

test.each(ENGINES.flatMap((engine) => SEEDS.map((seed) => ({ engine, seed }))))(
  'no input to any route gives a 500, a hang or a partial write: $engine, seed $seed',
  async ({ engine, seed }) => {
    const server = await startServer(engine);
    const random = seededRandom(1000 + seed);
    const { manager, vendor, idFor } = await busyMall(server, random);
    const { paths } = (await server.signedOut.get('/openapi.json')).json<{
      paths: Record<string, Record<string, Operation>>;
    }>();
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        path,
        method: method.toUpperCase(),
        ...operation,
      })),
    );
    // Routes that take things away go last, so that the others still find them.
    const lateness = ({ method, path }: (typeof routes)[number]) =>
      Number(method === 'DELETE') +
      2 * Number(path === '/auth/sign-out') +
      3 * Number(method + path === 'DELETE/me');
    routes.sort((a, b) => lateness(a) - lateness(b));

    const faults: string[] = [];
    const statuses: Record<number, number> = {};
    for (const { path, method, parameters = [], requestBody } of routes) {
      const inMall = path.startsWith('/malls');
      const { value, damaged, oneIn } = inputMaker(random, (name) =>
        idFor(inMall && /^booth/.test(name) ? 'mallBooth' : name),
      );
      const inUrl = (given: unknown) => encodeURIComponent(Buffer.from(String(given)).toString());

      function payload() {
        const schema = requestBody?.content['application/json']?.schema;
        const entry = schema?.properties?.commands?.items?.properties;
        if (entry) entry.command = commandShape;
        if (schema) return JSON.stringify(value(schema));
        if (method !== 'POST' || !['/photos', '/imports'].includes(path)) return undefined;
        const form = new FormData();
        const fields = {
          boothId: { enum: [idFor('booth')] },
          kind: { enum: ['items', 'sales'] },
          commit: { type: 'boolean' },
        };
        for (const [name, field] of Object.entries(fields)) form.append(name, String(value(field)));
        if (oneIn(5)) form.append(random.pick(['id', 'mapping', 'answers']), JSON.stringify(value({})));
        form.append('file', damaged(path === '/photos' ? picture : table), 'file');
        return form;
      }

      const [asManager, asVendor] = [await server.signIn(manager.email), await server.signIn(vendor.email)];
      for (let sent = 0; sent < REQUESTS_PER_ROUTE; sent++) {
        const query = parameters
          .filter((parameter) => parameter.in === 'query' && (parameter.required || oneIn(2)))
          .map(({ name, schema }) => `${name}=${inUrl(value(schema, name))}`);
        const filledPath = path.replace(/([\w-]+)\/\{(\w+)\}/g, (_match, segment, name) => {
          const id = idFor(name === 'id' ? segment : name);
          return `${segment}/${inUrl(value({ enum: [id] })) || id}`;
        });
        const request = {
          method,
          url: `${filledPath}?${query.join('&')}`,
          payload: payload(),
        } as InjectOptions;
        const headers = {
          ...(oneIn(5) ? asVendor : asManager).headers,
          ...(typeof request.payload === 'string' && { 'content-type': 'application/json' }),
          ...(oneIn(4) && { 'idempotency-key': `key-${random.below(500)}` }),
        };

        const before = method === 'GET' ? null : await everythingStored(server);
        const { statusCode, body } = await server.app.inject({ ...request, headers });
        statuses[statusCode] = (statuses[statusCode] ?? 0) + 1;
        const described = `${statusCode} ${JSON.stringify(request).slice(0, 600)}`;
        if (statusCode >= 500) faults.push(described);
        if (statusCode < 400) continue;
        if (!/"code":.*"message":/.test(body)) faults.push(`No code and message: ${described}`);
        if (before && before !== (await everythingStored(server))) faults.push(`Partial write: ${described}`);
      }
    }

    expect(faults).toEqual([]);
    expect(statuses[200], 'Enough input gets past validation').toBeGreaterThan(
      (routes.length * REQUESTS_PER_ROUTE) / 5,
    );
    if (isLongTrial)
      console.log(`${engine}, seed ${seed}, ${routes.length} routes:`, JSON.stringify(statuses));
  },
);
