import type * as native from './files';
import { serverUrl } from './serverUrl';

const blobLifeMs = 10 * 60_000;

function temporaryUrl(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(url), blobLifeMs);
  return url;
}

function save(name: string, blob: Blob) {
  Object.assign(document.createElement('a'), { href: temporaryUrl(blob), download: name }).click();
}

export const shareFile: typeof native.shareFile = async ({ name, mimeType, contents }) =>
  save(name, new Blob([contents], { type: mimeType }));

export const shareDownload: typeof native.shareDownload = async ({ path, token, name, onProgress }) => {
  const reply = await fetch(serverUrl + path, { headers: { Authorization: `Bearer ${token}` } });
  if (!reply.ok || !reply.body) throw new Error(`The download failed with status ${reply.status}.`);
  let received = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, next) {
      received += chunk.length;
      onProgress?.(received);
      next.enqueue(chunk);
    },
  });
  save(name, await new Response(reply.body.pipeThrough(counter), { headers: reply.headers }).blob());
};

/** Opens the browser's own PDF viewer, which prints. If pop-ups are blocked, the file is downloaded. */
export const printPdf: typeof native.printPdf = async (pdf) => {
  const blob = new Blob([pdf], { type: 'application/pdf' });
  if (!open(temporaryUrl(blob))) save('print.pdf', blob);
  return 'sent';
};
