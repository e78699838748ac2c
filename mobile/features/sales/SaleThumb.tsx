import type { Item } from '@booth/core/records';
import { StyleSheet } from 'react-native';
import { IconDisc } from '@/components/IconDisc';
import { Photo } from '@/components/Photo';

const size = 52;

export function SaleThumb({ item, isReturn }: { item: Item | undefined; isReturn?: boolean }) {
  if (isReturn) return <IconDisc icon="arrow-undo-outline" tone="red" shape="square" size={size} />;
  if (item?.photoUrl) return <Photo url={item.photoUrl} style={styles.photo} />;
  return <IconDisc icon={item ? 'pricetag-outline' : 'receipt-outline'} shape="square" size={size} />;
}

const styles = StyleSheet.create({ photo: { width: size, height: size } });
