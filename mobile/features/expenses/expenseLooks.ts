import type { ExpenseKind } from '@booth/core/records';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/colors';

export const expenseLooks: Record<ExpenseKind, { icon: IconName; tone: Tone }> = {
  rent: { icon: 'storefront-outline', tone: 'accent' },
  supplies: { icon: 'cube-outline', tone: 'purple' },
  travel: { icon: 'car-outline', tone: 'blue' },
  other: { icon: 'receipt-outline', tone: 'slate' },
};
