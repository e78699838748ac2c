import { useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useSendWaiting } from '@/features/import/useSendWaiting';
import { countOf } from '@booth/core/countOf';
import { useToken } from '@/hooks/useHttp';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { shareDownload } from '@/lib/device/files';

const tenthOfMegabyte = 100_000;
const interrupted = 'The download did not finish. Check your signal and free space, and try again.';

export function AllMyData() {
  const token = useToken();
  const today = useToday();
  const sendWaiting = useSendWaiting();
  const photosWaiting = useAppSelector(({ sync }) => sync.photos.length);
  const [megabytes, setMegabytes] = useState<number | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const fetchArchive = () =>
    shareDownload({
      path: `/export?today=${today}`,
      token: token ?? '',
      name: `booth-vendor-sales-${today}.zip`,
      mimeType: 'application/zip',
      onProgress: (bytes) => setMegabytes(Math.round(bytes / tenthOfMegabyte) / 10),
    }).then(
      () => null,
      () => interrupted,
    );

  async function download() {
    setProblem(null);
    setMegabytes(0);
    setProblem((await sendWaiting()) ?? (await fetchArchive()));
    setMegabytes(null);
  }

  return (
    <SectionCard title="Everything" tone="accent">
      <Text color="secondary">
        One ZIP file with the three spreadsheets, every record in full and every photo.
      </Text>
      {photosWaiting > 0 && (
        <Notice
          tone="amber"
          message={`${countOf(photosWaiting, 'photo')} still uploading may be missing from it.`}
        />
      )}
      {problem && <Notice tone="red" message={problem} />}
      <Button
        label="Download all my data"
        icon="download-outline"
        busy={megabytes !== null}
        onPress={download}
      />
      {megabytes !== null && (
        <Text variant="hint" color="muted" align="center">
          {megabytes === 0 ? 'Packing your data' : `${megabytes.toFixed(1)} MB so far`}
        </Text>
      )}
    </SectionCard>
  );
}
