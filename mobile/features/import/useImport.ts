import { useRef, useState } from 'react';
import { fileTooLarge, importLimits } from '@booth/core/imports/fields';
import type { ImportPreview, ImportResult } from '@booth/core/imports/wire';
import { useHttp } from '@/hooks/useHttp';
import { useSyncNow } from '@/hooks/useSync';
import { newId } from '@/lib/device/newId';
import { isPassing } from '@/services/http';
import { commitImport, previewImport, type ImportRequest } from '@/services/imports';
import { useSendWaiting } from './useSendWaiting';

export type ImportStage = 'reading' | 'saving' | 'fetching';

export interface ImportAttempt {
  request: ImportRequest;
  /** Kept across retries, so that a commit whose reply was lost is not stored twice. */
  key: string;
  stage?: ImportStage;
  /** While a changed request is being read, this is still the earlier one's. */
  preview?: ImportPreview;
  result?: ImportResult;
  problem?: { message: string; retry: 'preview' | 'commit' | null };
}

/** One file's way from the picker, through its previews, into the books. */
export function useImport() {
  const http = useHttp();
  const sync = useSyncNow();
  const sendWaiting = useSendWaiting();
  const [attempt, setAttempt] = useState<ImportAttempt | null>(null);
  const committing = useRef(false);

  // A reply to a request that has since been replaced is dropped.
  const update = (key: string, changes: Partial<ImportAttempt>) =>
    setAttempt((current) => (current?.key === key ? { ...current, ...changes } : current));

  async function preview(request: ImportRequest, earlier?: ImportPreview) {
    const key = newId();
    const fail = (message: string, canRetry: boolean) =>
      update(key, { stage: undefined, problem: { message, retry: canRetry ? 'preview' : null } });
    setAttempt({ request, key, stage: 'reading', preview: earlier });
    if (request.file.size > importLimits.fileBytes) return fail(fileTooLarge, false);
    const unsent = await sendWaiting();
    if (unsent) return fail(unsent, true);
    const reply = await previewImport(http, request);
    if (reply.ok) update(key, { stage: undefined, preview: reply.data });
    else fail(reply.message, isPassing(reply));
  }

  async function store({ key, request }: ImportAttempt) {
    const fail = (message: string, retry: 'preview' | 'commit') =>
      update(key, { stage: undefined, problem: { message, retry } });
    update(key, { stage: 'saving', problem: undefined });
    const unsent = await sendWaiting();
    if (unsent) return fail(unsent, 'commit');
    const reply = await commitImport(http, request, key);
    if (!reply.ok) return fail(reply.message, isPassing(reply) ? 'commit' : 'preview');
    update(key, { stage: 'fetching' });
    await sync();
    update(key, { stage: undefined, result: reply.data });
  }

  async function commit() {
    if (!attempt || committing.current) return;
    committing.current = true;
    await store(attempt);
    committing.current = false;
  }

  return { attempt, preview, commit, clear: () => setAttempt(null) };
}
