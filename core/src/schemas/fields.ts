/** Each kind of input, with the message that a form and the API both show for it. */
import { z } from 'zod';
import { idPattern, wholeId } from '../ids';
import { limits } from '../limits';
import { amountProblems, groupThousands } from '../money';

const earliestDay = '1900-01-01';

export const id = z.string().regex(wholeId, 'An id must be a lower-case UUID.');

export const boothId = z.string('Choose a booth.').regex(wholeId, 'Choose a booth.');

const emailProblem = 'Enter an email address like name@example.com.';
/** One spelling for each address, so that capitals and stray spaces never make a second account. */
export const email = z
  .string(emailProblem)
  .trim()
  .toLowerCase()
  .max(254, emailProblem)
  .pipe(z.email(emailProblem));

export const photoUrl = z
  .string()
  .regex(new RegExp(`^/photos/${idPattern}$`), 'A photo must be one from this server.');

export const cents = z
  .number(amountProblems.unreadable)
  .min(0, amountProblems.negative)
  .max(limits.amountCents, amountProblems.tooLarge)
  .int('An amount must be whole cents.');

const percentProblem = 'Enter a percentage from 0 to 100.';
export const percent = z
  .number(percentProblem)
  .min(0, percentProblem)
  .max(100, percentProblem)
  .refine((value) => Number(value.toFixed(3)) === value, 'A percentage can have up to three decimals.');

const unitsProblem = `Enter a whole number from 1 to ${groupThousands(limits.quantity)}.`;
export const units = z.int(unitsProblem).min(1, unitsProblem).max(limits.quantity, unitsProblem);

const tooEarly = 'Choose a day after 1899.';
export const day = z.iso
  .date('Enter a real day, as YYYY-MM-DD.')
  .refine((text) => text >= earliestDay, tooEarly);

export const month = z.string().regex(/^(19|[2-9]\d)\d\d-(0[1-9]|1[0-2])$/, 'Enter a month, as YYYY-MM.');

export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a time with its offset, such as 2026-03-31T23:30:00-07:00.' })
  .max(40)
  .refine((text) => text >= earliestDay, tooEarly);

/** `what` names the field in a sentence: "a title". */
export function text(what: string, maxLength: number) {
  return z
    .string(`Enter ${what}.`)
    .trim()
    .max(maxLength, `Keep ${what} to ${groupThousands(maxLength)} characters or fewer.`)
    .refine((value) => !value.includes('\0'), `Remove the unreadable character from ${what}.`);
}

export const requiredText = (what: string, maxLength: number) =>
  text(what, maxLength).min(1, `Enter ${what}.`);

/** Blank and null both mean "none". */
export const optionalText = (what: string, maxLength: number) =>
  text(what, maxLength)
    .nullable()
    .overwrite((value) => value || null)
    .optional();

export const sku = text('a SKU', limits.skuLength).refine(
  (value) => !/[\p{Cc}\p{Cs}]/u.test(value),
  'A SKU must be one line of readable characters.',
);

export const tags = z
  .array(requiredText('a tag', limits.tagLength))
  .max(limits.tags, `An item can have up to ${limits.tags} tags.`);
