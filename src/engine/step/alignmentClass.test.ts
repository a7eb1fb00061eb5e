import { expect, it } from 'vitest';
import { createModel, requireRecord } from '../testing/stepFixtures';

it.each([
  ['IFC4X2', '#2,'],
  ['IFC4X3_RC1', '#2,'],
  ['IFC4X3_RC3', ''],
  ['IFC4X3_ADD2', ''],
])('an alignment of %s has its predefined type', (schemaIdentifier, axis) => {
  const model = createModel(
    [`#1=IFCALIGNMENT('guid',$,'Track 1',$,$,$,$,${axis}.USERDEFINED.);`, '#2=IFCPOLYLINE(());'],
    schemaIdentifier,
  );
  expect(requireRecord(model, 1).getEnum('PredefinedType')).toBe('USERDEFINED');
});
