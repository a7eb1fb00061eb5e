import { expect, it } from 'vitest';
import { formatValueLabel, listValueOptions } from './noteLabels';

it.each(['IN_PROGRESS', 'InProgress', 'in progress'])('%s reads "In Progress"', (status) => {
  expect(formatValueLabel(status)).toBe('In Progress');
});

it('a standard status is offered in the spelling that the office uses', () => {
  expect(listValueOptions(['Open', 'Closed', 'OPEN'])).toEqual([
    { label: 'Open', value: 'OPEN' },
    { label: 'Closed', value: 'Closed' },
  ]);
});
