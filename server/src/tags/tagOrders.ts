import { formatMoney } from '@booth/core/money';
import type { Booth } from '@booth/core/records';
import { planTags, tagLimits, tooManyTags } from '@booth/core/tags/plan';
import type { TagsRequest } from '@booth/core/tags/requests';
import type { Db } from '../db/tables';
import { RequestRefused, notFound } from '../errors';
import { readProfile, readRows, readRowsById } from '../ledger/read';
import type { TagOrder } from './tagSheets';

/** A connected mall's till knows a booth by its name. A vendor's own name for theirs means nothing to a cashier. */
const boothOnTag = ({ mallId, label, name }: Booth) =>
  mallId && label ? `${name} · ${label}` : (label ?? name);

/** What goes on each tag, in the order asked for. */
export async function readTagOrders(db: Db, userId: string, request: TagsRequest): Promise<TagOrder[]> {
  const itemIds = [...new Set(request.itemIds)];
  const found = new Map((await readRowsById(db, userId, 'items', itemIds)).map((item) => [item.id, item]));
  if (found.size < itemIds.length) throw notFound('item');

  const { tagged, tagCount } = planTags(
    itemIds.flatMap((id) => found.get(id) ?? []),
    request.onePerUnit,
  );
  if (tagCount > tagLimits.tagsAtOnce) throw new RequestRefused(422, 'over_limit', tooManyTags, 'itemIds');
  if (tagCount === 0) {
    throw new RequestRefused(
      422,
      'nothing_to_tag',
      'Only items in stock and with a price get tags.',
      'itemIds',
    );
  }

  const { currency } = await readProfile(db, userId);
  const booths = await readRows(db, userId, 'booths');
  const boothLabels = new Map(booths.map((booth) => [booth.id, boothOnTag(booth)]));
  return tagged.map(({ item: { id, boothId, title, sku, priceCents }, copies }) => ({
    itemId: id,
    priceCents,
    copies,
    words: {
      boothLabel: boothLabels.get(boothId) ?? '',
      title,
      sku,
      price: formatMoney(priceCents, currency),
    },
  }));
}
