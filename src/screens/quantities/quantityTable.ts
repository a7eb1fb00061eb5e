import { QUANTITIES_TEXT } from '../../constants/text/quantitiesText';
import type { QuantityRow } from '../../database/quantities/quantityRows';
import type { TableCell } from '../../engine/export/table';
import type { ModelSummary } from '../../engine/model/modelSummary';
import { getPluralClassLabel } from '../../utils/classLabels';
import { formatCount, formatPercent, formatQuantity } from '../../utils/formatNumber';

export type Measure = 'count' | 'area' | 'volume' | 'measuredVolume';

type LengthUnit = ModelSummary['lengthUnit'];

export interface Figure {
  value: number;
  unit: string | null;
  text: string;
  /** What fed the figure. */
  secondaryText: string | null;
}

export interface QuantityLine {
  key: string;
  row: QuantityRow;
  label: string;
  figures: Record<Measure, Figure | null>;
  share: { percent: number; text: string } | null;
}

/** The bill of quantities as the screen, its export and the report show it. */
export interface QuantityTable {
  /** The columns. Measured volume is one of them only once a shape has been measured. */
  measures: Measure[];
  shareMeasure: Measure;
  /** Largest share first. */
  lines: QuantityLine[];
}

const MIN_PRINTED_PERCENT = 0.1;
const METRES_PER_FOOT = 0.3048;
const IMPERIAL_LENGTH_FACTORS = [METRES_PER_FOOT, METRES_PER_FOOT / 12];

/** The tolerance admits the US survey foot. */
function isImperial(lengthUnit: LengthUnit): boolean {
  return IMPERIAL_LENGTH_FACTORS.some(
    (factor) => Math.abs((lengthUnit?.factor ?? 1) / factor - 1) < 1e-4,
  );
}

function createFigure(
  value: number | null,
  unit: string | null,
  secondaryText: string,
): Figure | null {
  if (value === null) return null;
  const text = formatQuantity(value, unit || QUANTITIES_TEXT.noUnit);
  return { value, unit, text, secondaryText };
}

function createFigures(row: QuantityRow, lengthUnit: LengthUnit): QuantityLine['figures'] {
  const { count, measuredVolume } = row;
  const measuredShapes = QUANTITIES_TEXT.measuredShapes(row.measuredCount, count);
  return {
    count: { value: count, unit: null, text: formatCount(count), secondaryText: null },
    area: createFigure(row.area, row.areaUnit, row.areaNames.join(', ')),
    volume: createFigure(row.volume, row.volumeUnit, row.volumeNames.join(', ')),
    measuredVolume:
      measuredVolume !== null && isImperial(lengthUnit)
        ? createFigure(measuredVolume / METRES_PER_FOOT ** 3, 'ft³', measuredShapes)
        : createFigure(measuredVolume, 'm³', measuredShapes),
  };
}

function formatShare(percent: number): string {
  const isTiny = percent > 0 && percent < MIN_PRINTED_PERCENT;
  return isTiny ? `<${formatPercent(MIN_PRINTED_PERCENT)}` : formatPercent(percent);
}

/** A share is of the total in the figure's own unit, since units are never summed together. */
function calculateShare(figure: Figure | null, columnFigures: Figure[]): QuantityLine['share'] {
  if (!figure) return null;
  const sameUnitFigures = columnFigures.filter(({ unit }) => unit === figure.unit);
  const total = sameUnitFigures.reduce((sum, { value }) => sum + Math.abs(value), 0);
  if (total === 0) return null;

  const percent = (100 * Math.abs(figure.value)) / total;
  const text = formatShare(percent);
  const hasMixedUnits = sameUnitFigures.length < columnFigures.length;
  return {
    percent,
    text: hasMixedUnits && figure.unit ? QUANTITIES_TEXT.shareOfUnit(text, figure.unit) : text,
  };
}

/** Shares are of `chosenMeasure` if it is a column, or else of a volume, or else of the count. */
export function createQuantityTable(
  rows: QuantityRow[],
  lengthUnit: LengthUnit,
  chosenMeasure: Measure | null,
): QuantityTable {
  const figuresByRow = rows.map((row) => createFigures(row, lengthUnit));
  const listFigures = (measure: Measure): Figure[] =>
    figuresByRow.flatMap((figures) => figures[measure] ?? []);
  const hasFigures = (measure: Measure): boolean => listFigures(measure).length > 0;

  const measures: Measure[] = ['count', 'area', 'volume'];
  if (hasFigures('measuredVolume')) measures.push('measuredVolume');
  const shareMeasure =
    measures.find((measure) => measure === chosenMeasure) ??
    (['volume', 'measuredVolume'] as const).find(hasFigures) ??
    'count';
  const shareFigures = listFigures(shareMeasure);

  const lines = rows.map((row, index) => ({
    key: [row.type, row.areaUnit, row.volumeUnit].join(),
    row,
    label: getPluralClassLabel(row.type),
    figures: figuresByRow[index],
    share: calculateShare(figuresByRow[index][shareMeasure], shareFigures),
  }));
  lines.sort((first, second) => (second.share?.percent ?? -1) - (first.share?.percent ?? -1));
  return { measures, shareMeasure, lines };
}

/** Unrounded values, in the order of `QUANTITIES_TEXT.exportHeaders`. */
export function listExportCells({ row, figures }: QuantityLine, storeyLabel: string): TableCell[] {
  const figureCells = [figures.area, figures.volume, figures.measuredVolume].flatMap((figure) =>
    figure ? [figure.value, figure.unit, figure.secondaryText] : [null, null, null],
  );
  return [row.type, storeyLabel, row.count, row.noData, ...figureCells];
}
