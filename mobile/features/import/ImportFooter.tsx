import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { ImportAttempt } from './useImport';
import { itemsAndSales } from './wording';

interface ImportFooterProps {
  attempt: ImportAttempt;
  onCommit: () => void;
  onPreview: () => void;
}

/** The next action. A problem shows here too, where it is in view however long the preview is. */
export function ImportFooter({
  attempt: { preview, stage, problem },
  onCommit,
  onPreview,
}: ImportFooterProps) {
  if (problem) {
    return (
      <>
        <Notice tone="red" message={problem.message} />
        {problem.retry && (
          <Button label="Try again" onPress={problem.retry === 'commit' ? onCommit : onPreview} />
        )}
      </>
    );
  }
  const isAnswered = preview?.questions.every(({ answer }) => answer !== null);
  const isReady = Boolean(preview && isAnswered && preview.sample.length > 0);
  const waitingFor = stage
    ? 'Reading your file'
    : isAnswered
      ? 'Nothing to import'
      : 'Answer above to import';
  return (
    <Button
      label={preview && isReady && !stage ? `Import ${itemsAndSales(preview.totals)}` : waitingFor}
      busy={stage !== undefined}
      disabled={!isReady}
      onPress={onCommit}
    />
  );
}
