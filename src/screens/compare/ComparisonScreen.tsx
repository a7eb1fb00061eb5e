import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { COMPARE_TEXT } from '../../constants/text/compareText';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/servicesContext';
import { ExportProgress } from '../export/ExportProgress';
import { TableExportDialog } from '../export/TableExportDialog';
import { useFileExport } from '../export/useFileExport';
import { createComparisonReport, createComparisonTable } from './comparisonExports';
import { ComparisonResult } from './result/ComparisonResult';
import { useComparison } from './useComparison';

export function ComparisonScreen({ route }: RootScreenProps<'Comparison'>): ReactElement {
  const services = useServices();
  const comparisonQuery = useComparison(route.params.comparisonId);
  const comparison = comparisonQuery.data;
  const reportExport = useFileExport();
  const [isExportingTable, setIsExportingTable] = useState(false);

  return (
    <ScreenFrame
      title={COMPARE_TEXT.comparison}
      footer={reportExport.isExporting && <ExportProgress state={reportExport} />}
      actions={
        comparison && (
          <>
            <IconButton
              icon="file-document-outline"
              label={COMPARE_TEXT.shareReport}
              isDisabled={reportExport.isExporting}
              onPress={() => reportExport.startExport(createComparisonReport(services, comparison))}
            />
            <IconButton
              icon="export-variant"
              label={COMPARE_TEXT.exportTable}
              onPress={() => setIsExportingTable(true)}
            />
          </>
        )
      }
    >
      <QueryState query={comparisonQuery}>
        {(data) => <ComparisonResult key={data.id} comparison={data} />}
      </QueryState>
      {comparison && isExportingTable && (
        <TableExportDialog
          table={createComparisonTable(services.databases.user, comparison)}
          onClose={() => setIsExportingTable(false)}
        />
      )}
    </ScreenFrame>
  );
}
