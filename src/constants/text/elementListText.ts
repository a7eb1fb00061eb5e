import { formatCountOf } from '../../utils/formatNumber';

export const ELEMENT_LIST_TEXT = {
  listLabel: 'Elements',
  empty: 'No elements.',
  noMatches: 'No element in this list matches.',
  selectElement: 'Select an element to see its properties.',
  search: 'Search this list',
  filterByType: 'Filter by Type',
  allTypes: 'All types',
  export: 'Export',
  plan: 'Plan',
  elementCount: (count: number): string => formatCountOf(count, 'element'),
} as const;
