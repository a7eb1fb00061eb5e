import { formatCount, formatCountOf } from '../../utils/formatNumber';

export const RECORDS_TEXT = {
  title: 'Record',
  listSubtitle: (className: string, count: number): string =>
    `${className} · ${formatCountOf(count, 'record')}`,
  selectRecord: 'Select a record to see its attributes.',
  noRecords: 'No records.',
  notInFile: 'Not in the file',
  missingRecord: (id: number): string => `The file has no record #${id}.`,
  unset: 'Not set',
  emptyText: 'Empty',
  true: 'True',
  false: 'False',
  moreItems: (count: number): string => `and ${formatCount(count)} more`,
  openElement: 'Element Detail',
} as const;
