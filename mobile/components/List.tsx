import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

// Otherwise a record just added would sit out of sight above the first row.
const keepingNoPosition = { disabled: true };
// The list measures between batches, so two rows at a time would lay the screen out five times.
const aScreenfulAtOnce = { initialDrawBatchSize: 8 };
const fullDrawDistance = 400;
const drawDistancePerScroll = 80;
/** Longer than the gap between two keys of a search. */
const restMs = 600;

interface ListProps<Row> extends Omit<FlashListProps<Row>, 'onScroll'> {
  /** Names what the rows answer, such as a search and a sort order. A new one takes the list back to its top. */
  question?: string;
}

/**
 * A long list. Rows are reused, so none may hold a text field.
 *
 * A new answer draws only the rows in view, since each row out of sight would delay it as much as
 * one in sight. Those beyond follow after a rest, or a few at a time as the list scrolls.
 */
export function List<Row>({ question = '', ...props }: ListProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const isScrolled = useRef(false);
  const [drawDistance, setDrawDistance] = useState(0);
  const [lastQuestion, setLastQuestion] = useState(question);
  if (question !== lastQuestion) {
    setLastQuestion(question);
    setDrawDistance(0);
  }

  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToTop({ animated: false });
    const timer = setTimeout(() => setDrawDistance(fullDrawDistance), restMs);
    return () => clearTimeout(timer);
  }, [question]);

  return (
    <FlashList
      ref={list}
      // A tap goes through with the keyboard open.
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={keepingNoPosition}
      overrideProps={aScreenfulAtOnce}
      drawDistance={drawDistance}
      // Spare rows are drawn again with the rest.
      maxItemsInRecyclePool={drawDistance > 0 ? 2 : 0}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.y !== 0;
        setDrawDistance((distance) => Math.min(distance + drawDistancePerScroll, fullDrawDistance));
      }}
      {...props}
    />
  );
}
