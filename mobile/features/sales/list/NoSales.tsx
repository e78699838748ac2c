import type { DayRange } from '@booth/core/calendar';
import { countOf } from '@booth/core/countOf';
import type { Sale } from '@booth/core/records';
import { formatRange } from '@booth/core/reports/periods';
import { spanOf } from '@booth/core/selling/saleLines';
import { EmptyState } from '@/components/EmptyState';
import { useBoothScope } from '@/hooks/useBoothScope';

interface NoSalesProps {
  range: DayRange;
  isSearching: boolean;
  /** The sales that would be listed were it not for the period. */
  elsewhere: readonly Sale[];
  canRecord: boolean;
  onWiden: (range: DayRange) => void;
}

export function NoSales({ range, isSearching, elsewhere, canRecord, onWiden }: NoSalesProps) {
  const { open } = useBoothScope();
  const span = spanOf(elsewhere);
  if (span) {
    return (
      <EmptyState
        icon={isSearching ? 'search-outline' : 'calendar-outline'}
        title={`No ${isSearching ? 'matches' : 'sales'} in ${formatRange(range)}`}
        hint={`You have ${countOf(elsewhere.length, isSearching ? 'matching sale' : 'sale')} on other days.`}
        action={{ label: 'Show all days', onPress: () => onWiden(span) }}
      />
    );
  }
  if (isSearching) {
    return <EmptyState icon="search-outline" title="No sales match" hint="Try a title, tag, SKU or price." />;
  }
  if (open.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="No open booth"
        hint="Add a booth, or bring one back, in Account."
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title="No sales yet"
      hint={
        canRecord
          ? 'Record a sale as it happens, or enter a whole statement from your mall at once.'
          : 'Sales appear here as soon as your mall records them.'
      }
    />
  );
}
