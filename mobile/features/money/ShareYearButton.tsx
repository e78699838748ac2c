import { yearCsv } from '@booth/core/reports/yearCsv';
import type { YearSummary } from '@booth/core/reports/yearSummary';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { useCurrency } from '@/hooks/useCurrency';
import { shareFile } from '@/lib/device/files';

export function ShareYearButton({ summary }: { summary: YearSummary }) {
  const currency = useCurrency();
  const share = () =>
    shareFile({
      name: `year-summary-${summary.year}.csv`,
      mimeType: 'text/csv',
      contents: yearCsv(summary, currency),
    }).catch(() => showToast({ tone: 'red', message: 'The summary could not be shared. Try again.' }));
  return <Button label="Share as CSV" icon="share-outline" onPress={share} />;
}
