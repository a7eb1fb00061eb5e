import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { EXPORT_TEXT } from '../../constants/text/exportText';
import { JobCancelledError } from '../../services/engine/engineHost';
import { useServices } from '../../services/servicesContext';
import { getExportPath } from '../../services/storagePaths';
import { showNotice } from '../../utils/showNotice';
import { useCancellation } from '../../utils/useCancellation';
import type { FileExport } from './fileExport';

export interface FileExportState {
  /** True from the start of writing until the share sheet closes. */
  isExporting: boolean;
  fraction: number;
  startExport(fileExport: FileExport, onDone?: () => void): void;
  cancelExport(): void;
}

/** Writes a file and shares it. A failure shows as a notice; leaving the screen cancels. */
export function useFileExport(): FileExportState {
  const { files, sharing } = useServices();
  const [fraction, setFraction] = useState(0);
  const { createController, cancelRun } = useCancellation();

  const mutation = useMutation({
    mutationFn: async ({ fileName, mimeType, writeFile }: FileExport): Promise<void> => {
      const outputPath = getExportPath(fileName);
      const { signal } = createController();
      setFraction(0);
      try {
        await writeFile(outputPath, { signal, onProgress: setFraction });
      } catch (error) {
        await files.removePath(outputPath);
        if (error instanceof JobCancelledError) return;
        throw error;
      }

      setFraction(1);
      const outcome = await sharing.shareFile(outputPath, mimeType);
      if (outcome === 'shared') showNotice('pass', EXPORT_TEXT.exported, fileName);
      else showNotice('warn', COMMON_TEXT.sharingUnavailable, EXPORT_TEXT.keptInCache);
    },
  });

  return {
    isExporting: mutation.isPending,
    fraction,
    startExport: (fileExport, onDone) => mutation.mutate(fileExport, { onSettled: onDone }),
    cancelExport: cancelRun,
  };
}
