import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { inIdleTurns } from '@/lib/idleTurns';
import { itemsTab } from '../main/items/routes';
import { moneyTab } from '../main/money/routes';

/** Draws the other everyday tabs out of sight after a start, so that the first tap on one only uncovers it. */
export function useTabsDrawnAhead(navigation: BottomTabBarProps['navigation']) {
  useEffect(
    () =>
      inIdleTurns([
        () => itemsTab.preload().then(() => navigation.preload('Items')),
        () => moneyTab.preload().then(() => navigation.preload('Money')),
      ]),
    [navigation],
  );
}
