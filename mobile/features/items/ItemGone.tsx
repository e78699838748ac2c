import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function ItemGone() {
  return (
    <Screen title="Item">
      <EmptyState
        icon="help-circle-outline"
        title="This item is not here"
        hint="It was deleted, or it has not reached this phone yet."
      />
    </Screen>
  );
}
