import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

// Otherwise a record just added would sit out of sight above the first row.
const keepingNoPosition = { disabled: true };
// The list measures between batches, so two rows at a time would lay the screen out five times.
const aScreenfulAtOnce = { initialDrawBatchSize: 8 };

/** Every long list: it draws only the rows in view, and a tap goes through with the keyboard open. */
export function List<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={keepingNoPosition}
      overrideProps={aScreenfulAtOnce}
      {...props}
    />
  );
}
