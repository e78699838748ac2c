import { itemCount } from '@booth/core/inventory/words';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { space, touchTarget } from '@/constants/layout';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { ShownShelf } from './shownShelf';

/** `onSelect` is left out once the vendor is selecting. */
export function ShelfSummary({ onSelect }: { onSelect?: () => void }) {
  const money = useMoneyFormat();
  const { items, askingCents } = use(ShownShelf);
  return (
    <View style={styles.summary}>
      <Text variant="label" color="muted" aria-live="polite" style={styles.words}>
        {itemCount(items.length) + (askingCents > 0 ? ` · ${money(askingCents)} asking` : '')}
      </Text>
      {onSelect && items.length > 0 && (
        <Button label="Select" variant="plain" size="small" onPress={onSelect} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget,
    marginBottom: -space.xs,
    paddingLeft: space.xs,
  },
  words: { flex: 1 },
});
