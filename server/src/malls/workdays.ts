import type { DayRange } from '@booth/core/calendar';
import { patched } from '@booth/core/commands/run';
import { formatDay } from '@booth/core/localTime';
import type { Workday } from '@booth/core/mall/records';
import type { newWorkdaySchema, workdayChangeSchema } from '@booth/core/mall/schemas';
import { newRow } from '@booth/core/records';
import type { z } from 'zod';
import type { Db } from '../db/tables';
import { parseRows } from '../ledger/read';
import { notAllowed, type Desk } from './desk';
import { mallRecords, readMallRow, readMembership } from './mallRows';

export async function readWorkdays(db: Db, mallId: string, { from, to }: DayRange): Promise<Workday[]> {
  const inRange = mallRecords(db, mallId, 'workdays')
    .where('mall_key', '>=', from)
    .where('mall_key', '<=', to);
  return parseRows<'workdays'>(await inRange.orderBy('mall_key').orderBy('id').execute());
}

function saveWorkday(desk: Desk, workday: Workday, title: string): Promise<Workday> {
  const message = () => `${formatDay(workday.date)} at ${desk.mall.name}: ${workday.shift}`;
  return desk.save(workday.userId, 'workdays', workday, {
    type: 'schedule',
    refId: workday.id,
    title,
    message,
  });
}

function requireSchedule({ mall }: Desk): void {
  if (!mall.scheduleEnabled) throw notAllowed('Scheduling is off. Turn it on in the mall’s settings first.');
}

export async function addWorkday(desk: Desk, input: z.infer<typeof newWorkdaySchema>): Promise<Workday> {
  requireSchedule(desk);
  const member = await readMembership(desk.tx, desk.mall.id, input.userId);
  if (member?.status !== 'active') throw notAllowed('Choose a current member of the mall.', 'userId');
  return saveWorkday(desk, { ...newRow(input.id, desk.at), ...input, mallId: desk.mall.id }, 'New workday');
}

export async function changeWorkday(
  desk: Desk,
  id: string,
  change: z.infer<typeof workdayChangeSchema>,
): Promise<Workday> {
  const workday = await readMallRow(desk.tx, desk.mall.id, 'workdays', id);
  requireSchedule(desk);
  const changed = patched(workday, change);
  const isMoved = changed.date !== workday.date;
  return saveWorkday(
    desk,
    changed,
    isMoved ? `Workday moved from ${formatDay(workday.date)}` : 'Workday changed',
  );
}

export async function cancelWorkday(desk: Desk, id: string): Promise<Workday> {
  const workday = await readMallRow(desk.tx, desk.mall.id, 'workdays', id);
  return saveWorkday(desk, { ...workday, deletedAt: desk.at }, 'Workday cancelled');
}
