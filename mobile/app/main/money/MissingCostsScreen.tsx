import { formatRange } from '@booth/core/reports/periods';
import { useRef } from 'react';
import type { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { MissingCostList } from '@/features/money/MissingCostList';
import { useMissingCosts } from '@/features/money/useMissingCosts';
import type { ScreenProps } from '../../navigation/routes';

export default function MissingCostsScreen({ navigation, route }: ScreenProps<'MissingCosts'>) {
  const { range, boothIds } = route.params;
  const { missing, hasLocked, form, typedCount, mistyped, problem, save } = useMissingCosts(range, boothIds);
  const list = useRef<FlatList>(null);
  const showMistyped = mistyped && {
    label: 'Show me',
    onPress: () => list.current?.scrollToItem({ item: mistyped, animated: false }),
  };
  const footer = (
    <>
      {problem && <Notice tone="red" message={problem} action={showMistyped} />}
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
        <MissingCostList ref={list} missing={missing} form={form} />
      )}
    </Screen>
  );
}
