import type { Day, Instant } from '@booth/core/calendar';
import { localDay } from '@booth/core/localTime';
import type { Mall } from '@booth/core/mall/records';
import { TZDate } from '@date-fns/tz';

/** The moment as the clock on the mall's wall shows it. */
export const mallClock = ({ timezone }: Mall, moment: Date | Instant) =>
  new TZDate(new Date(moment), timezone);

export const mallDay = (mall: Mall, moment: Date | Instant): Day => localDay(mallClock(mall, moment));
