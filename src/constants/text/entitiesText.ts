import { formatCountOf } from '../../utils/formatNumber';

export const ENTITIES_TEXT = {
  title: 'Entities',
  query: 'Query',
  search: 'Search name, GUID or tag',
  searchResults: 'Search results',
  filterTitle: 'Filter Elements',
  clearFilter: 'Clear',
  type: 'Type',
  anyType: 'Any type',
  storey: 'Storey',
  allStoreys: 'All storeys',
  noStorey: 'No storey',
  elements: 'Elements',
  otherRecords: 'Other records',
  typeCount: (count: number): string => formatCountOf(count, 'type'),
  matchCount: (count: number): string => formatCountOf(count, 'match', 'matches'),
  filteredMatchCount: (count: number): string =>
    `${formatCountOf(count, 'match', 'matches')}, filtered`,
  noMatches: 'No name, GUID or tag contains this text.',
  noFilteredMatches: 'No elements match. Try clearing the filter.',
  noRecords: 'This file has no records.',
} as const;
