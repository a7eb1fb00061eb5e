import { describe, expect, it } from 'vitest';
import { queryModel } from './testing/queryModel';
import { assignMaterial, assignType, createRoot } from './testing/recordLines';

function selectMaterials(columns: string, ...records: string[]) {
  return queryModel(
    [
      createRoot(10, 'IFCWALL', 'Wall'),
      createRoot(11, 'IFCWALLTYPE', 'Type'),
      assignType(11, 10),
      "#20=IFCMATERIAL('Brick',$,$);",
      "#21=IFCMATERIAL('Plaster',$,$);",
      ...records,
    ],
    `SELECT ${columns} FROM entity_materials ORDER BY position`,
  );
}

describe("an element's materials", () => {
  it('are the layers of its layer set, with their thickness', async () => {
    const rows = await selectMaterials(
      'name, thickness',
      assignMaterial(30, 10),
      '#30=IFCMATERIALLAYERSETUSAGE(#31,.AXIS2.,.POSITIVE.,0.,$);',
      '#31=IFCMATERIALLAYERSET((#32,#33),$,$);',
      '#32=IFCMATERIALLAYER(#21,15.,$,$,$,$,$);',
      '#33=IFCMATERIALLAYER(#20,240.,$,$,$,$,$);',
    );
    expect(rows).toEqual([
      ['Plaster', 15],
      ['Brick', 240],
    ]);
  });

  it.each([
    ['a list', ['#30=IFCMATERIALLIST((#20));']],
    [
      'a constituent set',
      [
        '#30=IFCMATERIALCONSTITUENTSET($,$,(#31));',
        "#31=IFCMATERIALCONSTITUENT('Core',$,#20,$,$);",
      ],
    ],
    [
      'a profile set',
      [
        '#30=IFCMATERIALPROFILESETUSAGE(#31,$,$);',
        '#31=IFCMATERIALPROFILESET($,$,(#32),$);',
        '#32=IFCMATERIALPROFILE($,$,#20,$,$,$);',
      ],
    ],
    ['a list that contains itself', ['#30=IFCMATERIALLIST((#30,#20));']],
  ])('are found through %s', async (_, records) => {
    expect(await selectMaterials('name', assignMaterial(30, 10), ...records)).toEqual([['Brick']]);
  });

  it("are its type's when it has none", async () => {
    expect(await selectMaterials('name, is_from_type', assignMaterial(21, 11))).toEqual([
      ['Plaster', 1],
    ]);
  });

  it("replace its type's", async () => {
    const rows = await selectMaterials(
      'name, is_from_type',
      assignMaterial(21, 11),
      assignMaterial(20, 10),
    );
    expect(rows).toEqual([['Brick', 0]]);
  });
});
