import type { Item } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';

/** The item's own page explains the clash, and is where the vendor dismisses it. */
export function ReplacedSku({ item }: { item: Item }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        title={`New SKU: ${item.title}`}
        hint={`${item.replacedSku} was taken, so it is now ${item.sku}`}
        icon="barcode-outline"
        tone="blue"
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      />
    </Card>
  );
}
