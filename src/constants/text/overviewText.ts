import { formatCount, formatCountOf } from '../../utils/formatNumber';

export const OVERVIEW_TEXT = {
  title: 'Overview',
  unnamedProject: 'Unnamed project',
  schema: 'Schema',
  application: 'Application',
  created: 'Created',
  author: 'Author',
  phase: 'Phase',
  lengthUnit: (unit: string): string => `Lengths in ${unit}`,
  notStated: 'Not stated',
  otherSchema: (identifier: string): string => `${identifier}, read with the nearest schema`,
  problems: 'File problems',
  totals: 'Totals',
  entities: 'Entities',
  entitiesHint: 'Every record in the file',
  elements: 'Elements',
  elementsHint: 'Physical parts and spaces',
  propertySets: 'Property sets',
  properties: 'Properties',
  storeyCount: (count: number): string => formatCountOf(count, 'storey'),
  materials: 'Materials',
  materialCount: (count: number): string => formatCountOf(count, 'material'),
  noMaterials: 'No element in this model has a material.',
  materialUsage: (name: string, count: number): string =>
    `${name}: ${formatCountOf(count, 'element')}`,
  showMore: (count: number): string => `Show ${formatCount(count)} More`,
} as const;
