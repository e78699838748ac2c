import { daysBetween } from '@booth/core/calendar';
import { formatDay } from '@booth/core/localTime';
import { groupThousands } from '@booth/core/money';
import type { Item } from '@booth/core/records';
import { stockedOn } from '@booth/core/reports/stockOnHand';
import { isInStock, unitsAcquired, unitsLeft } from '@booth/core/stock';
import { FactRow } from '@/components/FactRow';
import { SectionCard } from '@/components/SectionCard';
import { useRow } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useToday } from '@/hooks/useToday';

export function Facts({ item }: { item: Item }) {
  const money = useMoneyFormat();
  const today = useToday();
  const booth = useRow('booths', item.boothId);
  const acquired = unitsAcquired(item);
  const days = Math.max(0, daysBetween(stockedOn(item, today), today));
  return (
    <SectionCard title="Details" tone="blue">
      {booth && <FactRow label="Booth" value={booth.name} />}
      {acquired > 1 && (
        <FactRow label="Left" value={`${groupThousands(unitsLeft(item))} of ${groupThousands(acquired)}`} />
      )}
      {isInStock(item) && <FactRow label="Days in stock" value={groupThousands(days)} />}
      <FactRow
        label={acquired > 1 ? 'Cost each' : 'Cost'}
        value={item.costCents === null ? 'Unknown' : money(item.costCents)}
      />
      {item.source && <FactRow label="Source" value={item.source} />}
      <FactRow label="Acquired" value={formatDay(item.acquiredOn)} />
      {item.restocks.map(({ id, addedOn, units }) => (
        <FactRow key={id} label={`Added ${groupThousands(units)} more`} value={formatDay(addedOn)} />
      ))}
      {item.removals.map(({ removedOn, units }, index) => (
        <FactRow
          key={index}
          label={acquired > 1 ? `Removed ${groupThousands(units)}` : 'Removed on'}
          value={formatDay(removedOn)}
        />
      ))}
    </SectionCard>
  );
}
