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
  const standing = printedCents === null ? null : standingAgainst(printedCents, totals);
  // The printed total may be the one after fees, and the lines only a cent from it.
  const showsAfterFees = standing?.is === 'over' && totals.afterFeesCents < totals.salesCents;
  return (
    <Inline role="status" aria-live="polite" style={styles.total}>
      <Text variant="heading">
        {money(totals.salesCents)}
        <Text color="muted">{printedCents === null ? ' entered' : ` of ${money(printedCents)}`}</Text>
      </Text>
      {standing && <StandingPill standing={standing} />}
      {showsAfterFees && (
        <Text
          variant="hint"
          color="muted"
          style={styles.ownLine}
        >{`After fees, your lines come to ${money(totals.afterFeesCents)}.`}</Text>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ total: { justifyContent: 'space-between' }, ownLine: { width: '100%' } });
