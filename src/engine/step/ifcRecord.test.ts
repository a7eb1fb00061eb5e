import { describe, expect, it } from 'vitest';
import { createModel, requireRecord } from '../testing/stepFixtures';
import { StepEnum, StepTypedValue } from './stepValue';

const model = createModel([
  "#1=IFCWALL('guid',$,'North, (outer)',$,$,#2,$,'W1',.shear.);",
  '#2=IFCLOCALPLACEMENT($,$);',
  "#3=IFCPROPERTYSINGLEVALUE('Width',$,IFCLENGTHMEASURE(0.24),$);",
  "#4=IFCPROPERTYSINGLEVALUE('AboveGround',$,IFCLOGICAL(.U.),$);",
  "#5=IFCPROPERTYSINGLEVALUE('IsExternal',$,IfcBoolean ( .F. ),$);",
  "#6=IFCPROPERTYSET('guid',$,'Set',$,(#3,#99,#4));",
  '#7=IFCINDEXEDPOLYCURVE($,(IFCLINEINDEX((1,2)),IFCARCINDEX((2,3,4))),.F.);',
  '#8=IFCCARTESIANPOINTLIST2D(((1.,-nan(ind)),( 3. , 4. )));',
  "#9=IFCDOOR('guid',$,'Short');",
]);
const wall = requireRecord(model, 1);

describe('a record', () => {
  it('gives its attributes by name, in any order', () => {
    expect([wall.getString('Tag'), wall.getString('Name'), wall.getEnum('PredefinedType')]).toEqual(
      ['W1', 'North, (outer)', 'SHEAR'],
    );
  });

  it('follows a reference', () => {
    expect(wall.getRecord('ObjectPlacement')?.className).toBe('IfcLocalPlacement');
  });

  it('gives null for an attribute that is unset, of another type or not in its class', () => {
    expect([wall.getString('Description'), wall.getNumber('Name'), wall.getValue('Depth')]).toEqual(
      [null, null, null],
    );
  });

  it('gives null for attributes that an older schema did not write', () => {
    expect(requireRecord(model, 9).getNumber('OverallHeight')).toBeNull();
  });

  it('unwraps typed values in typed getters', () => {
    expect(requireRecord(model, 3).getNumber('NominalValue')).toBe(0.24);
    expect(requireRecord(model, 5).getBoolean('NominalValue')).toBe(false);
  });

  it('keeps the type of an unknown logical', () => {
    expect(requireRecord(model, 4).getValue('NominalValue')).toEqual(
      new StepTypedValue('IFCLOGICAL', new StepEnum('U')),
    );
  });

  it('keeps the other members of a set when one is missing', () => {
    expect(
      requireRecord(model, 6)
        .getRecords('HasProperties')
        .map(({ id }) => id),
    ).toEqual([3, 4]);
  });

  it('flattens the numbers of nested and typed lists', () => {
    expect(requireRecord(model, 7).getNumbers('Segments')).toEqual([1, 2, 2, 3, 4]);
  });

  it.each(['((1,2,3), (4,5,6))', '((1,2,3),(4.,+5,6))'])('flattens the integers of %s', (list) => {
    const faceSet = requireRecord(createModel(`#1=IFCTRIANGULATEDFACESET($,$,$,${list},$);`), 1);
    expect(faceSet.getIntegers('CoordIndex')).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('keeps the index of each coordinate after an invalid one', () => {
    expect(requireRecord(model, 8).getNumbers('CoordList')).toEqual([1, NaN, 3, 4]);
  });
});
