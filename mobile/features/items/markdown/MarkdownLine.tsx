import { markedDownPrice, type Markdown } from '@booth/core/inventory/markdown';
import type { Item } from '@booth/core/records';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/layout';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { ItemLine } from '../ItemLine';
import { TickMark } from '@/components/TickMark';

interface MarkdownLineProps {
  item: Item;
  /** Null while the percentage is not a usable one. */
  markdown: Markdown | null;
  ticked: boolean;
  onToggle: (itemId: string) => void;
}

export function MarkdownLine({ item, markdown, ticked, onToggle }: MarkdownLineProps) {
  const money = useMoneyFormat();
  const outcome = markdown && ticked ? markedDownPrice(item, markdown) : null;
  const newCents = typeof outcome === 'number' ? outcome : null;
  const isBelowCost = newCents !== null && item.costCents !== null && newCents < item.costCents;
  const prices = newCents !== null && (
    <View>
      <Text variant="hint" color="muted" align="right" style={styles.was}>
        {money(item.priceCents)}
      </Text>
      <Text variant="strong" color="accent" align="right">
        {money(newCents)}
      </Text>
      {isBelowCost && (
        <Text variant="badge" color="danger" align="right">
          Below cost
        </Text>
      )}
    </View>
  );
  return (
    <Touchable role="checkbox" aria-checked={ticked} onPress={() => onToggle(item.id)} style={styles.line}>
      <TickMark ticked={ticked} />
      <View style={styles.item}>
        <ItemLine
          item={item}
          hint={typeof outcome === 'string' ? outcome : undefined}
          trailing={prices || undefined}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.md },
  item: { flex: 1 },
  was: { textDecorationLine: 'line-through' },
});
