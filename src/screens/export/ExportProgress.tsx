import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/common/ProgressBar';
import { EXPORT_TEXT } from '../../constants/text/exportText';
import type { FileExportState } from './useFileExport';

export function ExportProgress({ state }: { state: FileExportState }): ReactElement {
  return (
    <ProgressBar
      fraction={state.fraction}
      label={EXPORT_TEXT.exporting}
      onCancel={state.cancelExport}
    />
  );
}
