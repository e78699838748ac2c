import { parseAmount } from '@booth/core/money';
import { standingAgainst, statementTotals, type Standing } from '@booth/core/selling/statement';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/Pill';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { Statement } from './useStatement';

function StandingPill({ standing }: { standing: Standing }) {
  const money = useMoneyFormat();
  switch (standing.is) {
    case 'equal':
      return <Pill label="Matches" tone="green" icon="checkmark" />;
    case 'equalAfterFees':
      return <Pill label="Matches after fees" tone="green" icon="checkmark" />;
    case 'short':
      return <Pill label={`${money(standing.byCents)} to go`} tone="amber" />;
    case 'over':
      return <Pill label={`${money(standing.byCents)} over`} tone="red" />;
  }
}

export function RunningTotal({ statement: { lines, printedTotal } }: { statement: Statement }) {
  const money = useMoneyFormat();
  const totals = statementTotals(lines);
  const printed = parseAmount(printedTotal);
  const printedCents = printed.ok ? printed.cents : null;
  return (
    <Inline role="status" aria-live="polite" style={styles.total}>
      <Text variant="heading">
        {money(totals.salesCents)}
        <Text color="muted">{printedCents === null ? ' entered' : ` of ${money(printedCents)}`}</Text>
      </Text>
      {printedCents !== null && <StandingPill standing={standingAgainst(printedCents, totals)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ total: { justifyContent: 'space-between' } });
