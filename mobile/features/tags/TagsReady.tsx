import { nextFreeLabel } from '@booth/core/tags/placement';
import type { TagsReply } from '@booth/core/tags/requests';
import { TAG_STOCKS } from '@booth/core/tags/stocks';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ItemsNotice } from '@/features/items/ItemsNotice';
import { useItemsById } from '@/features/items/useItemsById';
import { useSave } from '@/hooks/useSave';
import { describeRun } from './describeRun';
import { PdfButtons } from './PdfButtons';
import type { PrinterSetup } from './usePrinterSetup';

interface TagsReadyProps {
  tags: TagsReply;
  /** As it was when the tags were made, so that printing twice moves the starting label once. */
  setup: PrinterSetup;
  onClose: () => void;
  onDone: () => void;
}

export function TagsReady({ tags, setup, onClose, onDone }: TagsReadyProps) {
  const { printed, tagCount, pageCount, pdfBase64 } = tags;
  const stock = TAG_STOCKS[setup.stock];
  const save = useSave();
  const [marking, setMarking] = useState<{ problem?: string }>();
  const withoutBarcode = useItemsById(printed.flatMap((tag) => (tag.hasBarcode ? [] : tag.itemId)));
  const withLettersMissing = useItemsById(printed.flatMap((tag) => (tag.hasAllLetters ? [] : tag.itemId)));

  async function markAsTagged() {
    setup.change({ firstLabel: nextFreeLabel(stock, tagCount, setup.firstLabel) });
    // The price on the paper, so that an item repriced in the meantime still needs a tag.
    const result = await save(
      printed.map(({ itemId, priceCents }) => ({
        type: 'item.update',
        id: itemId,
        taggedPriceCents: priceCents,
      })),
      { onRefusal: 'skip' },
    );
    setMarking({ problem: result.ok ? undefined : result.refusal.message });
  }

  const footer = (
    <>
      <PdfButtons fileName="Price tags.pdf" pdfBase64={pdfBase64} onSent={markAsTagged} />
      {marking && <Button label="Done" variant="plain" onPress={onDone} />}
    </>
  );

  return (
    <Screen title="Your tags are ready" onBack={onClose} footer={footer}>
      <EmptyState
        icon="barcode-outline"
        title={describeRun(stock, tagCount, pageCount)}
        hint={`${stock.name}. Print at 100%, not “Fit to page”.`}
      />
      <ItemsNotice
        title="SKU printed as text, with no barcode"
        advice="For a barcode, use a shorter SKU of plain letters and digits, or a larger label."
        items={withoutBarcode}
      />
      <ItemsNotice
        title="Some letters are left out"
        advice="Tags have no font for them. Check the PDF before you print."
        items={withLettersMissing}
      />
      {marking && (
        <Notice
          tone={marking.problem ? 'red' : 'green'}
          message={marking.problem ?? 'Marked as tagged. If the paper jams, print again from here.'}
        />
      )}
    </Screen>
  );
}
