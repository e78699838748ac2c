import { addDays } from '@booth/core/calendar';
import { formatDay } from '@booth/core/localTime';
import type { Mall, Workday } from '@booth/core/mall/records';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../context';
import { readRows } from '../ledger/read';
import type { Mail } from '../mail/mailer';
import { readMembership } from '../malls/mallRows';
import { mallClock, mallDay } from '../malls/mallTime';
import { readWorkdays } from '../malls/workdays';

const EVENING_HOUR = 18;
const MORNING_HOUR = 7;
/** Longer than a mail server is waited for. A process that dies while sending gives way after this. */
const CLAIM_MINUTES = 15;

/** The reminders whose hour has come, for days that have not passed. Some may have been sent already. */
export async function dueReminders({ db, now }: Context, mall: Mall): Promise<[Workday, Mail][]> {
  if (!mall.scheduleEnabled) return [];
  const moment = now();
  const today = mallDay(mall, moment);
  const hour = mallClock(mall, moment).getHours();

  const due: [Workday, Mail][] = [];
  for (const workday of await readWorkdays(db, mall.id, {
    from: today,
    to: addDays(today, hour >= EVENING_HOUR ? 1 : 0),
  })) {
    const [profile] = await readRows(db, workday.userId, 'profiles');
    const isToday = workday.date === today;
    if (!profile?.reminderEnabled) continue;
    if (profile.reminderLead === 'sameDay' && !(isToday && hour >= MORNING_HOUR)) continue;
    if ((await readMembership(db, mall.id, workday.userId))?.status !== 'active') continue;

    const when = isToday ? 'today' : 'tomorrow';
    const text = [
      `You are scheduled to work at ${mall.name} ${when}, ${formatDay(workday.date)}.`,
      `Shift: ${workday.shift}`,
      'You can change or turn off these reminders under Account in Booth Vendor Sales.',
    ].join('\n\n');
    due.push([workday, { to: profile.email, subject: `Reminder: you work at ${mall.name} ${when}`, text }]);
  }
  return due;
}

/** Only the process that claims a reminder sends it. One that fails is free to be tried again. */
export async function sendOnce(
  { write, mailer, now }: Context,
  { id, date }: Workday,
  mail: Mail,
): Promise<void> {
  const at = now().toISOString();
  const claim = { claimed_until: addMinutes(at, CLAIM_MINUTES).toISOString() };
  const { numInsertedOrUpdatedRows: isClaimed } = await write((tx) =>
    tx
      .insertInto('reminders')
      .values({ workday_id: id, date, ...claim })
      .onConflict((conflict) =>
        conflict
          .columns(['workday_id', 'date'])
          .doUpdateSet(claim)
          .where('reminders.claimed_until', '<=', at),
      )
      .executeTakeFirstOrThrow(),
  );
  if (!isClaimed) return;

  const endClaim = (claimed_until: string | null) =>
    write((tx) =>
      tx
        .updateTable('reminders')
        .set({ claimed_until })
        .where('workday_id', '=', id)
        .where('date', '=', date)
        .execute(),
    );
  try {
    await mailer.send(mail);
  } catch (error) {
    await endClaim(at);
    throw error;
  }
  await endClaim(null);
}
