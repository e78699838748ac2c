import { localDay } from '@booth/core/localTime';
import { findOrCreateUser } from '../../server/src/account/users';
import type { Context } from '../../server/src/context';
import { dice } from './dice';
import { fillMall } from './fillMall';
import { findsFor } from './finds';
import { liveThrough } from './liveThrough';
import { vendorYear } from './vendorYear';

export interface DemoAccount {
  email: string;
  description: string;
}

/** Fills an empty database through the same rules as any other write. */
export async function fillDemo(context: Context): Promise<DemoAccount[]> {
  const now = context.now();
  const luck = dice(20_140);
  const vendor = await context.write((tx) => findOrCreateUser(tx, 'vendor@example.com', now));
  const nextFind = await findsFor(context, vendor.id, luck);
  await liveThrough(context, vendor.id, vendorYear(localDay(now), nextFind, luck));

  return [
    { email: vendor.email, description: 'an independent vendor, with a year in two booths' },
    ...(await fillMall(context, luck)),
  ];
}
