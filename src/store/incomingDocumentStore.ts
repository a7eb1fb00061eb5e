import { create } from 'zustand';
import type { ExternalFile, FileKind } from '../services/fileExchange';

export type DocumentKind = Exclude<FileKind, 'model'>;

/** IDS and BCF files that the system sent, waiting for the screen that imports them. */
export const useIncomingDocumentStore = create<Record<DocumentKind, ExternalFile[]>>(() => ({
  ids: [],
  bcf: [],
}));

export function addIncomingDocument(kind: DocumentKind, file: ExternalFile): void {
  useIncomingDocumentStore.setState((state) => ({ [kind]: [...state[kind], file] }));
}

/** Returns the waiting files of `kind` and removes them from the store. */
export function takeIncomingDocuments(kind: DocumentKind): ExternalFile[] {
  const files = useIncomingDocumentStore.getState()[kind];
  if (files.length > 0) useIncomingDocumentStore.setState({ [kind]: [] });
  return files;
}
