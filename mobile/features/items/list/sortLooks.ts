import type { SortOrder } from '@booth/core/inventory/sort';
import type { IconName } from '@/components/Icon';

export const sortLooks: Record<SortOrder, { title: string; hint: string; icon: IconName }> = {
  newest: { title: 'Newest', hint: 'Last added first', icon: 'sparkles-outline' },
  oldest: { title: 'Oldest', hint: 'Found longest ago first', icon: 'hourglass-outline' },
  cheapest: { title: 'Lowest price', hint: 'Low to high', icon: 'trending-up' },
  dearest: { title: 'Highest price', hint: 'High to low', icon: 'trending-down' },
  title: { title: 'Title', hint: 'A to Z', icon: 'text-outline' },
};
