import { Pill } from './Pill';

/** The one way that a record says it has not reached the server. Draws nothing once it has. */
export function SyncMark({ state }: { state: 'pending' | 'failed' | null | undefined }) {
  if (!state) return null;
  return state === 'pending' ? (
    <Pill label="Pending" tone="amber" icon="cloud-upload-outline" />
  ) : (
    <Pill label="Failed" tone="red" icon="alert-circle-outline" />
  );
}
