import { expect, it } from 'vitest';
import { createPropertyCells } from './propertyCells';

it('gives the items of a range in SI units, with null for an open bound', () => {
  const unit = { label: 'mm', factor: 0.001, offset: 0, measure: 'length' } as const;
  const values = [{ value: 250, typeName: 'IFCLENGTHMEASURE', unit }, null, null];
  const cells = createPropertyCells({
    name: 'Span',
    kind: 'bounded',
    isComplexMember: false,
    values,
  });
  expect(cells.siItems).toBe('[0.25,null,null]');
});
