import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';

/** An amount at the end of a row, red when it is a loss. */
export function Amount({ cents }: { cents: number }) {
  const money = useMoneyFormat();
  return (
    <Text variant="strong" tone={cents < 0 ? 'red' : 'primary'}>
      {money(cents)}
    </Text>
  );
}
