import { describe, expect, it } from 'vitest';
import type { RawValue } from '../../engine/step/index-file/rawRecord';
import { listAttributeLines } from './attributeLines';

function listLines(value: RawValue) {
  return listAttributeLines({
    id: 1,
    className: 'IfcPolyline',
    attributes: [{ name: 'Points', value }],
  });
}

describe("a record's attribute", () => {
  it('gives each reference in a list a line that can be followed', () => {
    const points = [7, 8].map((id) => ({
      kind: 'reference' as const,
      id,
      className: 'IfcCartesianPoint',
    }));
    expect(listLines(points)).toMatchObject([
      { attributeName: 'Points', text: '#7 IfcCartesianPoint', targetId: 7 },
      { attributeName: null, text: '#8 IfcCartesianPoint', targetId: 8 },
    ]);
  });

  it('does not lead to a record that the file lacks', () => {
    expect(listLines({ kind: 'reference', id: 9, className: null })).toMatchObject([
      { text: '#9 Not in the file', targetId: null },
    ]);
  });

  it('keeps coordinates on one line', () => {
    expect(
      listLines([
        [0, 1.5],
        [2, 3],
      ]),
    ).toMatchObject([{ text: '((0, 1.5), (2, 3))' }]);
  });

  it('says how many numbers of a long list are left out', () => {
    expect(listLines([0, { kind: 'omitted', count: 2000 }])[0].text).toMatch(
      /0, and 2,000 more\)$/,
    );
  });
});
