import { randomUUID } from 'node:crypto';
import type { Day } from '@booth/core/calendar';
import type { CommandOf } from '@booth/core/schemas/commands';
import type { Context } from '../../server/src/context';
import { storePhoto } from '../../server/src/photos/storePhoto';
import { CATALOGUE, SOURCES, type Find } from './catalogue';
import type { Dice } from './dice';
import { drawFind } from './drawFind';

const PHOTO_PIXELS = 640;

export type NextFind = (boothId: string, day: Day) => CommandOf<'item.create'>;

/** Stores a photo of each of the user's finds, and deals those finds out in a fixed, mixed order. */
export async function findsFor(
  context: Context,
  userId: string,
  luck: Dice,
  everyNth = 1,
): Promise<NextFind> {
  const finds = CATALOGUE.filter((_, index) => index % everyNth === 0);
  const photoUrls = await Promise.all(
    finds.map(async ([, , , shape, colour]) =>
      storePhoto(context, userId, randomUUID(), await drawFind(shape, colour, PHOTO_PIXELS)),
    ),
  );

  let dealt = 0;
  return (boothId, day) => {
    const index = (dealt++ * 11) % finds.length;
    const [title, dollars, tags, , , quantity = 1] = finds[index] as Find;
    const priceCents = Math.round((dollars * luck.between(85, 115)) / 100) * 100;
    return {
      type: 'item.create',
      id: randomUUID(),
      boothId,
      sku: `V${1000 + dealt}`,
      title,
      priceCents,
      taggedPriceCents: priceCents,
      costCents: luck.chance(0.07) ? null : Math.round((priceCents * luck.between(15, 40)) / 5000) * 50,
      tags: tags.split(', '),
      photoUrl: photoUrls[index],
      quantity,
      acquiredOn: day,
      source: luck.pick(SOURCES),
    };
  };
}
