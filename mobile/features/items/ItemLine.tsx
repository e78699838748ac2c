import type { Item } from '@booth/core/records';
import { unitsLeft } from '@booth/core/stock';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/layout';
import { ItemPrice } from './ItemPrice';

/** "K7M2QX · 3 left" */
export function skuAndStock(item: Item): string {
  const left = unitsLeft(item);
  return left > 1 || (left === 1 && item.unitsSold > 0) ? `${item.sku} · ${left} left` : item.sku;
}

interface ItemLineProps {
  item: Item;
  /** Takes the place of the SKU and stock. */
  hint?: string;
  /** Takes the place of the price. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** An item in brief, for a sheet, a picker or a card. */
export function ItemLine({ item, hint, trailing, onPress }: ItemLineProps) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      <Photo url={item.photoUrl} style={styles.photo} />
      <View style={[styles.words, { flexBasis: 90 * fontScale }]}>
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="hint" color="muted">
          {hint ?? skuAndStock(item)}
        </Text>
      </View>
      {trailing ?? <ItemPrice item={item} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  photo: { width: 52, height: 52 },
  words: { flexGrow: 1, flexShrink: 1 },
});
