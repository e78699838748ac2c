import type { Day } from '@booth/core/calendar';
import { useBooks } from '@/hooks/useBooks';
import { useKept } from '@/hooks/useKept';
import type { PlacedSale } from '../form/saleCommands';
import { blankEntry, type SaleEntry } from '../form/saleEntry';

interface StatementDraft {
  /** The total printed on the statement, as typed. */
  printedTotal: string;
  /** In the order entered. Each has its sale's id already, so identical lines all count, and none twice. */
  lines: PlacedSale[];
  /** The next line, half typed. */
  entry: SaleEntry;
  /** An earlier line that is open for correction. */
  correction: { lineId: string; entry: SaleEntry } | null;
}

/** One booth's unsaved statement, which survives leaving the screen and a restart. */
export function useStatementDraft(boothId: string, today: Day) {
  const books = useBooks();
  const [kept, keep] = useKept<StatementDraft>(`draft/statement/${boothId}`);
  const blank: StatementDraft = { printedTotal: '', lines: [], entry: blankEntry(today), correction: null };
  const draft = kept ?? blank;
  return {
    ...draft,
    // The app may have been killed after saving these lines and before forgetting them.
    lines: draft.lines.filter(({ id }) => !books.row('sales', id)),
    update: (changes: Partial<StatementDraft>) =>
      void keep((latest) => ({ ...(latest ?? blank), ...changes })),
    forget: () => void keep(undefined),
  };
}
