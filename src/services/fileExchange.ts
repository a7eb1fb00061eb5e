/** A file outside the app's storage. `FileStorage.copyIn` makes the app's own copy. */
export interface ExternalFile {
  name: string;
  uri: string;
  /** Null when the sender does not report a size. */
  sizeBytes: number | null;
  /** On the desktop, the content of a picked, dropped or double-clicked file. */
  blob?: Blob;
}

export type FileKind = 'model' | 'ids' | 'bcf';

export const FILE_EXTENSIONS: Record<FileKind, readonly string[]> = {
  model: ['.ifc', '.ifczip', '.ifcxml', '.ifcxmlzip', '.zip', '.xml'],
  ids: ['.ids'],
  bcf: ['.bcf', '.bcfzip'],
};

/** Any other extension is tried as a model, whose form is detected by content. */
export function getFileKind(fileName: string): FileKind {
  const hasExtensionOf = (kind: FileKind): boolean =>
    FILE_EXTENSIONS[kind].some((extension) => fileName.toLowerCase().endsWith(extension));
  if (hasExtensionOf('ids')) return 'ids';
  return hasExtensionOf('bcf') ? 'bcf' : 'model';
}

export interface FilePicker {
  /** Resolves to an empty array when the user cancels. Only models allow multiple selection. */
  pickFiles(kind: FileKind): Promise<ExternalFile[]>;
}

export interface IncomingFilesListener {
  onFiles(files: ExternalFile[]): void;
  onError(error: unknown): void;
  /** Files are being dragged over the desktop window, or no longer are. */
  onDragChange(isDragging: boolean): void;
}

/** Files sent by the system: "open in", the share sheet, a double click or a drop. */
export interface IncomingFiles {
  /** Also delivers the files that launched the app. Returns a function that unsubscribes. */
  subscribe(listener: IncomingFilesListener): () => void;
}

export interface FileSharing {
  /** Opens the share sheet, or saves the file on the desktop, under the last segment of `path`. */
  shareFile(path: string, mimeType: string): Promise<'shared' | 'unavailable'>;
}
