import { Card } from '@/components/Card';
import { Loading } from '@/components/Loading';
import { ProgressBar } from '@/components/ProgressBar';
import { useAppSelector } from '@/hooks/useStore';

/** The server saves all of a file or none, so only the way back to this phone can be measured. */
export function ImportProgress({ isSaved, what }: { isSaved: boolean; what: string }) {
  const fetched = useAppSelector(({ sync }) => sync.progress);
  return (
    <Card>
      {isSaved ? (
        <ProgressBar label="Saved. Bringing them to this phone" fraction={fetched ?? 0} />
      ) : (
        <Loading label={`Saving ${what}`} />
      )}
    </Card>
  );
}
