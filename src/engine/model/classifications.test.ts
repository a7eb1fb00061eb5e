import { describe, expect, it } from 'vitest';
import { queryModel } from './testing/queryModel';
import { assignClassification, assignType, createRoot } from './testing/recordLines';

function selectClassifications(records: string[], schema?: string) {
  return queryModel(
    [createRoot(10, 'IFCWALL', 'Wall'), assignClassification(20, 10), ...records],
    'SELECT system, code, name, is_from_type FROM entity_classifications ORDER BY position',
    schema,
  );
}

describe("an element's classification", () => {
  it('comes from the element and from its type', async () => {
    const rows = await selectClassifications([
      "#20=IFCCLASSIFICATIONREFERENCE($,'21.12','Cavity walls',$,$,$);",
      "#21=IFCCLASSIFICATIONREFERENCE($,'B2010','Exterior walls',$,$,$);",
      createRoot(11, 'IFCWALLTYPE', 'Type'),
      assignType(11, 10),
      assignClassification(21, 11),
    ]);
    expect(rows).toEqual([
      [null, '21.12', 'Cavity walls', 0],
      [null, 'B2010', 'Exterior walls', 1],
    ]);
  });

  it('names the system at the top of a chain of references', async () => {
    const rows = await selectClassifications([
      "#20=IFCCLASSIFICATIONREFERENCE($,'EF_25_10','Walls',#21,$,$);",
      "#21=IFCCLASSIFICATIONREFERENCE($,'EF_25',$,#22,$,$);",
      "#22=IFCCLASSIFICATION($,$,$,'Uniclass',$,$,$);",
    ]);
    expect(rows).toEqual([['Uniclass', 'EF_25_10', 'Walls', 0]]);
  });

  it('has its code in ItemReference in IFC2X3', async () => {
    const rows = await selectClassifications(
      ["#20=IFCCLASSIFICATIONREFERENCE($,'21',$,$);"],
      'IFC2X3',
    );
    expect(rows).toEqual([[null, '21', null, 0]]);
  });

  it('keeps its code when the reference is its own source', async () => {
    const rows = await selectClassifications(["#20=IFCCLASSIFICATIONREFERENCE($,'21',$,#20,$,$);"]);
    expect(rows).toEqual([[null, '21', null, 0]]);
  });
});
