import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/common/ProgressBar';
import { LIBRARY_TEXT } from '../../constants/text/libraryText';
import { cancelImport } from '../../store/library/libraryActions';
import { useImportProgress } from '../../store/progressStore';
import { showErrorNotice } from '../../utils/showNotice';

/** Separate from `ModelCard`, so that a progress report re-renders only the bar. */
export function ImportProgressBar({ modelId }: { modelId: string }): ReactElement | null {
  const progress = useImportProgress(modelId);
  if (!progress) return null;
  return (
    <ProgressBar
      label={LIBRARY_TEXT.phases[progress.phase]}
      fraction={progress.fraction}
      onCancel={() => cancelImport(modelId).catch(showErrorNotice)}
    />
  );
}
