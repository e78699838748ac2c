import { statusLabels } from '@booth/core/inventory/words';
import type { ItemStatus } from '@booth/core/records';
import type { IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/constants/colors';

export const statusLooks: Record<ItemStatus, { label: string; tone: Tone; icon: IconName }> = {
  available: { label: statusLabels.available, tone: 'green', icon: 'checkmark-circle-outline' },
  offBooth: { label: statusLabels.offBooth, tone: 'amber', icon: 'home-outline' },
  sold: { label: statusLabels.sold, tone: 'blue', icon: 'bag-check-outline' },
  removed: { label: statusLabels.removed, tone: 'slate', icon: 'archive-outline' },
};

export function StatusPill({ status }: { status: ItemStatus }) {
  return <Pill label={statusLooks[status].label} tone={statusLooks[status].tone} />;
}
