import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { IDS_TEXT } from '../../constants/text/idsText';
import { createFailureRowSource } from '../../database/ids/idsFailureDao';
import type { IdsRun } from '../../database/ids/idsRunDao';
import { useServices } from '../../services/servicesContext';
import { useModelFile } from '../../store/libraryStore';
import { TableExportDialog } from '../export/TableExportDialog';
import { useShowFailuresIn3d } from './useShowFailuresIn3d';

export function RunActions({ run }: { run: IdsRun }): ReactElement | null {
  const { user } = useServices().databases;
  const modelFile = useModelFile(run.modelId);
  const showFailuresIn3d = useShowFailuresIn3d(run, {}, IDS_TEXT.failuresTitle);
  const [isExportOpen, setIsExportOpen] = useState(false);
  if (!modelFile || run.specifications.every(({ failedCount }) => failedCount === 0)) return null;

  const table = {
    modelName: modelFile.name,
    title: IDS_TEXT.failuresTitle,
    headers: IDS_TEXT.tableHeaders,
    createRowSource: () => createFailureRowSource(user, run),
  };
  return (
    <>
      <IconButton icon="cube-outline" label={IDS_TEXT.showAllIn3d} onPress={showFailuresIn3d} />
      <IconButton
        icon="export-variant"
        label={IDS_TEXT.exportFailures}
        onPress={() => setIsExportOpen(true)}
      />
      {isExportOpen && <TableExportDialog table={table} onClose={() => setIsExportOpen(false)} />}
    </>
  );
}
