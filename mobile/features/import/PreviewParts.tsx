import { StyleSheet, View } from 'react-native';
import type { ImportPreview, ImportTotals, SampleRow } from '@booth/core/imports/wire';
import { formatDay } from '@booth/core/localTime';
import { groupThousands } from '@booth/core/money';
import { FactRow } from '@/components/FactRow';
import { SectionCard } from '@/components/SectionCard';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { NoteList } from './NoteList';

export function Totals({ totals }: { totals: ImportTotals }) {
  const money = useMoneyFormat();
  return (
    <Stack gap="xs">
      {totals.items > 0 && (
        <>
          <FactRow variant="total" label="Items" value={groupThousands(totals.items)} />
          <FactRow label="Price column total" value={money(totals.itemPriceCents)} />
        </>
      )}
      {totals.sales > 0 && (
        <>
          <FactRow variant="total" label="Sales" value={groupThousands(totals.sales)} />
          <FactRow label="Sold for" value={money(totals.salePriceCents)} />
          <FactRow label="Fees" value={money(totals.feeCents)} />
          <FactRow label="Matched to your items" value={groupThousands(totals.salesFromStock)} />
        </>
      )}
    </Stack>
  );
}

function SampleLine({ sample: { title, item, sale } }: { sample: SampleRow }) {
  const money = useMoneyFormat();
  const facts = [
    item?.sku && `SKU ${item.sku}`,
    item && (item.costCents === null ? 'Cost unknown' : `Cost ${money(item.costCents)}`),
    item && item.quantity > 1 && `Quantity ${item.quantity}`,
    sale && `Sold ${sale.quantity > 1 ? `${sale.quantity} on ` : ''}${formatDay(sale.soldOn)}`,
    sale && item && `Sold for ${money(sale.priceCents)}`,
    sale && `Fee ${money(sale.feeCents)}`,
    sale && !item && (sale.fromStock ? 'From your items' : 'No matching item'),
  ];
  return (
    <View>
      <Inline style={styles.titleRow}>
        <Text variant="strong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="strong" color="primary">
          {money((item ?? sale)?.priceCents ?? 0)}
        </Text>
      </Inline>
      <Text variant="hint" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function FirstRows({ sample }: { sample: readonly SampleRow[] }) {
  if (sample.length === 0) return null;
  return (
    <SectionCard title="First rows, as they will be saved" tone="green">
      {sample.map((row) => (
        <SampleLine key={row.row} sample={row} />
      ))}
    </SectionCard>
  );
}

export function RowNotes({ preview }: { preview: ImportPreview }) {
  return (
    <>
      <NoteList title="Left out" tone="red" notes={preview.leftOut} startsOpen />
      <NoteList title="Already recorded" tone="slate" notes={preview.repeats} />
      <NoteList title="Changed" tone="amber" notes={preview.altered} startsOpen />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: 'flex-start', flexWrap: 'nowrap' },
  title: { flex: 1 },
});
