import { expect, it } from 'vitest';
import { getCountedClassLabel, getPluralClassLabel } from './classLabels';

it.each([
  ['IfcWallStandardCase', 'Walls'],
  ['IfcBuildingStorey', 'Storeys'],
  ['IfcDiscreteAccessory', 'Discrete Accessories'],
  ['IfcReinforcingMesh', 'Reinforcing Meshes'],
  ['IfcGridAxis', 'Grid Axes'],
  ['IfcFurniture', 'Furniture'],
  ['IfcDoorLiningProperties', 'Door Lining Properties'],
  ['IfcAxis2Placement3D', 'Axis 2 Placement 3D'],
  ['IFCVENDORTHING', 'IFCVENDORTHING'],
])('a list of %s is headed "%s"', (className, expected) => {
  expect(getPluralClassLabel(className)).toBe(expected);
});

it.each([
  [0, 'Doors'],
  [1, 'Door'],
  [2, 'Doors'],
])('a count of %i is labelled "%s"', (count, expected) => {
  expect(getCountedClassLabel('IfcDoor', count)).toBe(expected);
});
