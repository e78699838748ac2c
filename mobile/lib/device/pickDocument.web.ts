import { getDocumentAsync } from 'expo-document-picker';
import type * as native from './pickDocument';

export const pickDocument: typeof native.pickDocument = async (mimeTypes) => {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, size: file.size, part: file } : null;
};
