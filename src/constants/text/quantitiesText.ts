import { formatCount, formatCountOf } from '../../utils/formatNumber';

export const QUANTITIES_TEXT = {
  title: 'Quantities',
  basis: 'Net or gross',
  bases: { net: 'Net', gross: 'Gross' },
  shareOf: 'Share of',
  measures: { count: 'Count', area: 'Area', volume: 'Volume', measuredVolume: 'Measured volume' },
  type: 'Type',
  shareHeader: (measureLabel: string): string => `Share of ${measureLabel.toLowerCase()}`,
  noData: 'No data',
  noUnit: '(no unit)',
  mostlyNoData: 'Most of these elements have no area or volume in the file.',
  noDataCount: (count: number): string => `${formatCount(count)} with no data`,
  shareOfUnit: (percent: string, unit: string): string => `${percent} of all ${unit}`,
  measuredShapes: (measuredCount: number, count: number): string =>
    `${formatCount(measuredCount)} of ${formatCountOf(count, 'shape')}`,
  noDataSummary: (count: number): string =>
    `${formatCountOf(count, 'element has', 'elements have')} no area or volume in the file.`,
  listNoData: 'List Them',
  measure: 'Measure Volumes from Shapes',
  noClosedShapes: 'None of these elements has a closed shape to measure.',
  measuring: 'Measuring shapes',
  measuredNote:
    'Measured volumes come from closed 3D shapes. They are never added to the volumes that the file declares.',
  exportTable: 'Export Table',
  exportHeaders: [
    'type',
    'storey',
    'count',
    'noData',
    'area',
    'areaUnit',
    'areaSource',
    'volume',
    'volumeUnit',
    'volumeSource',
    'measuredVolume',
    'measuredVolumeUnit',
    'measuredVolumeSource',
  ],
  noElements: 'No elements.',
} as const;
