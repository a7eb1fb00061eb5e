import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { SegmentedSwitch } from '../../components/common/SegmentedSwitch';
import { Dialog } from '../../components/dialogs/Dialog';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { EXPORT_TEXT } from '../../constants/text/exportText';
import type { TableFormat } from '../../engine/export/table';
import { useServices } from '../../services/servicesContext';
import { useSettingsStore } from '../../store/settingsStore';
import { layoutStyles } from '../../theme/layoutStyles';
import { ExportProgress } from './ExportProgress';
import { createTableExport, type ExportableTable } from './tableExport';
import { useFileExport } from './useFileExport';

interface TableExportDialogProps {
  table: ExportableTable;
  onClose: () => void;
}

const FORMAT_OPTIONS = (['csv', 'xlsx', 'json'] as const).map((value) => ({
  value,
  label: EXPORT_TEXT.formatLabels[value],
}));

/** It stays open under the share sheet, since iOS dismisses a sheet with the modal that shows it. */
export function TableExportDialog({ table, onClose }: TableExportDialogProps): ReactElement {
  const { engine } = useServices();
  const defaultFormat = useSettingsStore((settings) => settings.defaultExportFormat);
  const [format, setFormat] = useState<TableFormat>(
    defaultFormat === 'report' ? 'csv' : defaultFormat,
  );
  const exportState = useFileExport();

  const buttons = (
    <>
      <Button
        label={COMMON_TEXT.cancel}
        variant="quiet"
        onPress={onClose}
        style={layoutStyles.fill}
      />
      <Button
        label={EXPORT_TEXT.export}
        onPress={() => exportState.startExport(createTableExport(engine, table, format), onClose)}
        style={layoutStyles.fill}
      />
    </>
  );
  return (
    <Dialog
      title={EXPORT_TEXT.exportSubject(table.title)}
      onClose={onClose}
      actions={exportState.isExporting ? <ExportProgress state={exportState} /> : buttons}
    >
      <SegmentedSwitch
        label={EXPORT_TEXT.format}
        value={format}
        options={FORMAT_OPTIONS}
        onChange={setFormat}
      />
    </Dialog>
  );
}
