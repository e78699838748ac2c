import type { Item } from '@booth/core/records';
import { unitsLeft } from '@booth/core/stock';
import type { ReactNode } from 'react';
import { ItemLine } from '@/features/items/ItemLine';
import { useRow } from '@/hooks/useBooks';

interface ItemOnOfferProps {
  item: Item;
  unitsFree: number;
  /** The item's own booth is named when it is not this one. */
  saleBoothId: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ItemOnOffer({ item, unitsFree, saleBoothId, ...line }: ItemOnOfferProps) {
  const otherBooth = useRow('booths', item.boothId === saleBoothId ? null : item.boothId);
  const stock = `${unitsFree} ${unitsFree > unitsLeft(item) ? 'before this sale' : 'left'}`;
  const facts = [item.sku, unitsFree > 1 && stock, otherBooth && `in ${otherBooth.name}`];
  return <ItemLine {...line} item={item} hint={facts.filter(Boolean).join(' · ')} />;
}
