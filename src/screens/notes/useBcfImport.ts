import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { BcfImportSummary } from '../../engine/bcf/importBcf';
import { JobCancelledError } from '../../services/engine/engineHost';
import type { ExternalFile } from '../../services/fileExchange';
import { useServices } from '../../services/servicesContext';
import { takeIncomingDocuments, useIncomingDocumentStore } from '../../store/incomingDocumentStore';
import { runModelTask } from '../../store/library/modelTasks';
import { importBcfFile } from '../../store/notes/bcfActions';
import { showNotice } from '../../utils/showNotice';
import { useNoteMutation } from './noteQueries';

interface BcfImport {
  /** Null while no import runs. */
  progress: { fraction: number; cancel: () => void } | null;
  pickFile: () => void;
}

function showImportSummary({
  addedCount,
  updatedCount,
  conflictCount,
  missingFileCount,
}: BcfImportSummary): void {
  const changes = [
    addedCount > 0 && NOTES_TEXT.added(addedCount),
    updatedCount > 0 && NOTES_TEXT.updated(updatedCount),
  ].filter(Boolean);
  const warnings = [
    conflictCount > 0 && NOTES_TEXT.conflicts(conflictCount),
    missingFileCount > 0 && NOTES_TEXT.missingFiles(missingFileCount),
  ].filter(Boolean);
  const message = changes.join(', ') || NOTES_TEXT.nothingNew;
  if (warnings.length > 0) showNotice('warn', message, warnings.join(' '));
  else showNotice('pass', message);
}

/** Imports the BCF files that the user picks, drops or sends from another app. */
export function useBcfImport(modelId: string): BcfImport {
  const { filePicker } = useServices();
  const [fraction, setFraction] = useState(0);
  const [controllers, setControllers] = useState<AbortController[]>([]);

  const { mutate: importFile } = useNoteMutation(async (services, file: ExternalFile) => {
    const controller = new AbortController();
    const runImport = (signal: AbortSignal): Promise<BcfImportSummary> =>
      importBcfFile(services, modelId, file, { signal, onProgress: setFraction });
    setControllers((current) => [...current, controller]);
    try {
      showImportSummary(await runModelTask(modelId, runImport, controller));
    } catch (error) {
      if (!(error instanceof JobCancelledError)) throw error;
    } finally {
      setControllers((current) => current.filter((other) => other !== controller));
      setFraction(0);
    }
  });

  const picker = useMutation({
    mutationFn: () => filePicker.pickFiles('bcf'),
    onSuccess: (files) => files.forEach((file) => importFile(file)),
  });

  const incomingFiles = useIncomingDocumentStore((documents) => documents.bcf);
  useEffect(() => {
    takeIncomingDocuments('bcf').forEach((file) => importFile(file));
  }, [incomingFiles, importFile]);

  const cancelImport = (): void => controllers.forEach((controller) => controller.abort());
  return {
    progress: controllers.length > 0 ? { fraction, cancel: cancelImport } : null,
    pickFile: () => picker.mutate(),
  };
}
