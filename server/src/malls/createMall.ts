import { randomUUID } from 'node:crypto';
import type { Mall } from '@booth/core/mall/records';
import { mallSettingsSchema, newStaffSchema } from '@booth/core/mall/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import { OperatorError } from '../settings';
import { Desk } from './desk';
import { readMalls } from './mallRows';
import { appoint } from './members';

const timezone = z.string().transform((name, check) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    check.addIssue('Name the mall’s time zone, such as America/Chicago.');
    return z.NEVER;
  }
});

const newMallSchema = mallSettingsSchema
  .pick({ name: true, defaultFeePct: true })
  .required()
  .extend({ timezone, managerEmail: newStaffSchema.shape.email });

function checked<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new OperatorError(result.error.issues.map(({ message }) => message).join('\n'));
  return result.data;
}

type Operator = Pick<Context, 'write' | 'now'>;

export async function createMall(
  { write, now }: Operator,
  input: z.input<typeof newMallSchema>,
): Promise<Mall> {
  const { managerEmail, ...settings } = checked(newMallSchema, input);
  const mall: Mall = { id: randomUUID(), ...settings, scheduleEnabled: false, workCreditsEnabled: false };
  await write(async (tx) => {
    await tx
      .insertInto('malls')
      .values({ id: mall.id, body: JSON.stringify(mall) })
      .execute();
    await appoint(await Desk.open(tx, mall.id, now()), { email: managerEmail, role: 'manager' });
  });
  return mall;
}

/** For a mall whose last manager has deleted their account or lost their mailbox. */
export async function appointManager(
  { write, now }: Operator,
  mallNameOrId: string,
  email: string,
): Promise<Mall> {
  const manager = checked(newStaffSchema, { email, role: 'manager' });
  return write(async (tx) => {
    const malls = await readMalls(tx);
    const [mall, another] = malls.filter(({ id, name }) => [id, name].includes(mallNameOrId));
    if (!mall || another) {
      const choices = malls.map(({ id, name }) => `  ${id}  ${name}`);
      throw new OperatorError(['Name one mall, by its name or its id:', ...choices].join('\n'));
    }
    await appoint(await Desk.open(tx, mall.id, now()), manager);
    return mall;
  });
}
