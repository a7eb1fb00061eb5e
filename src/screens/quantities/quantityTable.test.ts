import { describe, expect, it } from 'vitest';
import type { QuantityRow } from '../../database/quantities/quantityRows';
import { createQuantityTable } from './quantityTable';

const MILLIMETRE = { label: 'mm', factor: 0.001 };

function createRow(values: Partial<QuantityRow>): QuantityRow {
  return {
    type: 'IfcWall',
    count: 1,
    noData: 0,
    area: null,
    areaUnit: 'm²',
    areaNames: [],
    volume: null,
    volumeUnit: 'm³',
    volumeNames: [],
    measuredVolume: null,
    measuredCount: 0,
    unitPairs: [],
    ...values,
  };
}

describe('the quantity table', () => {
  it('puts the largest share of the volume first', () => {
    const rows = [
      createRow({ type: 'IfcDoor' }),
      createRow({ type: 'IfcSlab', volume: 1 }),
      createRow({ volume: 3 }),
    ];
    expect(createQuantityTable(rows, MILLIMETRE, null).lines).toMatchObject([
      { label: 'Walls', share: { text: '75%' } },
      { label: 'Slabs', share: { text: '25%' } },
      { label: 'Doors', share: null },
    ]);
  });

  it('says so when the model declares no unit for an area', () => {
    const [line] = createQuantityTable(
      [createRow({ area: 5, areaUnit: '' })],
      MILLIMETRE,
      null,
    ).lines;
    expect(line.figures.area?.text).toMatch(/^5\.00\s\(no unit\)$/);
  });

  it('takes shares of the count in a model with no volumes', () => {
    expect(createQuantityTable([createRow({})], MILLIMETRE, null).shareMeasure).toBe('count');
  });

  it('takes shares of the count on a storey that lacks the chosen measured volume', () => {
    expect(createQuantityTable([createRow({})], MILLIMETRE, 'measuredVolume').shareMeasure).toBe(
      'count',
    );
  });

  it('takes a share within its own unit, and says so', () => {
    const rows = [createRow({ area: 10 }), createRow({ area: 100, areaUnit: 'ft²' })];
    const { lines } = createQuantityTable(rows, MILLIMETRE, 'area');
    expect(lines.map(({ share }) => share?.text)).toEqual(['100% of all m²', '100% of all ft²']);
  });

  it.each([
    [MILLIMETRE, '1.00 m³'],
    [{ label: 'ft', factor: 0.3048 }, '35.31 ft³'],
  ])('gives a measured volume in a model in %o as %s', (lengthUnit, expectedText) => {
    const { lines } = createQuantityTable([createRow({ measuredVolume: 1 })], lengthUnit, null);
    expect(lines[0].figures.measuredVolume?.text).toBe(expectedText);
  });
});
