import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

// Otherwise a record just added would sit out of sight above the first row.
const keepingNoPosition = { disabled: true };
// The list measures between batches, so two rows at a time would lay the screen out five times.
const aScreenfulAtOnce = { initialDrawBatchSize: 8 };
const scrollingDrawDistance = 250;
/** Longer than the gap between two keys of a search. */
const restMs = 600;

interface ListProps<Row> extends Omit<FlashListProps<Row>, 'onScroll'> {
  /** Names what the rows answer, such as a search and a sort order. A new one takes the list back to its top. */
  question?: string;
}

/**
 * Every long list. A new answer draws only the rows in view, since each row out of sight would delay it as much as
 * one in sight. Those beyond follow after a rest, or at the first scroll.
 */
export function List<Row>({ question = '', ...props }: ListProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const isScrolled = useRef(false);
  const [drawsAhead, setDrawsAhead] = useState(false);
  const [lastQuestion, setLastQuestion] = useState(question);
  if (question !== lastQuestion) {
    setLastQuestion(question);
    setDrawsAhead(false);
  }

  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToTop({ animated: false });
    const timer = setTimeout(() => setDrawsAhead(true), restMs);
    return () => clearTimeout(timer);
  }, [question]);

  return (
    <FlashList
      ref={list}
      // A tap goes through with the keyboard open.
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={keepingNoPosition}
      overrideProps={aScreenfulAtOnce}
      drawDistance={drawsAhead ? scrollingDrawDistance : 0}
      // Spare rows are drawn again with the rest.
      maxItemsInRecyclePool={1}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.y !== 0;
        setDrawsAhead(true);
      }}
      {...props}
    />
  );
}
