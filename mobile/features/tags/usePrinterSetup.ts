import { NO_OFFSET, type PrinterOffset } from '@booth/core/tags/placement';
import type { TagStockId } from '@booth/core/tags/stocks';
import { useKept } from '@/hooks/useKept';

interface StockSetup {
  firstLabel: number;
  offset: PrinterOffset;
}

export type PrinterSetup = ReturnType<typeof usePrinterSetup>;

/** Remembered on this phone, and for each stock apart, since sheets and rolls go through different printers. */
export function usePrinterSetup() {
  const [stock = 'avery5160', setStock] = useKept<TagStockId>('tagStock');
  const [kept, keep] = useKept<StockSetup>(`tagSetup/${stock}`);
  const setup = kept ?? { firstLabel: 1, offset: NO_OFFSET };
  return {
    stock,
    ...setup,
    setStock,
    change: (changes: Partial<StockSetup>) => void keep({ ...setup, ...changes }),
  };
}
