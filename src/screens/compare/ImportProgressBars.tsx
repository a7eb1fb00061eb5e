import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/common/ProgressBar';
import { LIBRARY_TEXT } from '../../constants/text/libraryText';
import { cancelImport } from '../../store/library/libraryActions';
import { useLibraryStore } from '../../store/libraryStore';
import { useProgressStore } from '../../store/progressStore';
import { showErrorNotice } from '../../utils/showNotice';

/** A bar for each model that is being read. A comparison waits for all of them, in one queue. */
export function ImportProgressBars(): ReactElement[] {
  const models = useLibraryStore((state) => state.models);
  const progressByModelId = useProgressStore((state) => state.progressByModelId);
  return models.flatMap(({ id, name }) => {
    const progress = progressByModelId[id];
    if (!progress) return [];
    return (
      <ProgressBar
        key={id}
        label={`${name} · ${LIBRARY_TEXT.phases[progress.phase]}`}
        fraction={progress.fraction}
        onCancel={() => cancelImport(id).catch(showErrorNotice)}
      />
    );
  });
}
