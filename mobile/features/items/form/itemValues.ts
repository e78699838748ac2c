/** Between what is typed in the item form and the commands that save it. */
import type { Day } from '@booth/core/calendar';
import { priceBeforeMarkdown } from '@booth/core/inventory/markdown';
import { noTags, tagsOf, type TypedTags } from '@booth/core/inventory/tags';
import { plainAmount } from '@booth/core/money';
import { photoUrlsOf } from '@booth/core/photos';
import type { Item } from '@booth/core/records';
import type { Command } from '@booth/core/schemas/commands';
import { isInStock } from '@booth/core/stock';
import { changedFields } from '@/lib/forms/changedFields';
import type { FieldReader } from '@/lib/forms/fieldReader';

/** Kept as changes rather than as a list, so that a photo added on another phone meanwhile survives. */
export interface PhotoChanges {
  added: string[];
  dropped: string[];
  cover: string | null;
}

export interface ItemValues {
  boothId: string | null;
  photo: PhotoChanges;
  title: string;
  price: string;
  cost: string;
  status: 'available' | 'offBooth';
  description: string;
  tags: TypedTags;
  quantity: number;
  sku: string;
  source: string;
  acquiredOn: Day;
}

const noPhotoChanges: PhotoChanges = { added: [], dropped: [], cover: null };

export function valuesOf(item: Item | undefined, today: Day): ItemValues {
  return {
    boothId: item?.boothId ?? null,
    photo: noPhotoChanges,
    title: item?.title ?? '',
    // An item that still needs its price starts with the field clear.
    price: item && item.priceCents > 0 ? plainAmount(item.priceCents) : '',
    cost: item && item.costCents !== null ? plainAmount(item.costCents) : '',
    status: item?.status === 'offBooth' ? 'offBooth' : 'available',
    description: item?.description ?? '',
    tags: { ...noTags, chosen: item?.tags ?? [] },
    quantity: item?.quantity ?? 1,
    sku: item?.sku ?? '',
    source: item?.source ?? '',
    acquiredOn: item?.acquiredOn ?? today,
  };
}

/** A duplicate is a new find: one unit, found today, at the full price and under a SKU of its own. */
export const valuesOfCopy = (original: Item, today: Day): ItemValues => ({
  ...valuesOf({ ...original, priceCents: priceBeforeMarkdown(original) ?? original.priceCents }, today),
  photo: { ...noPhotoChanges, added: photoUrlsOf(original) },
  quantity: 1,
  sku: '',
  acquiredOn: today,
});

/** The cover first. */
export function photosWith(item: Item | undefined, { added, dropped, cover }: PhotoChanges): string[] {
  const kept = [...new Set([...(item ? photoUrlsOf(item) : []), ...added])].filter(
    (url) => !dropped.includes(url),
  );
  return [...kept.filter((url) => url === cover), ...kept.filter((url) => url !== cover)];
}

function readFields(values: ItemValues, read: FieldReader, needsPrice: boolean) {
  const title = values.title.trim();
  if (title === '') read.fail('title', 'Enter a title.');
  return {
    title,
    priceCents: needsPrice
      ? read.amount('priceCents', values.price, 'Enter a price, or 0 to price it later.')
      : (read.optionalAmount('priceCents', values.price) ?? 0),
    costCents: read.optionalAmount('costCents', values.cost),
    description: values.description.trim(),
    tags: tagsOf(values.tags),
    quantity: values.quantity,
    sku: values.sku.trim(),
    source: values.source.trim(),
    acquiredOn: values.acquiredOn,
  };
}

export function commandToAdd(id: string, values: ItemValues, read: FieldReader): Command {
  if (values.boothId === null) read.fail('boothId', 'Choose the booth that this find goes to.');
  const [photoUrl, ...morePhotoUrls] = photosWith(undefined, values.photo);
  const fields = readFields(values, read, true);
  return {
    type: 'item.create',
    id,
    boothId: values.boothId ?? '',
    status: values.status,
    photoUrl,
    morePhotoUrls,
    ...fields,
  };
}

export function commandsToEdit(item: Item, values: ItemValues, read: FieldReader): Command[] {
  const { id } = item;
  const had = photoUrlsOf(item);
  const wanted = photosWith(item, values.photo);
  const fields = readFields(values, read, item.priceCents > 0);
  const isAtFullPrice = fields.priceCents >= (item.originalPriceCents ?? 0);
  const changed = changedFields(item, {
    ...fields,
    ...(isInStock(item) && { status: values.status }),
    ...(isAtFullPrice && { originalPriceCents: null }),
    ...(values.photo.cover !== null && values.photo.cover === wanted[0] && { photoUrl: values.photo.cover }),
  });
  return [
    ...had
      .filter((url) => !wanted.includes(url))
      .map((photoUrl): Command => ({ type: 'item.removePhoto', id, photoUrl })),
    ...wanted
      .filter((url) => !had.includes(url))
      .map((photoUrl): Command => ({ type: 'item.addPhoto', id, photoUrl })),
    ...(Object.keys(changed).length > 0 ? [{ type: 'item.update', id, ...changed } as const] : []),
  ];
}
