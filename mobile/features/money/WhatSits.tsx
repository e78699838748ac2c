import type { Booth } from '@booth/core/records';
import { stockOnHand } from '@booth/core/reports/stockOnHand';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { Heading } from '@/components/Heading';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useToday } from '@/hooks/useToday';
import { countOf } from '@booth/core/countOf';
import { useReportRows } from './useReportRows';

export function WhatSits({ booths }: { booths: readonly Booth[] }) {
  const navigation = useNavigation();
  const money = useMoneyFormat();
  const { all, byAge } = stockOnHand(useReportRows(booths).items, useToday());
  if (all.units === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title="Nothing in stock"
        hint="Add finds in Items to see what they are worth and how long they wait."
      />
    );
  }
  const { cents, unknownUnits } = all.cost;
  return (
    <>
      <Heading>Stock on hand</Heading>
      <Columns>
        <Tile
          icon="pricetags-outline"
          tone="green"
          label="Asking price"
          figure={money(all.askingCents)}
          hint={countOf(all.units, 'piece')}
        />
        <Tile
          icon="wallet-outline"
          tone="blue"
          label="At cost"
          figure={money(cents)}
          hint={unknownUnits > 0 ? `${countOf(unknownUnits, 'piece')}: cost unknown` : 'Every cost is known'}
        />
      </Columns>
      <SectionCard title="Stock by age" tone="accent">
        {byAge.map(({ label, items, units, askingCents }) => (
          <Stack key={label} gap="xs">
            <Row
              title={label}
              trailing={
                units > 0 && (
                  <Button
                    label="Mark down"
                    spokenLabel={`Mark down: ${label}`}
                    variant="plain"
                    size="small"
                    onPress={() => navigation.navigate('Markdown', { itemIds: items.map(({ id }) => id) })}
                  />
                )
              }
            />
            <ProgressBar
              label={`${countOf(units, 'piece')}, priced at ${money(askingCents)}`}
              fraction={units / all.units}
            />
          </Stack>
        ))}
        <Text variant="hint" color="muted">
          Age runs from the day you found or last restocked an item.
        </Text>
      </SectionCard>
    </>
  );
}
