import type { SkippedItem } from '@booth/core/inventory/plan';
import { itemCount } from '@booth/core/inventory/words';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { space } from '@/constants/layout';
import { useRunPlan } from '@/features/items/actions/useRunPlan';
import { ItemLine } from '@/features/items/ItemLine';
import { useRow } from '@/hooks/useBooks';

export default function ItemsNotChangedScreen({ navigation, route }: ScreenProps<'ItemsNotChanged'>) {
  const { skipped, done } = route.params;
  const { undoActionFor } = useRunPlan();
  // A double tap on Undo must not go back twice.
  const close = () => navigation.isFocused() && navigation.goBack();
  const open = (itemId: string) => navigation.navigate('ItemDetail', { itemId });
  return (
    <Screen
      title={done ? 'Some not changed' : 'Not changed'}
      layout="fill"
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <List
        data={skipped}
        renderItem={({ item }) => <Skipped {...item} onOpen={open} />}
        ListHeaderComponent={
          <Stack gap="sm">
            {done && (
              <Notice
                tone="green"
                icon="checkmark-circle-outline"
                message={done.message}
                action={undoActionFor(done, close)}
              />
            )}
            <Notice tone="amber" message={`${itemCount(skipped.length)} could not be changed.`} />
          </Stack>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function Skipped({ itemId, reason, onOpen }: SkippedItem & { onOpen: (itemId: string) => void }) {
  const item = useRow('items', itemId);
  return (
    <Card style={styles.card} onPress={item && (() => onOpen(itemId))}>
      {item ? (
        <ItemLine item={item} hint={reason} />
      ) : (
        <Notice tone="slate" message="This one has been deleted." />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.gutter },
  card: { marginTop: space.sm, padding: space.md },
});
