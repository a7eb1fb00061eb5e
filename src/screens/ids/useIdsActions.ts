import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { IdsFile } from '../../database/ids/idsFileDao';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { ExternalFile } from '../../services/fileExchange';
import { loadSampleFile } from '../../services/sampleFiles';
import { useServices } from '../../services/servicesContext';
import { importIdsFile } from '../../store/ids/idsFileActions';
import { runIdsFile } from '../../store/ids/runIdsFile';
import { showNotice } from '../../utils/showNotice';
import { refreshIdsFilesAndRuns } from './idsQueries';

interface IdsActions {
  isImporting: boolean;
  /** The file that the last import refused. */
  refusal: { fileName: string; error: unknown } | null;
  /** Each import also runs the file. */
  importPickedFile(): void;
  importSample(): void;
  runFile(file: IdsFile): void;
}

export function useIdsActions(modelId: string): IdsActions {
  const services = useServices();
  const navigation = useRootNavigation();
  const [refusal, setRefusal] = useState<IdsActions['refusal']>(null);

  const runMutation = useMutation({
    mutationFn: (file: IdsFile) => runIdsFile(services, modelId, file),
    onMutate: () => setRefusal(null),
    onSuccess: (runId) => {
      if (runId === null) return;
      if (navigation.isFocused()) navigation.push('IdsRun', { runId });
      else showNotice('info', IDS_TEXT.runFinished, IDS_TEXT.runFinishedDetail);
    },
    onSettled: refreshIdsFilesAndRuns,
  });
  const importMutation = useMutation({
    mutationFn: (source: ExternalFile) => importIdsFile(services, source),
    onSuccess: async (file) => {
      await refreshIdsFilesAndRuns();
      runMutation.mutate(file);
    },
    onError: (error, source) => setRefusal({ fileName: source.name, error }),
  });
  const pickMutation = useMutation({
    mutationFn: (pickSource: () => Promise<ExternalFile | undefined>) => pickSource(),
    onSuccess: (source) => source && importMutation.mutate(source),
  });

  return {
    isImporting: importMutation.isPending,
    refusal,
    importPickedFile: () =>
      pickMutation.mutate(async () => (await services.filePicker.pickFiles('ids'))[0]),
    importSample: () => pickMutation.mutate(() => loadSampleFile('requirements')),
    runFile: runMutation.mutate,
  };
}
