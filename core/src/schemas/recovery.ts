/** Whole rows, as a phone hands them back after a restore. They are held to the same limits as commands. */
import { z } from 'zod';
import { limits } from '../limits';
import { currencies } from '../money';
import { expenseKinds, itemStatuses, notificationTypes, reminderLeads, removalReasons } from '../records';
import type { RecoverableChange } from '../wire';
import * as field from './fields';

const count = z.int().min(0);
const textOrNull = (maxLength: number) => field.text('the text', maxLength).nullable();

const change = <Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) =>
  z.object({
    kind: z.literal(kind),
    row: z.object({
      id: field.id,
      version: count,
      createdAt: field.instant,
      updatedAt: field.instant,
      deletedAt: field.instant.nullable(),
      ...shape,
    }),
  });

export const recoverableChange = z.discriminatedUnion('kind', [
  change('profiles', {
    email: z.string(),
    currency: z.enum(currencies),
    reminderEnabled: z.boolean(),
    reminderLead: z.enum(reminderLeads),
    pushTypes: z.record(z.enum(notificationTypes), z.boolean()),
  }),
  change('booths', {
    name: field.requiredText('a booth name', limits.nameLength),
    label: textOrNull(limits.nameLength),
    mallId: z.null(),
    vendorUserId: field.id,
    archived: z.boolean(),
    commissionPct: field.percent,
    cardFeePct: field.percent,
  }),
  change('items', {
    boothId: field.id,
    sku: field.sku,
    replacedSku: field.sku.nullable(),
    title: field.requiredText('a title', limits.titleLength),
    description: textOrNull(limits.descriptionLength),
    priceCents: field.cents,
    costCents: field.cents.nullable(),
    originalPriceCents: field.cents.nullable(),
    taggedPriceCents: field.cents.nullable(),
    tags: field.tags,
    photoUrl: field.photoUrl.nullable(),
    morePhotoUrls: z.array(field.photoUrl).max(limits.photosPerItem - 1),
    status: z.enum(itemStatuses),
    quantity: field.units,
    restocks: z
      .array(z.object({ id: field.id, addedOn: field.day, units: field.units }))
      .max(limits.restocksPerItem),
    unitsSold: count,
    removals: z.array(z.object({ removedOn: field.day, units: count })),
    removedAt: field.instant.nullable(),
    removedReason: z.enum(removalReasons).nullable(),
    acquiredOn: field.day,
    source: textOrNull(limits.titleLength),
  }),
  change('sales', {
    boothId: field.id,
    itemId: field.id.nullable(),
    freeTitle: textOrNull(limits.titleLength),
    priceCents: field.cents,
    feeCents: field.cents,
    costCents: field.cents.nullable(),
    quantity: field.units,
    paidByCard: z.boolean(),
    soldAt: field.instant,
    soldOn: field.day,
    source: z.literal('self'),
    recordedBy: field.id,
    returnedOn: field.day.nullable(),
    feeRefunded: z.boolean(),
  }),
  change('expenses', {
    boothId: field.id,
    kind: z.enum(expenseKinds),
    amountCents: field.cents,
    spentOn: field.day,
    note: textOrNull(limits.noteLength),
    monthly: z.boolean(),
    endMonth: field.month.nullable(),
    amountChanges: z.array(z.object({ fromMonth: field.month, amountCents: field.cents })),
  }),
]) satisfies z.ZodType<RecoverableChange>;
