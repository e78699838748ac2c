import type { Totals } from '@booth/core/reports/totals';
import { HeroCard } from '@/components/HeroCard';
import { Text } from '@/components/Text';
import { countOf } from '@booth/core/countOf';
import { useMoneyFormat } from '@/hooks/useCurrency';

interface SalesHeroProps {
  label: string;
  totals: Totals;
  /** Adds the cost of goods and the net, for checking a figure in Money. */
  showsNet?: boolean;
}

export function SalesHero({ label, totals, showsNet }: SalesHeroProps) {
  const money = useMoneyFormat();
  const facts = [
    countOf(totals.saleCount, 'sale'),
    totals.returnCount > 0 && countOf(totals.returnCount, 'return'),
    `${money(totals.feeCents)} in fees`,
  ];
  return (
    <HeroCard label={label} figure={money(totals.salesCents)}>
      <Text variant="label" color="onNavyMuted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {showsNet && (
        <Text variant="label" color="onNavy">
          {`${money(totals.costCents)} cost of goods · ${money(totals.netCents)} net`}
        </Text>
      )}
    </HeroCard>
  );
}
