import { needsPrice, needsTag } from '@booth/core/inventory/flags';
import { percentOff, priceBeforeMarkdown } from '@booth/core/inventory/markdown';
import type { Item } from '@booth/core/records';
import { isInStock } from '@booth/core/stock';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { Pill } from '@/components/Pill';
import { Inline, Stack } from '@/components/Stack';
import { SyncMark } from '@/components/SyncMark';
import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useSyncState } from '@/hooks/useSync';
import { ProfitAtPrice } from '../ProfitAtPrice';
import { StatusPill } from '../StatusPill';

export function Headline({ item }: { item: Item }) {
  const money = useMoneyFormat();
  const syncState = useSyncState(item.id);
  const wasCents = priceBeforeMarkdown(item);
  return (
    <Card>
      <Stack gap="xs">
        <Inline>
          <StatusPill status={item.status} />
          {needsTag(item) && <Pill label="Needs tag" tone="slate" icon="barcode-outline" />}
          <SyncMark state={syncState} />
        </Inline>
        <Heading variant="title" selectable style={styles.title}>
          {item.title}
        </Heading>
        <Inline>
          <Text variant={needsPrice(item) ? 'title' : 'hero'} color="accent">
            {needsPrice(item) ? 'Needs price' : money(item.priceCents)}
          </Text>
          {wasCents && (
            <Inline>
              <Text color="muted" style={styles.was}>
                was {money(wasCents)}
              </Text>
              <Pill label={`${percentOff(wasCents, item.priceCents)}% off`} tone="accent" />
            </Inline>
          )}
        </Inline>
      </Stack>
      {isInStock(item) && <ProfitAtPrice {...item} />}
      {item.description && (
        <Text color="secondary" selectable>
          {item.description}
        </Text>
      )}
      {item.tags.length > 0 && (
        <Inline>
          {item.tags.map((tag) => (
            <Pill key={tag} label={tag} tone="purple" />
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 4 }, was: { textDecorationLine: 'line-through' } });
