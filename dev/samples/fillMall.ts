import { randomUUID } from 'node:crypto';
import { addDays, addMonths, lastDayOf, monthOf, type Day } from '@booth/core/calendar';
import type { Rent } from '@booth/core/mall/records';
import { findOrCreateUser } from '../../server/src/account/users';
import type { Context } from '../../server/src/context';
import { runCommands } from '../../server/src/ledger/run';
import { readRows } from '../../server/src/ledger/read';
import { addBooth } from '../../server/src/malls/booths';
import { boothAccount } from '../../server/src/malls/consoleViews';
import { createMall } from '../../server/src/malls/createMall';
import { Desk } from '../../server/src/malls/desk';
import { mallDay } from '../../server/src/malls/mallTime';
import { appoint, changeSettings } from '../../server/src/malls/members';
import { redeem } from '../../server/src/malls/pairing';
import { issueCode } from '../../server/src/malls/pairingCodes';
import { postPayout } from '../../server/src/malls/payouts';
import { changeRent, grantCredit, setRent } from '../../server/src/malls/rent';
import { runAtTill } from '../../server/src/malls/till';
import { addWorkday } from '../../server/src/malls/workdays';
import type { Dice } from './dice';
import type { DemoAccount } from './fillDemo';
import { findsFor } from './finds';
import { liveThrough } from './liveThrough';

const MANAGER = 'manager@example.com';
const STAFF = 'staff@example.com';
const VENDOR = 'connected@example.com';
const FINDS = 26;
const SOLD = 16;

/** A mall in this machine's time zone, three months after a vendor paired with two of its booths. */
export async function fillMall(context: Context, luck: Dice): Promise<DemoAccount[]> {
  const now = context.now();
  const { timeZone: timezone } = new Intl.DateTimeFormat().resolvedOptions();
  const mall = await createMall(context, {
    name: 'Riverbend Antique Mall',
    timezone,
    defaultFeePct: 12,
    managerEmail: MANAGER,
  });
  const today = mallDay(mall, now);
  const thisMonth = monthOf(today);
  const opening = `${addMonths(thisMonth, -3)}-01`;
  const on = <Result>(day: Day, change: (desk: Desk) => Promise<Result>) => {
    const moment = new Date(Math.min(new Date(`${day}T14:30`).getTime(), now.getTime()));
    return context.write(async (tx) => change(await Desk.open(tx, mall.id, moment)));
  };

  const vendor = await context.write((tx) => findOrCreateUser(tx, VENDOR, now));
  const newBooth = (name: string, label: string) =>
    on(opening, (desk) => addBooth(desk, { id: randomUUID(), name, label }));
  const [booth, showcase, vacant] = [
    await newBooth('Booth 7', 'Front room'),
    await newBooth('Case 22', 'By the stairs'),
    await newBooth('Booth 31', 'Upstairs'),
  ];
  const staff = await on(opening, async (desk) => {
    await redeem(desk.tx, vendor.id, (await issueCode(desk, [booth.id, showcase.id])).code, desk.now);
    const member = await appoint(desk, { email: STAFF, role: 'staff' });
    await changeSettings(desk, { scheduleEnabled: true, workCreditsEnabled: true });
    return member;
  });

  const nextFind = await findsFor(context, vendor.id, luck, 2);
  const finds = Array.from({ length: FINDS }, (_, index) =>
    nextFind(index % 3 === 2 ? showcase.id : booth.id, opening),
  );
  await liveThrough(
    context,
    vendor.id,
    finds.map((find) => [opening, find]),
  );
  for (const [index, { id: itemId, boothId, priceCents }] of finds.slice(0, SOLD).entries()) {
    await on(addDays(today, -5 * index), (desk) =>
      runAtTill(desk, staff, {
        type: 'sale.create',
        id: randomUUID(),
        boothId,
        itemId,
        priceCents,
        soldAt: desk.at,
      }),
    );
  }

  for (const offset of [-16, -2, 1, 9, 23]) {
    const date = addDays(today, offset);
    await on(addDays(today, -20), async (desk) => {
      const workday = await addWorkday(desk, {
        id: randomUUID(),
        userId: vendor.id,
        date,
        shift: '10 am to 2 pm',
      });
      await addWorkday(desk, { id: randomUUID(), userId: staff.userId, date, shift: '1 pm to 6 pm' });
      if (offset < 0)
        await grantCredit(desk, {
          id: randomUUID(),
          boothId: booth.id,
          amountCents: 2_500,
          workdayId: workday.id,
        });
    });
  }

  for (const [{ id: boothId }, amountCents] of [
    [booth, 16_000],
    [showcase, 6_500],
  ] as const) {
    for (const offset of [-3, -2, -1, 0]) {
      const periodMonth = addMonths(thisMonth, offset);
      const rent = await on(`${periodMonth}-01`, (desk) =>
        setRent(desk, { boothId, periodMonth, amountCents, dueDate: lastDayOf(periodMonth) }),
      );
      if (offset < 0) await on(`${addMonths(periodMonth, 1)}-01`, (desk) => settleMonth(desk, rent));
      else if (boothId === booth.id)
        await on(today, (desk) => changeRent(desk, rent.id, { creditsAppliedCents: 2_500 }));
    }
  }

  const old = (await readRows(context.db, vendor.id, 'notifications')).filter(
    ({ createdAt }) => createdAt < addDays(today, -3),
  );
  await context.write((tx) =>
    runCommands(
      tx,
      { userId: vendor.id, now },
      old.map(({ id }) => ({ type: 'notification.read', id })),
    ),
  );
  const { code } = await on(today, (desk) => issueCode(desk, [vacant.id]));

  return [
    { email: VENDOR, description: `a vendor with two booths at ${mall.name}` },
    { email: STAFF, description: `its staff; try selling SKU ${finds.at(-1)?.sku}` },
    { email: MANAGER, description: `its manager; the pairing code for ${vacant.name} is ${code}` },
  ];
}

async function settleMonth(desk: Desk, { id, boothId, periodMonth }: Rent): Promise<void> {
  await changeRent(desk, id, { paid: true });
  const { months } = await boothAccount(desk.tx, desk.mall.id, boothId);
  const sold = months.find(({ month }) => month === periodMonth);
  if (!sold?.saleCount) return;
  const amountCents = sold.salesCents - sold.feeCents;
  await postPayout(desk, {
    id: randomUUID(),
    boothId,
    periodMonth,
    amountCents,
    paidAt: desk.today,
    note: 'Check at the front desk',
  });
}
