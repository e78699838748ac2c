import type { Item } from '@booth/core/records';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { useRow } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { SaleThumb } from '../SaleThumb';

interface ItemLineProps {
  item: Item;
  unitsFree: number;
  /** The item's own booth is named when it is not this one. */
  saleBoothId: string;
}

export function ItemLine({ item, unitsFree, saleBoothId }: ItemLineProps) {
  const money = useMoneyFormat();
  const otherBooth = useRow('booths', item.boothId === saleBoothId ? null : item.boothId);
  const facts = [
    money(item.priceCents),
    item.sku,
    unitsFree > 1 && `${unitsFree} left`,
    otherBooth && `in ${otherBooth.name}`,
  ];
  return (
    <View style={styles.line}>
      <SaleThumb item={item} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="hint" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
