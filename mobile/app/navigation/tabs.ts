import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/colors';
import type { TabRoutes } from './routes';

export const tabLooks: Record<keyof TabRoutes, { icon: IconName; activeIcon: IconName; tone: Tone }> = {
  Sales: { icon: 'receipt-outline', activeIcon: 'receipt', tone: 'accent' },
  Items: { icon: 'pricetags-outline', activeIcon: 'pricetags', tone: 'purple' },
  Money: { icon: 'wallet-outline', activeIcon: 'wallet', tone: 'green' },
  Schedule: { icon: 'calendar-outline', activeIcon: 'calendar', tone: 'blue' },
  Mall: { icon: 'business-outline', activeIcon: 'business', tone: 'amber' },
};
