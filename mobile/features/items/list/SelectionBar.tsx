import { groupThousands } from '@booth/core/money';
import type { Item } from '@booth/core/records';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';

interface SelectionBarProps {
  ids: ReadonlySet<string>;
  shown: readonly Item[];
  onSelect: (ids: Iterable<string>) => void;
  onActions: () => void;
  onStop: () => void;
}

export function SelectionBar({ ids, shown, onSelect, onActions, onStop }: SelectionBarProps) {
  const shownIds = shown.map(({ id }) => id);
  const hiddenCount = ids.size - shownIds.filter((id) => ids.has(id)).length;
  const hasAllShown = ids.size - hiddenCount === shown.length;
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Stop selecting" onPress={onStop} />
      <View style={styles.words}>
        <Text variant="strong" aria-live="polite">
          {groupThousands(ids.size)} selected
        </Text>
        {hiddenCount > 0 && (
          <Text variant="hint" color="muted">
            {groupThousands(hiddenCount)} not shown
          </Text>
        )}
      </View>
      <Button
        label={hasAllShown ? 'Clear' : 'Select all'}
        variant="plain"
        size="small"
        onPress={() => onSelect(hasAllShown ? [] : [...ids, ...shownIds])}
      />
      <Button label="Actions" size="small" disabled={ids.size === 0} onPress={onActions} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: -space.md,
    marginVertical: -space.xs,
  },
  words: { flexGrow: 1 },
});
