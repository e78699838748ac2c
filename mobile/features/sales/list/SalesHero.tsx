import { countOf } from '@booth/core/countOf';
import type { Totals } from '@booth/core/reports/totals';
import { HeroCard } from '@/components/HeroCard';
import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { SalesFigure } from './salesFigure';

const afterAmount = {
  salesCents: 'in sales',
  feeCents: 'in fees',
  costCents: 'cost of goods',
  netCents: 'net',
};

interface SalesHeroProps {
  label: string;
  totals: Totals;
  /** The one shown large. */
  figure: SalesFigure;
  /** Those in the small print. */
  others: readonly SalesFigure[];
}

export function SalesHero({ label, totals, figure, others }: SalesHeroProps) {
  const money = useMoneyFormat();
  const [firstOther, ...moreOthers] = others.map((other) => `${money(totals[other])} ${afterAmount[other]}`);
  const facts = [
    countOf(totals.saleCount, 'sale'),
    totals.returnCount > 0 && countOf(totals.returnCount, 'return'),
    firstOther,
  ];
  return (
    <HeroCard label={label} figure={money(totals[figure])}>
      <Text variant="label" color="onNavyMuted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {moreOthers.length > 0 && (
        <Text variant="label" color="onNavyMuted">
          {moreOthers.join(' · ')}
        </Text>
      )}
    </HeroCard>
  );
}
