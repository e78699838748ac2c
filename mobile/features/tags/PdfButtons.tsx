import { useState } from 'react';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Notice } from '@/components/Notice';
import { printPdf, shareFile } from '@/lib/device/files';

interface PdfButtonsProps {
  fileName: string;
  pdfBase64: string;
  onSent?: () => void;
}

/** Never in a sheet: on iOS the share and print dialogs would open beneath it. */
export function PdfButtons({ fileName, pdfBase64, onSent }: PdfButtonsProps) {
  const [problem, setProblem] = useState<string>();

  function send(way: (pdf: Uint8Array<ArrayBuffer>) => Promise<string | void>, whenFailed: string) {
    setProblem(undefined);
    way(Uint8Array.from(atob(pdfBase64), (byte) => byte.charCodeAt(0))).then(
      (outcome) => outcome !== 'cancelled' && onSent?.(),
      () => setProblem(whenFailed),
    );
  }

  const share = () =>
    send(
      (contents) => shareFile({ name: fileName, mimeType: 'application/pdf', contents }),
      'The PDF could not be shared. Free some space on this phone, then try again.',
    );
  const print = () =>
    send(printPdf, 'Printing did not start. Try again, or share the PDF and print it from there.');

  return (
    <>
      {problem && <Notice tone="red" message={problem} />}
      <Columns minWidth={120}>
        <Button label="Share PDF" icon="share-outline" variant="outline" onPress={share} />
        <Button label="Print" icon="print-outline" onPress={print} />
      </Columns>
    </>
  );
}
