import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '@/hooks/useStore';
import { useOpenSubject } from './useOpenSubject';
import { usePushToken } from './usePushToken';
import { watchMallNews } from './watchMallNews';

/** Draws nothing. Mount it beside the navigator, for a mall's active member whose first sync has ended. */
export default function MallNews() {
  const store = useAppStore();
  const navigation = useNavigation();
  usePushToken();

  const open = useEffectEvent(useOpenSubject());
  const celebrate = useEffectEvent((saleIds: string[]) => {
    const isOnTabs = !navigation.getState()?.index;
    if (isOnTabs) navigation.navigate('Celebration', { saleIds });
    return isOnTabs;
  });
  useEffect(
    () => watchMallNews(store, { open: (event) => open(event), celebrate: (saleIds) => celebrate(saleIds) }),
    [store],
  );
  return null;
}
