import type { StatusChoice } from '@booth/core/inventory/filter';
import { groupThousands } from '@booth/core/money';
import { itemStatuses } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import type { Choice } from '@/components/Chip';
import { ChipRow } from '@/components/ChoiceChips';
import { IconButton } from '@/components/IconButton';
import { SearchRow } from '@/components/SearchField';
import { space } from '@/constants/layout';
import { statusLooks } from '../StatusPill';
import { ShownShelf } from './shownShelf';
import type { ListView } from './useListView';

function StatusCount({ status }: { status: StatusChoice }) {
  return groupThousands(use(ShownShelf).counts[status]);
}

const statusChoices: Choice<StatusChoice>[] = [
  { value: 'all', label: 'All', count: <StatusCount status="all" /> },
  ...itemStatuses.map((value) => ({ value, ...statusLooks[value], count: <StatusCount status={value} /> })),
];

/** Stays in view above the list. */
export function SearchAndStatus({ view }: { view: ListView }) {
  const navigation = useNavigation();
  const options = statusChoices.filter(({ value }) => value !== 'removed' || view.offersRemoved);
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
