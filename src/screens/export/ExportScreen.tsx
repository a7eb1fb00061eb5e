import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/common/Card';
import { CheckboxRow } from '../../components/common/CheckboxRow';
import { FooterButton } from '../../components/common/FooterButton';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { EXPORT_TEXT } from '../../constants/text/exportText';
import { countEntitySet } from '../../database/entity-set/entitySetDao';
import { createAllElementsSet } from '../../database/overview/overviewDao';
import type { PropertyColumn } from '../../engine/export/exportElements';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/servicesContext';
import { useModelFile } from '../../store/libraryStore';
import { useSettingsStore } from '../../store/settingsStore';
import { useModelSummary } from '../../store/useModelSummary';
import { ColumnsCard } from './ColumnsCard';
import { createElementExport } from './elementExport';
import { ExportProgress } from './ExportProgress';
import type { ExportFormat } from './fileExport';
import { createModelReportOutline } from './report/modelReport';
import { createReportExport } from './report/reportExport';
import { useFileExport } from './useFileExport';

const LIST_FORMATS: ExportFormat[] = ['csv', 'xlsx', 'json'];
const MODEL_FORMATS: ExportFormat[] = [...LIST_FORMATS, 'report'];

export function ExportScreen({ route }: RootScreenProps<'Export'>): ReactElement {
  const { modelId, title, entitySet: listSet } = route.params;
  const entitySet = listSet ?? createAllElementsSet(modelId);
  const formats = listSet ? LIST_FORMATS : MODEL_FORMATS;

  const services = useServices();
  const modelFile = useModelFile(modelId);
  const summaryQuery = useModelSummary(modelId);
  const { data: elementCount } = useQuery({
    queryKey: ['entityCount', entitySet],
    queryFn: () => countEntitySet(services.databases.cache, entitySet),
  });
  const defaultFormat = useSettingsStore((settings) => settings.defaultExportFormat);
  const [format, setFormat] = useState(
    formats.includes(defaultFormat) ? defaultFormat : formats[0],
  );
  const [propertyColumns, setPropertyColumns] = useState<PropertyColumn[]>([]);
  const [includesPicture, setIncludesPicture] = useState(true);
  const exportState = useFileExport();

  const model = modelFile &&
    summaryQuery.data && { services, modelFile, summary: summaryQuery.data };
  const exportButton = model && (
    <FooterButton
      label={EXPORT_TEXT.exportSubject(EXPORT_TEXT.formatLabels[format])}
      icon="export-variant"
      onPress={() =>
        exportState.startExport(
          format === 'report'
            ? createReportExport(model, createModelReportOutline(includesPicture))
            : createElementExport(model, { format, entitySet, title, propertyColumns }),
        )
      }
    />
  );

  return (
    <ScreenFrame
      title={EXPORT_TEXT.title}
      isScrollable
      footer={exportState.isExporting ? <ExportProgress state={exportState} /> : exportButton}
    >
      <QueryState query={summaryQuery}>
        {() => (
          <>
            <Card
              icon={listSet ? 'format-list-bulleted' : 'office-building-outline'}
              title={title ?? EXPORT_TEXT.wholeModel}
              subtitle={elementCount === undefined ? ' ' : EXPORT_TEXT.elementCount(elementCount)}
            />
            <Card title={EXPORT_TEXT.format}>
              <View role="radiogroup" aria-label={EXPORT_TEXT.format}>
                {formats.map((option) => (
                  <CheckboxRow
                    key={option}
                    role="radio"
                    label={EXPORT_TEXT.formatLabels[option]}
                    description={EXPORT_TEXT.formatDescriptions[option]}
                    isChecked={option === format}
                    onChange={() => setFormat(option)}
                  />
                ))}
              </View>
            </Card>
            {format === 'report' && (
              <Card>
                <CheckboxRow
                  label={EXPORT_TEXT.includePicture}
                  description={EXPORT_TEXT.includePictureDetail}
                  isChecked={includesPicture}
                  onChange={setIncludesPicture}
                />
              </Card>
            )}
            {(format === 'csv' || format === 'xlsx') && (
              <ColumnsCard
                modelId={modelId}
                listSet={listSet}
                columns={propertyColumns}
                onChange={setPropertyColumns}
              />
            )}
          </>
        )}
      </QueryState>
    </ScreenFrame>
  );
}
