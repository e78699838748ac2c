import { labelsPerPage, TAG_STOCK_IDS, TAG_STOCKS } from '@booth/core/tags/stocks';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { Stack } from '@/components/Stack';
import type { PrinterSetup } from './usePrinterSetup';

export function LabelsSection({ setup }: { setup: PrinterSetup }) {
  return (
    <SectionCard title="Your labels" tone="purple">
      <Stack role="radiogroup" aria-label="Your labels" gap="sm">
        {TAG_STOCK_IDS.map((id) => (
          <OptionRow
            key={id}
            title={TAG_STOCKS[id].name}
            hint={TAG_STOCKS[id].description}
            icon={labelsPerPage(TAG_STOCKS[id]) > 1 ? 'document-outline' : 'receipt-outline'}
            tone="purple"
            selected={id === setup.stock}
            onPress={() => void setup.setStock(id)}
          />
        ))}
      </Stack>
    </SectionCard>
  );
}
