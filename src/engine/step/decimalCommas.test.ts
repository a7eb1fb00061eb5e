import { describe, expect, it } from 'vitest';
import { createModel, requireRecord } from '../testing/stepFixtures';

const FLAWED_RECORDS = [
  ["IFCPROPERTYSINGLEVALUE('U',$,IFCREAL(0,24),$)", 'NominalValue'],
  ["IFCPROPERTYSINGLEVALUE('Offset',$,IFCLENGTHMEASURE(-3,),$)", 'NominalValue'],
  ["IFCPROPERTYSINGLEVALUE('Gap',$,IFCREAL(1,E-05),$)", 'NominalValue'],
  ["IFCQUANTITYLENGTH('Width',$,$,0,24,$)", 'LengthValue'],
  ["IFCBUILDINGSTOREY('guid',$,'Level 2',$,$,$,$,$,.ELEMENT.,2,7)", 'Elevation'],
];

describe('a number with a decimal comma', () => {
  it.each(FLAWED_RECORDS)('is a file problem in %s', (record) => {
    expect(createModel(`#1=${record};`).problems).toEqual([
      { kind: 'invalidNumbers', count: 1, examples: ['#1'] },
    ]);
  });

  it.each(FLAWED_RECORDS)('is unset in %s', (record, attributeName) => {
    expect(requireRecord(createModel(`#1=${record};`), 1).getNumber(attributeName)).toBeNull();
  });

  it('does not shift the attributes after it', () => {
    const model = createModel("#1=IFCMATERIALLAYER($,0,24,$,'Core',$,$,$);");
    expect(requireRecord(model, 1).getString('Name')).toBe('Core');
  });

  it.each(['0,,2,5', '0,5,1,5,2,5'])('leaves the point (%s) without coordinates', (text) => {
    expect(createModel(`#1=IFCCARTESIANPOINT((${text}));`).readCoordinates(1, [], 0)).toBe(false);
  });
});

it.each([
  'IFCDIMENSIONALEXPONENTS(1,0,0,0,0,0,0)',
  'IFCINDEXEDPOLYCURVE($,(IFCLINEINDEX((1,2))),$)',
  "IFCPROPERTYSINGLEVALUE('Size',$,IFCLABEL('0,24'),$)",
])('the commas of %s are no file problem', (record) => {
  expect(createModel(`#1=${record};`).problems).toEqual([]);
});
