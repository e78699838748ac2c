import type { Mall, Notification } from '@booth/core/mall/records';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { parseRows } from '../ledger/read';
import { Desk } from '../malls/desk';
import { mallRecords, readMalls } from '../malls/mallRows';
import { mallDay } from '../malls/mallTime';
import { changeRent } from '../malls/rent';
import { push } from '../notifications/push';
import { dueReminders, sendOnce } from './workdayReminders';

/** What the passing of time brings about. Safe to run at any moment, in any number of processes. */
export async function doMallChores(context: Context, stopping?: AbortSignal): Promise<void> {
  const failures: unknown[] = [];
  const noteFailure = (error: unknown) => failures.push(error);
  for (const mall of await readMalls(context.db)) {
    await markOverdueRent(context, mall).catch(noteFailure);
    for (const [workday, mail] of await dueReminders(context, mall)) {
      if (stopping?.aborted) return;
      await sendOnce(context, workday, mail).catch(noteFailure);
    }
  }
  if (failures.length > 0) throw new Error('Some reminders could not be sent.', { cause: failures[0] });
}

/** Phones have no time-zone tables, so the server tells them when the mall's day has turned. */
async function markOverdueRent(context: Context, mall: Mall): Promise<void> {
  const now = context.now();
  const pastDue = (db: Db) => mallRecords(db, mall.id, 'rents').where('mall_key', '<', mallDay(mall, now));
  // One rent a transaction, because feeds locked one after another could deadlock with another mall's.
  const notifications: Notification[] = [];
  for (const { id } of parseRows<'rents'>(await pastDue(context.db).execute())) {
    const told = await context.write(async (tx) => {
      const desk = await Desk.open(tx, mall.id, now);
      if (await pastDue(tx).where('id', '=', id).executeTakeFirst()) await changeRent(desk, id, {});
      return desk.notifications;
    });
    notifications.push(...told);
  }
  await push(context, notifications);
}
