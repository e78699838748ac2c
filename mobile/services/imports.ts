import type { ImportKind } from '@booth/core/imports/fields';
import type {
  ImportAnswers,
  ImportMapping,
  ImportPreview,
  ImportResult,
  PastImport,
  UndoResult,
} from '@booth/core/imports/wire';
import { localInstant } from '@booth/core/localTime';
import type { PickedDocument } from '@/lib/device/pickDocument';
import type { Http } from './http';

export interface ImportRequest {
  file: PickedDocument;
  boothId: string;
  kind: ImportKind;
  mapping: ImportMapping;
  answers: ImportAnswers;
}

// Long enough to send 20 MB over a weak signal.
const timeoutMs = 5 * 60_000;

function formOf({ file, boothId, kind, mapping, answers }: ImportRequest, commit: boolean): FormData {
  const form = new FormData();
  form.append('boothId', boothId);
  form.append('kind', kind);
  form.append('commit', String(commit));
  form.append('mapping', JSON.stringify(mapping));
  form.append('answers', JSON.stringify(answers));
  form.append('at', localInstant(new Date()));
  form.append('fileName', file.name);
  form.append('file', file.part);
  return form;
}

export const previewImport = (http: Http, request: ImportRequest) =>
  http<ImportPreview>('POST', '/imports', { body: formOf(request, false), timeoutMs });

export const commitImport = (http: Http, request: ImportRequest, key: string) =>
  http<ImportResult>('POST', '/imports', { body: formOf(request, true), key, timeoutMs });

export const listImports = (http: Http) => http<{ imports: PastImport[] }>('GET', '/imports');

/** An import is undone only once, so its id serves as the key. */
export const undoImport = (http: Http, id: string) =>
  http<UndoResult>('DELETE', `/imports/${id}`, { key: `undo-${id}`, timeoutMs });
