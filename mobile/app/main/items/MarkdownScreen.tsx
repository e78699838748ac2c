import { itemCount } from '@booth/core/inventory/words';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { FactRow } from '@/components/FactRow';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { space } from '@/constants/layout';
import { ItemsNotice } from '@/features/items/ItemsNotice';
import { MarkdownControls } from '@/features/items/markdown/MarkdownControls';
import { MarkdownLine } from '@/features/items/markdown/MarkdownLine';
import { useMarkdown } from '@/features/items/markdown/useMarkdown';
import { useMoneyFormat } from '@/hooks/useCurrency';

export default function MarkdownScreen({ navigation, route }: ScreenProps<'Markdown'>) {
  const money = useMoneyFormat();
  const { items, leftOut, typed, setTyped, markdown, error, unticked, toggle, preview, isSaving, apply } =
    useMarkdown(route.params.itemIds, navigation.goBack);

  const footer = (
    <>
      <FactRow label="Asking value" value={`${money(preview.beforeCents)} to ${money(preview.afterCents)}`} />
      <Button
        label={`Mark down ${itemCount(preview.count)}`}
        variant="accent"
        disabled={preview.count === 0}
        busy={isSaving}
        onPress={apply}
      />
    </>
  );
  return (
    <Screen title="Mark down" subtitle="Nothing changes until you confirm" layout="fill" footer={footer}>
      <List
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MarkdownLine item={item} markdown={markdown} ticked={!unticked.has(item.id)} onToggle={toggle} />
        )}
        ListHeaderComponent={
          <Stack>
            <MarkdownControls value={typed} error={error} onChange={setTyped} />
            <ItemsNotice
              title="Sold or removed, so left out"
              advice="Only stock is marked down."
              items={leftOut}
            />
          </Stack>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.gutter } });
