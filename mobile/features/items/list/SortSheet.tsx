import { sortOrders, type SortOrder } from '@booth/core/inventory/sort';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { sortLooks } from './sortLooks';

interface SortSheetProps {
  value: SortOrder;
  onChange: (order: SortOrder) => void;
  onClose: () => void;
}

export function SortSheet({ value, onChange, onClose }: SortSheetProps) {
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <Stack role="radiogroup" aria-label="Sort by">
        {sortOrders.map((order) => (
          <OptionRow
            key={order}
            {...sortLooks[order]}
            selected={order === value}
            onPress={() => {
              onClose();
              onChange(order);
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
