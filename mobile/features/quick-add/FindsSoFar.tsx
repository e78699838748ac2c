import { useRef } from 'react';
import { Button } from '@/components/Button';
import type { InputHandle } from '@/components/InputBox';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { countOf } from '@booth/core/countOf';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { FindRow } from './FindRow';
import type { RunPrices } from './useRunPrices';

export function FindsSoFar({ prices, onPrintTags }: { prices: RunPrices; onPrintTags: () => void }) {
  const money = useMoneyFormat();
  const priceFields = useRef<(InputHandle | null)[]>([]);
  const newestFirst = [...prices.finds].reverse();
  const unpriced = newestFirst.filter((find) => find.priceCents === 0).length;
  const askingCents = newestFirst.reduce((sum, find) => sum + find.priceCents, 0);

  return (
    <SectionCard
      title={countOf(newestFirst.length, 'find')}
      tone="green"
      action={
        <Button
          label="Print tags"
          icon="barcode-outline"
          variant="plain"
          size="small"
          onPress={onPrintTags}
        />
      }
    >
      <Text variant="hint" color="muted">
        {unpriced > 0
          ? `${unpriced} to price. This list stays until you finish.`
          : `All priced, asking ${money(askingCents)} in all.`}
      </Text>
      {newestFirst.map((find, index) => (
        <FindRow
          key={find.id}
          find={find}
          prices={prices}
          priceRef={(field) => void (priceFields.current[index] = field)}
          onNext={() => priceFields.current[index + 1]?.focus()}
        />
      ))}
    </SectionCard>
  );
}
