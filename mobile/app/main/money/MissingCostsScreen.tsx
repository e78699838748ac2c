import { formatRange } from '@booth/core/reports/periods';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/layout';
import { MissingCostCard } from '@/features/money/MissingCostCard';
import { useMissingCosts } from '@/features/money/useMissingCosts';
import type { ScreenProps } from '../../navigation/routes';

export default function MissingCostsScreen({ navigation, route }: ScreenProps<'MissingCosts'>) {
  const { range, boothIds } = route.params;
  const { missing, hasLocked, form, typedCount, problem, save } = useMissingCosts(range, boothIds);
  const footer = (
    <>
      {problem && <Notice tone="red" message={problem} />}
      <Button label="Save costs" disabled={typedCount === 0} busy={form.isSaving} onPress={save} />
    </>
  );
  return (
    <Screen
      title="Fill in costs"
      subtitle={formatRange(range)}
      layout="fill"
      footer={missing.length > 0 && footer}
    >
      {missing.length === 0 ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title={hasLocked ? 'Nothing more to fill in' : 'Every cost is known'}
          hint={
            hasLocked
              ? 'The rest were recorded by a mall without an item, or at a mall you have left, so they take no cost.'
              : 'Your net now counts what each of these sales cost you.'
          }
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      ) : (
        <List
          data={missing}
          extraData={form}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Notice message="Enter what you paid, and your past profit corrects itself. Leave a cost blank if you don’t know it; enter 0 if it was free." />
          }
          renderItem={({ item: cost }) => (
            <MissingCostCard
              missing={cost}
              typed={form.values[cost.id] ?? ''}
              error={form.errors[cost.id]}
              onType={(text) => void form.change({ [cost.id]: text })}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.gutter } });
