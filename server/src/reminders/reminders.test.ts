import { expect, it, vi } from 'vitest';
import { accepted, create } from '../testing/books';
import { openMall } from '../testing/mall';
import { describeOnEachEngine } from '../testing/server';
import { doMallChores } from './mallChores';

describeOnEachEngine('workday reminders', (start) => {
  async function withWorkday(date: string, reminderLead: string) {
    const server = await start();
    const mall = await openMall(server);
    const { url, manager, staff, vendor } = mall;
    await accepted(vendor.patch('/me', { reminderEnabled: true, reminderLead }));
    for (const { id: userId } of [vendor, staff])
      await create(manager, `${url}/workdays`, { userId, date, shift: '10 to 2' });

    /** Two at once, as two server processes would. */
    async function mailsBy(moment: string) {
      server.clock.now = new Date(moment);
      await Promise.all([doMallChores(server.context), doMallChores(server.context)]);
      return server.mail.length;
    }
    return { ...server, ...mall, mailsBy };
  }

  it('go once at 18:00 mall time, on the evening that the clocks went back too', async () => {
    const { mailsBy, mail, vendor } = await withWorkday('2026-11-02', 'eveningBefore');
    expect(await mailsBy('2026-11-01T17:59:00-06:00')).toBe(0);
    expect(await mailsBy('2026-11-01T18:00:00-06:00')).toBe(1);
    expect(await mailsBy('2026-11-02T08:00:00-06:00')).toBe(1);
    expect(mail).toMatchObject([{ to: vendor.email, subject: 'Reminder: you work at elm mall tomorrow' }]);
  });

  it('go at 07:00 that morning, and again later if the mail server was down', async () => {
    const { mailsBy, context, clock } = await withWorkday('2026-03-20', 'sameDay');
    expect(await mailsBy('2026-03-19T19:00:00-05:00')).toBe(0);
    expect(await mailsBy('2026-03-20T06:59:00-05:00')).toBe(0);
    clock.now = new Date('2026-03-20T07:00:00-05:00');
    vi.spyOn(context.mailer, 'send').mockRejectedValueOnce(new Error('down'));
    await expect(doMallChores(context)).rejects.toThrow('could not be sent');
    expect(await mailsBy('2026-03-20T07:01:00-05:00')).toBe(1);
  });

  it('do not go while scheduling is off, or once the day has passed', async () => {
    const { mailsBy, manager, url } = await withWorkday('2026-03-20', 'eveningBefore');
    await accepted(manager.patch(url, { scheduleEnabled: false }));
    expect(await mailsBy('2026-03-19T18:00:00-05:00')).toBe(0);
    await accepted(manager.patch(url, { scheduleEnabled: true }));
    expect(await mailsBy('2026-03-21T00:00:00-05:00')).toBe(0);
  });
});
