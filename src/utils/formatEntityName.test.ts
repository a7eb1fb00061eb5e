import { expect, it } from 'vitest';
import { formatEntityName } from './formatEntityName';

it.each([
  ['IfcSpace', '101', 'Kitchen', '101 · Kitchen'],
  ['IfcSpace', 'Kitchen', 'Kitchen', 'Kitchen'],
  ['IfcBuildingStorey', 'Ground floor', 'ACID00000001', 'Ground floor'],
  ['IfcBuilding', null, 'North wing', 'North wing'],
  ['IfcWallStandardCase', ' ', null, 'Unnamed Wall #7'],
])('an %s with Name %j and LongName %j is called "%s"', (className, name, longName, expected) => {
  expect(formatEntityName({ id: 7, className, name, longName })).toBe(expected);
});
