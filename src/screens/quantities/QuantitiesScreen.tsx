import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { CutShortBanner } from '../../components/common/CutShortBanner';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { QUANTITIES_TEXT } from '../../constants/text/quantitiesText';
import { createArrayRowSource } from '../../database/export/rowSource';
import {
  createNoDataSet,
  createQuantityRowSet,
  DEFAULT_QUANTITY_FILTER,
} from '../../database/quantities/quantitiesDao';
import type { RootScreenProps } from '../../navigation/routes';
import { useModelFile } from '../../store/libraryStore';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { useStoreyOptions } from '../entities/useStoreyOptions';
import { TableExportDialog } from '../export/TableExportDialog';
import { useModelSummary } from '../../store/useModelSummary';
import { useQuantitiesStyles } from './quantitiesStyles';
import { QuantityCard } from './QuantityCard';
import { QuantityControls } from './QuantityControls';
import { QuantityGrid } from './QuantityGrid';
import {
  createQuantityTable,
  listExportCells,
  type Measure,
  type QuantityLine,
} from './quantityTable';
import { ShapeMeasurement } from './ShapeMeasurement';
import { useQuantities } from './useQuantities';

/** A longer figure would wrap between its digits in a tablet's columns. */
const MAX_TABLET_FIGURE_LENGTH = 15;

function hasLongFigure({ figures }: QuantityLine): boolean {
  return Object.values(figures).some(
    (figure) => figure && figure.text.length > MAX_TABLET_FIGURE_LENGTH,
  );
}

export function QuantitiesScreen({
  route,
  navigation,
}: RootScreenProps<'Quantities'>): ReactElement {
  const { modelId } = route.params;
  const styles = useQuantitiesStyles();
  const { isWide, hasThreePanes } = useLayout();
  const modelName = useModelFile(modelId)?.name ?? '';
  const [filter, setFilter] = useState(DEFAULT_QUANTITY_FILTER);
  const [chosenMeasure, setChosenMeasure] = useState<Measure | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);

  const lengthUnit = useModelSummary(modelId).data?.lengthUnit ?? null;
  const storeyLabel =
    useStoreyOptions(modelId).find(({ value }) => value === filter.storey)?.label ?? '';
  const quantitiesQuery = useQuantities(modelId, filter);
  const table = createQuantityTable(quantitiesQuery.data?.rows ?? [], lengthUnit, chosenMeasure);
  const noDataCount = table.lines.reduce((total, { row }) => total + row.noData, 0);
  const elementCount = table.lines.reduce((total, { row }) => total + row.count, 0);

  const openLine = ({ label, row }: QuantityLine): void =>
    navigation.navigate('ElementList', {
      title: label,
      entitySet: createQuantityRowSet(modelId, filter, row),
    });
  const openNoData = (): void =>
    navigation.navigate('ElementList', {
      title: QUANTITIES_TEXT.noData,
      entitySet: createNoDataSet(modelId, filter),
    });

  const hasColumns = hasThreePanes || (isWide && !table.lines.some(hasLongFigure));
  const lines = hasColumns ? (
    <QuantityGrid table={table} onLinePress={openLine} />
  ) : (
    <View style={layoutStyles.column}>
      {table.lines.map((line) => (
        <QuantityCard key={line.key} line={line} onPress={() => openLine(line)} />
      ))}
    </View>
  );

  return (
    <ScreenFrame
      title={QUANTITIES_TEXT.title}
      actions={
        <IconButton
          icon="export-variant"
          label={QUANTITIES_TEXT.exportTable}
          isDisabled={table.lines.length === 0 || quantitiesQuery.isPlaceholderData}
          onPress={() => setIsExportOpen(true)}
        />
      }
    >
      <QueryState query={quantitiesQuery}>
        {({ hasShapes }) => (
          <ScrollView contentContainerStyle={[layoutStyles.content, styles.content]}>
            <CutShortBanner modelId={modelId} />
            <QuantityControls
              modelId={modelId}
              table={table}
              filter={filter}
              onFilterChange={setFilter}
              onMeasureChange={setChosenMeasure}
            />
            {table.lines.length === 0 ? (
              <EmptyState icon="ruler-square" message={QUANTITIES_TEXT.noElements} />
            ) : (
              <>
                {noDataCount > elementCount / 2 && (
                  <Banner message={QUANTITIES_TEXT.mostlyNoData} />
                )}
                <ShapeMeasurement
                  modelId={modelId}
                  hasShapes={hasShapes}
                  hasMeasuredVolumes={table.measures.includes('measuredVolume')}
                />
                {lines}
              </>
            )}
            {noDataCount > 0 && (
              <Banner
                message={QUANTITIES_TEXT.noDataSummary(noDataCount)}
                action={<Button label={QUANTITIES_TEXT.listNoData} onPress={openNoData} />}
              />
            )}
          </ScrollView>
        )}
      </QueryState>
      {isExportOpen && (
        <TableExportDialog
          table={{
            modelName,
            title: QUANTITIES_TEXT.title,
            headers: QUANTITIES_TEXT.exportHeaders,
            createRowSource: () =>
              createArrayRowSource(table.lines.map((line) => listExportCells(line, storeyLabel))),
          }}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
