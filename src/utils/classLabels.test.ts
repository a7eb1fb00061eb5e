import { expect, it } from 'vitest';
import { getPluralClassLabel } from './classLabels';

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
