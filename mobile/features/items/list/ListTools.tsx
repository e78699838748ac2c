import type { Refinements } from '@booth/core/inventory/filter';
import type { SortOrder } from '@booth/core/inventory/sort';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, type Choice } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Segmented } from '@/components/Segmented';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space, touchTarget } from '@/constants/layout';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { themedStyles } from '@/hooks/useTheme';
import { activeRefinements } from './activeRefinements';
import { sortLooks } from './sortLooks';
import { SortSheet } from './SortSheet';
import type { Layout } from './useListView';

const layouts: Choice<Layout>[] = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'grid', label: 'Grid', icon: 'grid-outline' },
];

interface ListToolsProps {
  refinements: Refinements;
  order: SortOrder;
  layout: Layout;
  onRefine: (refinements: Refinements) => void;
  onOrder: (order: SortOrder) => void;
  onLayout: (layout: Layout) => void;
  onFilter: () => void;
}

export function ListTools({
  refinements,
  order,
  layout,
  onRefine,
  onOrder,
  onLayout,
  onFilter,
}: ListToolsProps) {
  const styles = useStyles();
  const [isSorting, setIsSorting] = useState(false);
  const active = activeRefinements(refinements, useMoneyFormat());
  const { title } = sortLooks[order];
  return (
    <View style={styles.tools}>
      <View style={styles.row}>
        <IconButton
          icon="funnel-outline"
          label={active.length > 0 ? `Filter, ${active.length} on` : 'Filter'}
          variant={active.length > 0 ? 'filled' : 'outline'}
          count={active.length}
          onPress={onFilter}
        />
        <Touchable aria-label={`Sort by ${title}`} onPress={() => setIsSorting(true)} style={styles.sort}>
          <Icon name="swap-vertical" color="primary" />
          <Text variant="label" numberOfLines={1} style={styles.sortTitle}>
            {title}
          </Text>
          <Icon name="chevron-down" size={18} color="muted" />
        </Touchable>
        <Segmented label="Layout" options={layouts} value={layout} onChange={onLayout} />
      </View>
      {active.length > 0 && (
        <Inline role="group" aria-label="Filters in use">
          {active.map(({ label, lifted }) => (
            <Chip
              key={label}
              label={label}
              icon="close"
              role="checkbox"
              selected
              onPress={() => onRefine({ ...refinements, ...lifted })}
            />
          ))}
        </Inline>
      )}
      {isSorting && <SortSheet value={order} onChange={onOrder} onClose={() => setIsSorting(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tools: { gap: space.sm, paddingHorizontal: space.xs, paddingTop: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  sort: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchTarget,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  sortTitle: { flex: 1 },
}));
