import { patched } from '@booth/core/commands/run';
import type { boothChangeSchema, newBoothSchema } from '@booth/core/mall/schemas';
import type { MallBooth } from '@booth/core/mall/wire';
import { newRow, type Booth } from '@booth/core/records';
import type { z } from 'zod';
import { refusalError } from '../errors';
import { createFeed } from '../ledger/lockFeeds';
import { notAllowed, type Desk } from './desk';
import { feedIdOf, readMallRow } from './mallRows';
import { voidCodesFor } from './pairingCodes';

export const mallBoothOf = ({ id, name, label, archived, vendorUserId }: Booth): MallBooth => ({
  id,
  name,
  label,
  archived,
  vendorUserId,
});

export async function addBooth(
  desk: Desk,
  { id, name, label }: z.infer<typeof newBoothSchema>,
): Promise<MallBooth> {
  if (!(await createFeed(desk.tx, id))) {
    throw refusalError({ code: 'already_exists', message: 'That booth is already saved.', field: 'id' });
  }
  const booth: Booth = {
    ...newRow(id, desk.at),
    name,
    label: label ?? null,
    mallId: desk.mall.id,
    vendorUserId: null,
    archived: false,
    commissionPct: 0,
    cardFeePct: 0,
  };
  return mallBoothOf(await desk.save(id, 'booths', booth));
}

export async function changeBooth(
  desk: Desk,
  id: string,
  change: z.infer<typeof boothChangeSchema>,
): Promise<MallBooth> {
  const booth = patched(await readMallRow(desk.tx, desk.mall.id, 'booths', id), change);
  if (booth.archived) await voidCodesFor(desk, [booth]);
  await desk.edit(feedIdOf(booth), (feed) => {
    if (feed.closed && !booth.archived) {
      throw notAllowed('This booth’s vendor has deleted their account. Add a new booth instead.', 'archived');
    }
    feed.put({ kind: 'booths', row: { ...booth, updatedAt: desk.at } });
  });
  return mallBoothOf(booth);
}
