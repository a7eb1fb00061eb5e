import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/common/ProgressBar';
import { LIBRARY_TEXT } from '../../constants/text/libraryText';
import { cancelImport } from '../../store/library/libraryActions';
import { useImportProgress } from '../../store/progressStore';
import { showErrorNotice } from '../../utils/showNotice';

/** Apart from its card, so that a progress report renders the bar alone. */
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
