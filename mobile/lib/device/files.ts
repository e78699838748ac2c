import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { serverUrl } from './serverUrl';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  contents: Uint8Array<ArrayBuffer> | string;
}

export interface Download extends Omit<OutgoingFile, 'contents'> {
  /** On our server, with any query. */
  path: string;
  token: string;
  onProgress?: (bytes: number) => void;
}

export const outgoingFolder = () => new Directory(Paths.cache, 'outgoing');

function outgoing(name: string): File {
  const folder = outgoingFolder();
  folder.create({ idempotent: true });
  return new File(folder, name);
}

function written(name: string, contents: OutgoingFile['contents']): File {
  const file = outgoing(name);
  file.create({ overwrite: true });
  file.write(contents);
  return file;
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export async function shareFile({ name, mimeType, contents }: OutgoingFile): Promise<void> {
  await shareAsync(written(name, contents).uri, { mimeType, dialogTitle: name });
}

/** Streams to disk, so a large export never sits in memory. Rejects when the server refuses. */
export async function shareDownload({ path, token, name, mimeType, onProgress }: Download): Promise<void> {
  const file = await File.downloadFileAsync(serverUrl + path, outgoing(name), {
    headers: { Authorization: `Bearer ${token}` },
    idempotent: true,
    onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
  });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Opens the system's print dialog. Only iOS reports that it was cancelled. */
export async function printPdf(pdf: Uint8Array<ArrayBuffer>): Promise<'sent' | 'cancelled'> {
  try {
    await printAsync({ uri: written('print.pdf', pdf).uri });
    return 'sent';
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE') return 'cancelled';
    throw error;
  }
}
