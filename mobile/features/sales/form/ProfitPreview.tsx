import type { Item } from '@booth/core/records';
import { saleProfit } from '@booth/core/reports/saleProfit';
import { FactRow } from '@/components/FactRow';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { FieldReader } from '@/lib/forms/fieldReader';
import { readEntry, type Rates, type SaleEntry } from './saleEntry';

export function ProfitPreview({
  entry,
  item,
  rates,
}: {
  entry: SaleEntry;
  item: Item | undefined;
  rates: Rates;
}) {
  const money = useMoneyFormat();
  const read = new FieldReader();
  const sale = readEntry(read, entry, item, rates);
  if (Object.keys(read.errors).length > 0) return <FactRow label="Profit" value="–" />;

  const profitCents = saleProfit(sale, { get: () => item });
  if (profitCents === null) {
    return <FactRow label="After the fee, cost unknown" value={money(sale.priceCents - sale.feeCents)} />;
  }
  return (
    <FactRow
      variant="total"
      label="Profit"
      value={money(profitCents)}
      tone={profitCents < 0 ? 'red' : 'green'}
    />
  );
}
