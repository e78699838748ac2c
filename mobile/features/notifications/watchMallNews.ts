/**
 * Turns the feed's notifications into alerts and celebrations, so that one sale gives one of each.
 * What arrives while the app is open is raised as a system notification. What arrived while it was away
 * is not, since the gateway may have shown it already: those sales are celebrated as the app opens,
 * along with any whose notification the vendor's permission held back.
 */
import type { Notification } from '@booth/core/mall/records';
import { onForeground } from '@/lib/device/lifecycle';
import { pushChannel } from '@/lib/device/pushChannel';
import type { PushEvent } from '@/lib/device/pushEvent';
import { keepValue } from '@/lib/store/keptSlice';
import type { AppStore } from '@/lib/store/store';
import { syncNow } from '@/lib/store/writes';
import { markRead } from './markRead';

export interface NewsScreens {
  open(event: PushEvent): void;
  /** False when the vendor is busy on another screen, and the celebration must wait. */
  celebrate(saleIds: string[]): boolean;
}

/** Ids of unread notifications: those this phone has dealt with, and those that it still owes a celebration. */
type IdList = 'news/seen' | 'news/owed';

/** Call it once the first sync has ended. Returns the function that stops it. */
export function watchMallNews({ getState, dispatch, subscribe }: AppStore, screens: NewsScreens): () => void {
  const books = () => getState().sync.books;
  const idsIn = (list: IdList) => getState().kept[list] as string[] | undefined;
  let isWatching = true;
  let catchUpsUnderWay = 0;
  let lastLookedAt: readonly Notification[] | undefined;

  function addTo(list: IdList, ids: string[]) {
    const stillUnread = idsIn(list)?.filter((id) => !books().row('notifications', id)?.readAt) ?? [];
    void dispatch(keepValue(list, [...stillUnread, ...ids]));
  }

  function takeUnseen(): Notification[] {
    lastLookedAt = books().list('notifications');
    const seen = new Set(idsIn('news/seen'));
    const unseen = lastLookedAt.filter(({ id, readAt }) => !readAt && !seen.has(id));
    if (unseen.length > 0 || !idsIn('news/seen'))
      addTo(
        'news/seen',
        unseen.map(({ id }) => id),
      );
    const [profile] = books().list('profiles');
    return unseen.filter(({ type }) => profile?.pushTypes[type]);
  }

  async function raise({ id, type, refId, title, message }: Notification) {
    const wasShown = await pushChannel.raise({ notificationId: id, type, refId }, { title, message });
    if (!wasShown && type === 'sale') addTo('news/owed', [id]);
  }

  function raiseArrivals() {
    if (catchUpsUnderWay > 0 || books().list('notifications') === lastLookedAt) return;
    for (const notification of takeUnseen()) void raise(notification);
  }

  async function catchUp() {
    catchUpsUnderWay += 1;
    await dispatch(syncNow());
    catchUpsUnderWay -= 1;
    if (!isWatching) return;
    const missedSales = takeUnseen().filter(({ type }) => type === 'sale');
    if (missedSales.length > 0)
      addTo(
        'news/owed',
        missedSales.map(({ id }) => id),
      );

    const owed = (idsIn('news/owed') ?? [])
      .flatMap((id) => books().row('notifications', id) ?? [])
      // Word of a deleted sale is nothing to celebrate.
      .filter(({ readAt, refId }) => !readAt && books().row('sales', refId));
    if (owed.length === 0 || !screens.celebrate(owed.map(({ refId }) => refId))) return;
    // Read on every phone, so that no other one celebrates them again.
    await dispatch(markRead(owed.map(({ id }) => id)));
  }

  async function openTapped(event: PushEvent) {
    addTo('news/seen', [event.notificationId]);
    screens.open(event);
    // A push that started the app is ahead of the feed.
    if (!books().row('notifications', event.notificationId)) await dispatch(syncNow());
    await dispatch(markRead([event.notificationId]));
  }

  // All that a phone's first sync brought is history.
  if (!idsIn('news/seen')) takeUnseen();
  void catchUp();
  const stops = [
    subscribe(raiseArrivals),
    onForeground(() => void catchUp()),
    pushChannel.onReceive(() => void dispatch(syncNow())),
    pushChannel.onOpen((event) => void openTapped(event)),
  ];
  return () => {
    isWatching = false;
    for (const stop of stops) stop();
  };
}
