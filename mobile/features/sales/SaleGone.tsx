import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function SaleGone() {
  return (
    <Screen title="Sale">
      <EmptyState
        icon="receipt-outline"
        title="This sale was deleted"
        hint="It no longer counts in your totals."
      />
    </Screen>
  );
}
