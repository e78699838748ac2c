import { randomInt } from 'node:crypto';
import { PAIRING_CODE_LENGTH } from '@booth/core/mall/schemas';
import type { PairingCode } from '@booth/core/mall/wire';
import type { Booth } from '@booth/core/records';
import { clearAlphabet } from '@booth/core/sku';
import { millisecondsInDay } from 'date-fns/constants';
import type { Db } from '../db/tables';
import { notAllowed, type Desk } from './desk';
import { readMallRow } from './mallRows';

const VALID_DAYS = 7;

const newCode = () =>
  Array.from({ length: PAIRING_CODE_LENGTH }, () => clearAlphabet[randomInt(clearAlphabet.length)]).join('');

export const boothIdsOf = ({ booth_ids }: { booth_ids: string }) => JSON.parse(booth_ids) as string[];

export const findCode = (db: Db, code: string) =>
  db.selectFrom('pairing_codes').selectAll().where('code', '=', code).executeTakeFirst();

export async function issueCode({ tx, mall, now }: Desk, chosenIds: readonly string[]): Promise<PairingCode> {
  const boothIds = [...new Set(chosenIds)];
  const booths: Booth[] = [];
  for (const id of boothIds) booths.push(await readMallRow(tx, mall.id, 'booths', id));
  const archived = booths.find((booth) => booth.archived);
  if (archived)
    throw notAllowed(`${archived.name} is archived. Add a new booth for a new vendor.`, 'boothIds');
  if (new Set(booths.flatMap(({ vendorUserId }) => vendorUserId ?? [])).size > 1) {
    throw notAllowed('These booths belong to different vendors. Make a code for each.', 'boothIds');
  }

  let code = newCode();
  while (await findCode(tx, code)) code = newCode();
  const expiresAt = new Date(now.getTime() + VALID_DAYS * millisecondsInDay).toISOString();
  await tx
    .insertInto('pairing_codes')
    .values({ code, mall_id: mall.id, booth_ids: JSON.stringify(boothIds), expires_at: expiresAt })
    .execute();
  return { code, boothIds, expiresAt };
}

export async function voidCodesFor({ tx, mall }: Desk, booths: readonly Booth[]): Promise<void> {
  for (const { id } of booths) {
    await tx
      .deleteFrom('pairing_codes')
      .where('mall_id', '=', mall.id)
      .where('used_by', 'is', null)
      .where('booth_ids', 'like', `%${id}%`)
      .execute();
  }
}
