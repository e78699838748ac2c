import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

// Otherwise a record just added would sit out of sight above the first row.
const keepingNoPosition = { disabled: true };
// The list measures between batches, so two rows at a time would lay the screen out five times.
const aScreenfulAtOnce = { initialDrawBatchSize: 8 };
const fullDrawDistance = 400;
const drawnFurther = (distance: number) => Math.min(distance + 80, fullDrawDistance);
const shortestRow = 52;
const restMs = 100;
/** Longer than the gap between two keys. */
const restInSearchMs = 600;

interface ListProps<Row> extends Omit<FlashListProps<Row>, 'onScroll'> {
  data: readonly Row[];
  /** Names what the rows answer, such as a search and a sort order. A new one takes the list back to its top. */
  question?: string;
  isSearched?: boolean;
}

/** The same array for as long as it holds the same rows, as it does through most keys of a search. */
function useFirstScreenful<Row>(data: readonly Row[], columns = 1): readonly Row[] {
  const rows = data.slice(0, Math.ceil(useWindowDimensions().height / shortestRow) * columns);
  const [lastRows, setLastRows] = useState(rows);
  if (!shallowEqual(rows, lastRows)) setLastRows(rows);
  return lastRows;
}

/**
 * A long list. Rows are reused, so none may hold a text field.
 *
 * A new answer draws only the rows in view, since each row out of sight would delay it as much as
 * one in sight. Those beyond follow one or two at a time, as the list rests or scrolls. A covered list
 * lets them go again, so that they do not delay its return.
 */
export function List<Row>({ question = '', isSearched, data, ...props }: ListProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const isShown = useIsFocused();
  const isScrolled = useRef(false);
  const [drawDistance, setDrawDistance] = useState(0);
  const [lastQuestion, setLastQuestion] = useState(question);
  const [isNewAnswer, setIsNewAnswer] = useState(true);
  const firstScreenful = useFirstScreenful(data, props.numColumns);
  if (question !== lastQuestion) {
    setLastQuestion(question);
    setDrawDistance(0);
    setIsNewAnswer(true);
  } else if (isNewAnswer && drawDistance > 0) {
    setIsNewAnswer(false);
  }

  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToTop({ animated: false });
  }, [question]);

  useEffect(() => {
    const next = isShown ? drawnFurther(drawDistance) : 0;
    if (next === drawDistance) return;
    const timer = setTimeout(() => setDrawDistance(next), isSearched && isShown ? restInSearchMs : restMs);
    return () => clearTimeout(timer);
  }, [question, isSearched, isShown, drawDistance]);

  return (
    <FlashList
      ref={list}
      data={isNewAnswer ? firstScreenful : data}
      // A tap goes through with the keyboard open.
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={keepingNoPosition}
      overrideProps={aScreenfulAtOnce}
      drawDistance={drawDistance}
      // Spare rows are drawn again with the rest.
      maxItemsInRecyclePool={1}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.y !== 0;
        setDrawDistance(drawnFurther);
      }}
      {...props}
    />
  );
}
