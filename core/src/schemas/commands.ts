/**
 * The shape of every command: one intent, with ids made by the client and absolute values.
 * An update carries only the fields that changed, so two phones editing different fields both win.
 */
import { z } from 'zod';
import { limits } from '../limits';
import { currencies } from '../money';
import { expenseKinds, notificationTypes, reminderLeads, removalReasons } from '../records';
import * as field from './fields';

const command = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), id: field.id, ...shape });

const changed = <Shape extends z.ZodRawShape>(shape: Shape) => z.object(shape).partial().shape;

const boothFields = {
  name: field.requiredText('a booth name', limits.nameLength),
  label: field.optionalText('the location', limits.nameLength),
  commissionPct: field.percent.optional(),
  cardFeePct: field.percent.optional(),
};

const itemFields = {
  boothId: field.boothId,
  title: field.requiredText('a title', limits.titleLength),
  priceCents: field.cents,
  /** Blank asks for a generated one. */
  sku: field.sku.nullish(),
  description: field.optionalText('the description', limits.descriptionLength),
  costCents: field.cents.nullish(),
  originalPriceCents: field.cents.nullish(),
  taggedPriceCents: field.cents.nullish(),
  tags: field.tags.optional(),
  photoUrl: field.photoUrl.nullish(),
  quantity: field.units.optional(),
  acquiredOn: field.day.optional(),
  source: field.optionalText('the source', limits.titleLength),
};

const saleFields = {
  boothId: field.boothId,
  itemId: field.id.nullish(),
  freeTitle: field.optionalText('what was sold', limits.titleLength),
  priceCents: field.cents,
  feeCents: field.cents.optional(),
  costCents: field.cents.nullish(),
  quantity: field.units.optional(),
  paidByCard: z.boolean().optional(),
  soldAt: field.instant,
  returnedOn: field.day.nullish(),
  feeRefunded: z.boolean().optional(),
};

const expenseFields = {
  boothId: field.boothId,
  kind: z.enum(expenseKinds, 'Choose rent, supplies, travel or other.'),
  amountCents: field.cents,
  spentOn: field.day,
  note: field.optionalText('the note', limits.noteLength),
  monthly: z.boolean().optional(),
  endMonth: field.month.nullish(),
};

const statusProblem = 'Only a sale makes an item Sold. Choose Available in booth or Off booth.';

export const commandSchemas = {
  'profile.update': command(
    'profile.update',
    changed({
      currency: z.enum(currencies, `Choose one of ${currencies.join(', ')}.`),
      reminderEnabled: z.boolean(),
      reminderLead: z.enum(reminderLeads),
      pushTypes: z.partialRecord(z.enum(notificationTypes), z.boolean()),
    }),
  ),
  'notification.read': command('notification.read', {}),

  'booth.create': command('booth.create', boothFields),
  'booth.update': command('booth.update', changed({ ...boothFields, archived: z.boolean() })),

  'item.create': command('item.create', {
    ...itemFields,
    status: z.enum(['available', 'offBooth'], statusProblem).optional(),
    morePhotoUrls: z.array(field.photoUrl).max(limits.photosPerItem).optional(),
  }),
  /** `status` removes and restores. `photoUrl` picks the cover from the item's photos, or replaces it. */
  'item.update': command(
    'item.update',
    changed({
      ...itemFields,
      status: z.enum(['available', 'offBooth', 'removed'], statusProblem),
      removedReason: z.enum(removalReasons).nullable(),
      replacedSku: z.null(),
    }),
  ),
  'item.restock': command('item.restock', {
    restockId: field.id,
    units: field.units,
    addedOn: field.day.optional(),
  }),
  'item.addPhoto': command('item.addPhoto', { photoUrl: field.photoUrl }),
  'item.removePhoto': command('item.removePhoto', { photoUrl: field.photoUrl }),
  /** For an item entered by mistake. Unlike a removal, it leaves no trace in the reports. */
  'item.delete': command('item.delete', {}),

  'sale.create': command('sale.create', saleFields),
  /** `returnedOn` records a return, and null takes it back. */
  'sale.update': command('sale.update', changed(saleFields)),
  'sale.delete': command('sale.delete', {}),

  'expense.create': command('expense.create', expenseFields),
  'expense.update': command('expense.update', changed(expenseFields)),
  /** A monthly series' new amount from that month on; earlier months keep theirs. */
  'expense.changeAmount': command('expense.changeAmount', {
    fromMonth: field.month,
    amountCents: field.cents,
  }),
  'expense.delete': command('expense.delete', {}),
};

export type CommandType = keyof typeof commandSchemas;
export type CommandOf<Type extends CommandType> = z.infer<(typeof commandSchemas)[Type]>;
export type Command = CommandOf<CommandType>;

type CommandSchema = (typeof commandSchemas)[CommandType];

export const commandSchema = z.discriminatedUnion(
  'type',
  Object.values(commandSchemas) as [CommandSchema, ...CommandSchema[]],
);
