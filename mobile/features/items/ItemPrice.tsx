import { needsPrice } from '@booth/core/inventory/flags';
import { percentOff, priceBeforeMarkdown } from '@booth/core/inventory/markdown';
import type { Item } from '@booth/core/records';
import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';

/** A marked-down price is orange, as on a sale tag. */
export function ItemPrice({ item }: { item: Item }) {
  const money = useMoneyFormat();
  if (needsPrice(item)) {
    return (
      <Text variant="label" tone="amber">
        Needs price
      </Text>
    );
  }
  const wasCents = priceBeforeMarkdown(item);
  return (
    <Text variant="strong" color={wasCents ? 'accent' : 'primary'}>
      {money(item.priceCents)}
      {wasCents && (
        <Text variant="badge" color="accent">{` −${percentOff(wasCents, item.priceCents)}%`}</Text>
      )}
    </Text>
  );
}
