import type { Random } from '../../bench/support/random';

/** The part of JSON Schema that GET /openapi.json uses. */
export interface Schema {
  type?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  pattern?: string;
  format?: string;
  nullable?: boolean;
}

const words = [
  'Lamp',
  'Étagère',
  '12" bowl, blue',
  '=1+1',
  "'; drop table users; --",
  '<b>%_\\',
  '花瓶 🏺',
  'مصباح',
  '007',
];
const awkwardText = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\r\nb',
  '__proto__',
  'constructor',
  '\u202e',
  'İ'.repeat(40),
];
const days = [
  '2026-03-15',
  '2026-03-14',
  '2026-03-01',
  '2026-02-28',
  '2026-04-01',
  '2024-02-29',
  '1900-01-01',
  '9999-12-31',
  '0000-01-01',
];
const times = ['T12:00:00Z', 'T23:59:59.999999+14:00', 'T00:00:00-23:59'];
const wrongValues = [
  ...awkwardText,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [[]],
  {},
  '2026-02-30',
  'x'.repeat(6000),
];

/**
 * Makes input that mostly fits its schema and names records that exist, so that it gets past validation and
 * into the rules, with a fault here and there.
 */
export function inputMaker(random: Random, knownValue: (name: string) => string) {
  const { below, pick } = random;
  const oneIn = (chances: number) => below(chances) === 0;

  function text(schema: Schema, name: string): string {
    const pattern = new RegExp(schema.pattern ?? '', 'u');
    const day = pick(oneIn(3) ? days : days.slice(0, 3));
    const shaped = [
      knownValue(name),
      `/photos/${random.id()}`,
      day,
      day.slice(0, 7),
      day + pick(times),
      '123456',
      '',
    ];
    if (/email/i.test(name)) return `vendor${below(50)}@example.com`;
    if (schema.pattern) return shaped.find((candidate) => pattern.test(candidate)) ?? pick(words);
    if (/^(at|today|from|to)$/.test(name)) return name === 'at' ? day + pick(times) : day;
    if (oneIn(8)) return pick(words).padEnd(schema.maxLength ?? 200, 'é');
    return oneIn(6) ? pick(awkwardText) : pick(words);
  }

  function fitting(schema: Schema, name: string): unknown {
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return value(pick(choices), name);
    if (schema.enum) return pick(schema.enum);
    if (schema.nullable && oneIn(3)) return null;
    switch (schema.type) {
      case 'object': {
        const fields = Object.entries(schema.properties ?? {}).filter(
          ([key]) => schema.required?.includes(key) || oneIn(4),
        );
        return Object.fromEntries(fields.map(([key, field]) => [key, value(field, key)]));
      }
      case 'array':
        return Array.from({ length: oneIn(8) ? 0 : 1 + below(3) }, () => value(schema.items ?? {}, name));
      case 'integer':
      case 'number':
        return pick([
          schema.minimum ?? 0,
          schema.maximum ?? 1e9,
          1,
          2,
          1 + below(Math.min(schema.maximum ?? 99, 3000)),
        ]);
      case 'boolean':
        return oneIn(2);
      case 'string':
        return text(schema, name);
      default:
        return pick(wrongValues);
    }
  }

  const value = (schema: Schema, name = ''): unknown =>
    oneIn(25) ? pick(wrongValues) : fitting(schema, name);

  /** A sound file with a few bytes changed, cut short, or left whole. */
  function damaged(file: Buffer): Blob {
    const bytes = new Uint8Array(oneIn(5) ? file.subarray(0, below(file.length)) : file);
    for (let changes = pick([0, 0, 1, 8]); changes > 0; changes--) bytes[below(bytes.length)] = below(256);
    return new Blob([bytes]);
  }

  return { value, damaged, oneIn };
}
