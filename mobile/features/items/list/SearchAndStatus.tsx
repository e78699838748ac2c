import type { Shelf, StatusChoice } from '@booth/core/inventory/filter';
import { itemStatuses } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import type { Choice } from '@/components/Chip';
import { ChipRow } from '@/components/ChoiceChips';
import { IconButton } from '@/components/IconButton';
import { SearchRow } from '@/components/SearchField';
import { space } from '@/constants/layout';
import { statusLooks } from '../StatusPill';
import type { ListView } from './useListView';

/** Stays in view above the list. */
export function SearchAndStatus({ view, counts }: { view: ListView; counts: Shelf['counts'] }) {
  const navigation = useNavigation();
  const statuses = itemStatuses.filter((status) => status !== 'removed' || view.offersRemoved);
  const options: Choice<StatusChoice>[] = [
    { value: 'all', label: 'All', count: counts.all },
    ...statuses.map((value) => ({ value, ...statusLooks[value], count: counts[value] })),
  ];
  return (
    <View style={styles.bar}>
      <SearchRow
        label="Search items"
        value={view.query}
        onChangeText={view.setQuery}
        trailing={
          view.query === '' && (
            <IconButton
              icon="barcode-outline"
              label="Scan a tag"
              onPress={() => navigation.navigate('ScanTag')}
            />
          )
        }
      >
        <Button
          label="Quick add"
          icon="flash-outline"
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('QuickAdd')}
        />
      </SearchRow>
      <ChipRow label="Status" options={options} value={view.status} onChange={view.setStatus} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
});
