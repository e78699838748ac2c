import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

export function importForm(file: string | Uint8Array, fields: Record<string, string>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([Buffer.from(file)]), 'my sheet.csv');
  return form;
}

export function zipOf(name: string, contents: Buffer): Promise<Buffer> {
  const zip = new ZipFile();
  zip.addBuffer(contents, name, { compressionLevel: 1 });
  zip.end();
  return buffer(zip.outputStream);
}
