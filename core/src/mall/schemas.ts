/** What the mall console and the pairing screen send. Their forms and the server check with these. */
import { z } from 'zod';
import { limits } from '../limits';
import * as field from '../schemas/fields';

export const PAIRING_CODE_LENGTH = 8;

/** Forgives case, spaces and dashes. */
export const redeemSchema = z.object({
  code: z
    .string('Enter the pairing code.')
    .overwrite((typed) => typed.replace(/[\s\p{Pd}]/gu, '').toUpperCase())
    .regex(
      new RegExp(`^[A-Z0-9]{${PAIRING_CODE_LENGTH}}$`),
      `A pairing code has ${PAIRING_CODE_LENGTH} letters and digits.`,
    ),
});

export const mallSettingsSchema = z
  .object({
    name: field.requiredText('the mall’s name', limits.nameLength),
    scheduleEnabled: z.boolean(),
    workCreditsEnabled: z.boolean(),
    defaultFeePct: field.percent,
  })
  .partial();

const boothFields = z.object({
  name: field.requiredText('a booth name', limits.nameLength),
  label: field.optionalText('the location', limits.nameLength),
});
export const newBoothSchema = boothFields.extend({ id: field.id });
export const boothChangeSchema = boothFields.extend({ archived: z.boolean() }).partial();

export const newStaffSchema = z.object({
  email: field.email,
  role: z.enum(['staff', 'manager'], 'Choose staff or manager.').default('staff'),
});

export const newPairingCodeSchema = z.object({
  boothIds: z.array(field.boothId).min(1, 'Choose at least one booth.').max(50, 'Choose up to 50 booths.'),
});

export const newPayoutSchema = z.object({
  id: field.id,
  boothId: field.boothId,
  periodMonth: field.month,
  amountCents: field.cents,
  paidAt: field.day,
  note: field.optionalText('the note', limits.noteLength),
});

/** A booth has one rent a month: setting it again changes that one. */
export const rentSchema = z.object({
  boothId: field.boothId,
  periodMonth: field.month,
  amountCents: field.cents,
  dueDate: field.day,
});

/** `creditsAppliedCents` is the rent's whole credit, not an addition to it. */
export const rentChangeSchema = z.object({ paid: z.boolean(), creditsAppliedCents: field.cents }).partial();

const workdayFields = z.object({
  date: field.day,
  shift: field.requiredText('the shift', limits.nameLength),
});
export const newWorkdaySchema = workdayFields.extend({ id: field.id, userId: z.uuid('Choose who works.') });
export const workdayChangeSchema = workdayFields.partial();

export const newCreditSchema = z.object({
  id: field.id,
  boothId: field.boothId,
  amountCents: field.cents.min(1, 'Enter an amount above zero.'),
  workdayId: field.id.nullish(),
});
