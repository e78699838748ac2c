import { boothFee } from '@booth/core/money';
import { Notice } from '@/components/Notice';
import { useRow, useRows } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';

interface ProfitAtPriceProps {
  boothId: string;
  priceCents: number;
  costCents: number | null;
}

/** What one sale at this price would leave, after the booth's fees. */
export function ProfitAtPrice({ boothId, priceCents, costCents }: ProfitAtPriceProps) {
  const money = useMoneyFormat();
  const booth = useRow('booths', boothId);
  const mall = useRows('memberships').find(({ mallId }) => mallId === booth?.mallId)?.mall;
  if (!booth || priceCents === 0) return null;

  const rates = mall ? { commissionPct: mall.defaultFeePct, cardFeePct: 0 } : booth;
  const feeCents = boothFee(priceCents, rates, false);
  const cardFeeCents = boothFee(priceCents, rates, true) - feeCents;
  const fees = feeCents > 0 ? `After ${money(feeCents)} in fees.` : 'No commission is set for this booth.';
  const byCard = cardFeeCents > 0 ? ` A card sale takes ${money(cardFeeCents)} more.` : '';

  if (costCents === null) {
    const title = `You keep ${money(priceCents - feeCents)}`;
    return (
      <Notice
        tone="slate"
        icon="wallet-outline"
        title={title}
        message={`${fees} Add the cost to see your profit.`}
      />
    );
  }
  const profitCents = priceCents - feeCents - costCents;
  return profitCents < 0 ? (
    <Notice
      tone="amber"
      icon="trending-down"
      title={`Loss at this price: ${money(-profitCents)}`}
      message={fees + byCard}
    />
  ) : (
    <Notice
      tone="green"
      icon="trending-up"
      title={`Profit at this price: ${money(profitCents)}`}
      message={fees + byCard}
    />
  );
}
