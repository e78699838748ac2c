import { countOf } from '@booth/core/countOf';
import { following } from '@booth/core/following';
import { needsChecking } from '@booth/core/inventory/flags';
import type { Item } from '@booth/core/records';
import type { IconName } from '@/components/Icon';
import { useAppSelector } from '@/hooks/useStore';
import { selectWaitingCounts } from '@/lib/store/waiting';
import { linkTrouble } from './linkTrouble';

interface WaitingSummary {
  words: string;
  icon: IconName;
  count: number;
  /** False while all is well, which includes changes that are simply on their way. */
  needsNotice: boolean;
}

const countToCheck = following(
  (items: readonly Item[]) => items.filter(needsChecking).length,
  (last, gone, added) => last - gone + added,
);

const changes = (count: number) => countOf(count, 'change');

export function useWaitingSummary(): WaitingSummary {
  const { pending, failed } = useAppSelector(selectWaitingCounts);
  const trouble = useAppSelector(({ sync }) => linkTrouble[sync.link]);
  const unreadable = useAppSelector(({ sync }) => sync.hasUnreadableChanges);
  // Counting them reads every item, which the first screen must not wait for.
  const hasItemToCheck = useAppSelector(
    ({ sync }) => sync.link !== 'untried' && countToCheck(sync.books.list('items')) > 0,
  );
  const count = pending + failed;

  if (failed > 0 || unreadable) {
    const words = failed > 0 ? `${changes(failed)} not accepted` : 'Some changes cannot be read';
    return { words, icon: 'warning-outline', count: failed, needsNotice: true };
  }
  if (trouble) {
    const words = pending > 0 ? `${trouble.title}, ${changes(pending)} waiting` : trouble.title;
    return { words, icon: 'cloud-offline-outline', count, needsNotice: true };
  }
  if (hasItemToCheck)
    return { words: 'An item needs checking', icon: 'pricetag-outline', count, needsNotice: true };
  return pending > 0
    ? { words: `Sending ${changes(pending)}`, icon: 'cloud-upload-outline', count, needsNotice: false }
    : { words: 'Everything is synced', icon: 'cloud-done-outline', count, needsNotice: false };
}
