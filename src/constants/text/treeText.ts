import { formatCount } from '../../utils/formatNumber';

export const TREE_TEXT = {
  title: 'Tree',
  outlineLabel: 'Spatial structure',
  unassigned: 'Unassigned',
  unassignedHint: 'In no site, building or storey',
  empty: 'This model has no spatial structure and no elements.',
  selectStorey: 'Select a storey to list its elements.',
  expand: (name: string): string => `Expand ${name}`,
  collapse: (name: string): string => `Collapse ${name}`,
  plan: (name: string): string => `Plan of ${name}`,
  showAll: (count: number): string => `Show All ${formatCount(count)}`,
} as const;
