import { isOversold } from '@booth/core/inventory/flags';
import type { Item } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { Row, type RowProps } from '@/components/Row';

const newsOf = (item: Item): RowProps =>
  isOversold(item)
    ? {
        title: `Sold twice: ${item.title}`,
        hint: 'It has more sales than stock',
        icon: 'receipt-outline',
        tone: 'amber',
      }
    : {
        title: `New SKU: ${item.title}`,
        hint: `${item.replacedSku} was taken, so it is now ${item.sku}`,
        icon: 'barcode-outline',
        tone: 'blue',
      };

/** The item's own page explains the clash, and is where the vendor settles it. */
export function ItemToCheck({ item }: { item: Item }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row {...newsOf(item)} onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })} />
    </Card>
  );
}
