import { formatDay } from '@booth/core/localTime';
import type { Item, Sale } from '@booth/core/records';
import { saleCost, saleProfit } from '@booth/core/reports/saleProfit';
import { Divider } from '@/components/Divider';
import { FactRow } from '@/components/FactRow';
import { SectionCard } from '@/components/SectionCard';
import { useRow } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';

export function SaleFacts({ sale, item }: { sale: Sale; item: Item | undefined }) {
  const money = useMoneyFormat();
  const booth = useRow('booths', sale.boothId);
  const itemsById = { get: () => item };
  const costCents = saleCost(sale, itemsById);
  const profitCents = saleProfit(sale, itemsById);
  const resultCents = profitCents ?? sale.priceCents - sale.feeCents;
  const result = profitCents === null ? 'After the fee' : 'Profit';
  return (
    <>
      <SectionCard title="Money" tone="green">
        <FactRow label="Sale price" value={money(sale.priceCents)} />
        <FactRow label="Fee" value={money(-sale.feeCents)} />
        <FactRow label="Your cost" value={costCents === null ? 'Unknown' : money(-costCents)} />
        <Divider />
        <FactRow
          variant="total"
          label={sale.returnedOn ? `${result}, until returned` : result}
          value={money(resultCents)}
          tone={sale.returnedOn ? 'slate' : resultCents < 0 ? 'red' : 'green'}
        />
      </SectionCard>
      <SectionCard title="Details" tone="blue">
        <FactRow label="Date" value={formatDay(sale.soldOn)} />
        {booth && <FactRow label="Booth" value={booth.name} />}
        {sale.quantity > 1 && <FactRow label="Quantity" value={String(sale.quantity)} />}
        {sale.paidByCard && <FactRow label="Paid by" value="Card" />}
        <FactRow label="Recorded by" value={sale.source === 'mall' ? 'The mall' : 'You'} />
      </SectionCard>
    </>
  );
}
