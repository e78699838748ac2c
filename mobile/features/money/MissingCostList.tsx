import type { MissingCost } from '@booth/core/reports/missingCosts';
import { useRef, type RefObject } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { InputHandle } from '@/components/InputBox';
import { Notice } from '@/components/Notice';
import { space } from '@/constants/layout';
import type { DraftForm } from '@/hooks/useDraftForm';
import { MissingCostCard } from './MissingCostCard';

interface MissingCostListProps {
  ref: RefObject<FlatList<MissingCost> | null>;
  missing: MissingCost[];
  form: DraftForm<Record<string, string>>;
}

/**
 * Not the usual `List`, which reuses its rows: a scroll would carry the cursor to another item's cost, and leave
 * the fields out of order for the Tab key.
 */
export function MissingCostList({ ref, missing, form }: MissingCostListProps) {
  const fields = useRef<(InputHandle | null)[]>([]);
  return (
    <FlatList
      ref={ref}
      data={missing}
      keyExtractor={({ id }) => id}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      // Android would take the cursor from a field that the keyboard pushes out of sight.
      removeClippedSubviews={false}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        ref.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Notice message="Enter what you paid, and your past profit corrects itself. Leave a cost blank if you don’t know it; enter 0 if it was free." />
      }
      renderItem={({ item: cost, index }) => (
        <MissingCostCard
          missing={cost}
          typed={form.values[cost.id] ?? ''}
          error={form.errors[cost.id]}
          onType={(text) => void form.change({ [cost.id]: text })}
          fieldRef={(field) => void (fields.current[index] = field)}
          onNext={() => fields.current[index + 1]?.focus()}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: space.gutter } });
