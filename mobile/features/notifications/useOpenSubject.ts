import type { Notification } from '@booth/core/mall/records';
import { useNavigation } from '@react-navigation/native';
import { useSelectBooth } from '@/hooks/useBoothScope';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useAppStore } from '@/hooks/useStore';
import { selectBoothScope } from '@/lib/store/boothScope';

/** Returns a function that shows what a notification is about, switching booths if the selected one would hide it. */
export function useOpenSubject() {
  const navigation = useNavigation();
  const store = useAppStore();
  const openTab = useOpenTab();
  const selectBooth = useSelectBooth();

  return ({ type, refId }: Pick<Notification, 'type' | 'refId'>) => {
    if (type === 'sale') return navigation.navigate('Celebration', { saleIds: [refId] });

    const { books } = store.getState().sync;
    const { selected } = selectBoothScope(store.getState());
    const ofBooth =
      books.row('payouts', refId) ?? books.row('rents', refId) ?? books.row('workCredits', refId);
    if (ofBooth) void selectBooth(ofBooth.boothId);
    else if (selected && selected.mallId !== books.row('workdays', refId)?.mallId) void selectBooth(null);
    openTab({ screen: type === 'schedule' ? 'Schedule' : 'Money' });
  };
}
