import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedDocument {
  name: string;
  size: number;
  /** Append this to a `FormData`. */
  part: Blob;
}

/** Null when the user chose nothing. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
  if (!asset) return null;
  const part = new File(asset.uri);
  return { name: asset.name, size: part.size, part };
}
