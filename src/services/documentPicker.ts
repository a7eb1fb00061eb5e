import { getDocumentAsync } from 'expo-document-picker';
import type { ExternalFile, FileKind } from './fileExchange';

/** `types` are MIME types, or on the desktop also file extensions. */
export async function pickDocuments(
  kind: FileKind,
  types: readonly string[],
): Promise<ExternalFile[]> {
  const { assets } = await getDocumentAsync({
    type: [...types],
    multiple: kind === 'model',
    base64: false,
  });
  return (assets ?? []).map(({ name, uri, size, file }) => ({
    name,
    uri,
    sizeBytes: size ?? null,
    blob: file,
  }));
}
