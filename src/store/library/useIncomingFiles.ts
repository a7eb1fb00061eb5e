import { useEffect, useEffectEvent, useState } from 'react';
import { getFileKind, type ExternalFile } from '../../services/fileExchange';
import { useServices } from '../../services/servicesContext';
import { addIncomingDocument, type DocumentKind } from '../incomingDocumentStore';
import { importModels } from './libraryActions';

interface IncomingFileHandlers {
  /** Models have arrived, and their progress is about to show in the Library. */
  onImportStart(): void;
  onModelReady(modelId: string): void;
  /** An IDS or BCF file is waiting in `useIncomingDocumentStore`. */
  onDocument(kind: DocumentKind, fileName: string): void;
  onError(error: unknown): void;
}

/** Imports the files that the system sends. Call it once, when navigation is ready. */
export function useIncomingFiles(handlers: IncomingFileHandlers): { isDragging: boolean } {
  const services = useServices();
  const [isDragging, setIsDragging] = useState(false);

  async function receiveFiles(files: ExternalFile[]): Promise<void> {
    const modelFiles: ExternalFile[] = [];
    for (const file of files) {
      const kind = getFileKind(file.name);
      if (kind === 'model') {
        modelFiles.push(file);
      } else {
        addIncomingDocument(kind, file);
        handlers.onDocument(kind, file.name);
      }
    }
    if (modelFiles.length === 0) return;
    handlers.onImportStart();
    const modelId = await importModels(services, modelFiles);
    if (modelId !== null) handlers.onModelReady(modelId);
  }

  const onError = useEffectEvent((error: unknown) => handlers.onError(error));
  const onFiles = useEffectEvent((files: ExternalFile[]) => {
    receiveFiles(files).catch(handlers.onError);
  });

  useEffect(
    () => services.incomingFiles.subscribe({ onFiles, onError, onDragChange: setIsDragging }),
    [services],
  );
  return { isDragging };
}
