import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { FoldingSection } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useHttp } from '@/hooks/useHttp';
import { makeAlignmentPage } from '@/services/tags';
import { Nudge } from './Nudge';
import { PdfButtons } from './PdfButtons';
import { usePdfRequest } from './usePdfRequest';
import type { PrinterSetup } from './usePrinterSetup';

export function AlignmentSection({ setup: { stock, offset, change } }: { setup: PrinterSetup }) {
  const http = useHttp();
  const setting = JSON.stringify([stock, offset]);
  const page = usePdfRequest(async () => {
    const reply = await makeAlignmentPage(http, { stock, offset });
    return reply.ok ? { ...reply, data: { ...reply.data, madeFor: setting } } : reply;
  });
  const isMoved = offset.rightMm !== 0 || offset.downMm !== 0;
  return (
    <FoldingSection
      title="Line up your printer"
      tone="slate"
      summary={isMoved ? 'Your adjustment is saved' : 'If tags miss their labels'}
    >
      <Text color="secondary">
        Print the alignment page, then move the tags until its outlines match your labels. This phone
        remembers it.
      </Text>
      <Nudge
        axis="across"
        mm={offset.rightMm}
        onChange={(rightMm) => change({ offset: { ...offset, rightMm } })}
      />
      <Nudge
        axis="down"
        mm={offset.downMm}
        onChange={(downMm) => change({ offset: { ...offset, downMm } })}
      />
      {page.problem && <Notice tone="red" message={page.problem} />}
      {page.pdf?.madeFor === setting ? (
        <>
          <Text color="secondary">
            Print it at 100%. For sheets, use plain paper and hold it to the light over a sheet of labels.
          </Text>
          <PdfButtons fileName="Alignment page.pdf" pdfBase64={page.pdf.pdfBase64} />
        </>
      ) : (
        <Button
          label="Make alignment page"
          icon="grid-outline"
          variant="outline"
          busy={page.isBusy}
          onPress={page.request}
        />
      )}
    </FoldingSection>
  );
}
