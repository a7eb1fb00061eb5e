import { beforeAll, describe, expect, it } from 'vitest';
import { MemoryJobContext } from '../testing/memoryJobContext';
import { createStepText } from '../testing/stepFixtures';
import { compactModel } from './compactModel';
import type { IfcModel } from './ifcModel';
import { loadModel } from './loadModel';

describe('a compacted model', () => {
  let model: IfcModel;

  beforeAll(async () => {
    const context = new MemoryJobContext();
    const text = createStepText([
      '#1=IFCCARTESIANPOINT((0.,0.,0.));',
      "#7000000000=IFCDOOR('a',$,'Front door',$,$,#4);",
      '#3=IFCAXIS2PLACEMENT3D(#1,$,$);',
      '#4=IFCLOCALPLACEMENT($,#3);',
      "#5=IFCWALL('b',$,'North wall');",
    ]);
    const file = context.addFile('house.ifc', text);
    model = compactModel(await loadModel(file, context, { skipGeometry: true }));
  });

  it('lists its elements in file order', () => {
    const names = model.listRecords('IfcElement').map((element) => element.getString('Name'));
    expect(names).toEqual(['Front door', 'North wall']);
  });

  it('follows a reference', () => {
    expect(model.getRecord(7000000000)?.getRecord('ObjectPlacement')?.id).toBe(4);
  });

  it('still counts its geometry', () => {
    expect(model.recordCount).toBe(5);
  });
});
