import type { DayRange } from '@booth/core/calendar';
import { netChange, type PeriodReport } from '@booth/core/reports/periodReport';
import { formatRange } from '@booth/core/reports/periods';
import type { ReportRows } from '@booth/core/reports/rows';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space, touchTarget } from '@/constants/layout';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { themedStyles } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import type { TotalLinks } from './TotalTiles';

interface NetHeroProps extends TotalLinks {
  rows: ReportRows;
  range: DayRange;
  report: PeriodReport;
}

export function NetHero({ rows, range, report, onOpenSales, onOpenExpenses }: NetHeroProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const money = useMoneyFormat();
  const change = netChange(rows, range, useToday());
  const hasExpenses = rows.expenses.length > 0;
  return (
    <View style={styles.stack}>
      <Touchable onPress={() => onOpenSales('netCents')}>
        <HeroCard label={`Net · ${formatRange(range)}`} figure={money(report.netCents)}>
          {change ? (
            <NetChange {...change} />
          ) : (
            <Text variant="hint" color="onNavyMuted">
              Sales, less fees and cost of goods
            </Text>
          )}
        </HeroCard>
      </Touchable>
      <Touchable
        onPress={hasExpenses ? onOpenExpenses : () => navigation.navigate('ExpenseForm')}
        style={styles.after}
      >
        <Text variant="label" color="secondary" style={styles.words}>
          After rent and expenses
        </Text>
        {hasExpenses ? (
          <Text variant="heading" tone={report.afterExpensesCents < 0 ? 'red' : 'primary'}>
            {money(report.afterExpensesCents)}
          </Text>
        ) : (
          <Text variant="strong" color="link">
            Add rent
          </Text>
        )}
      </Touchable>
    </View>
  );
}

function NetChange({ cents, before }: { cents: number; before: DayRange }) {
  const styles = useStyles();
  const money = useMoneyFormat();
  const difference = `${money(Math.abs(cents))} ${cents > 0 ? 'more' : 'less'} than`;
  return (
    <View style={styles.change}>
      {cents !== 0 && (
        <Icon name={cents > 0 ? 'trending-up' : 'trending-down'} size={18} color="onNavyAccent" />
      )}
      <Text variant="hint" color="onNavy" style={styles.words}>
        {cents === 0 ? 'The same as' : difference} {formatRange(before)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  stack: { borderRadius: radius.card, backgroundColor: tones.primary.ground },
  after: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchTarget + space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
  },
  change: { flexDirection: 'row', gap: 6 },
  words: { flex: 1 },
}));
