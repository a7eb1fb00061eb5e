import { describe, expect, it } from 'vitest';
import { queryModel } from './testing/queryModel';
import {
  aggregateParts,
  assignMaterial,
  assignSet,
  createProperty,
  createPropertySet,
  createQuantitySet,
  createRoot,
} from './testing/recordLines';

async function selectIds(condition: string, records: string[]) {
  const rows = await queryModel(records, `SELECT id FROM entities WHERE ${condition} ORDER BY id`);
  return rows.flat();
}

describe('a GUID', () => {
  it('is a duplicate when any two rooted records share it', async () => {
    const records = ["#1=IFCWALL('Abc');", "#2=IFCWALLTYPE('Abc');", "#3=IFCWALL('Abd');"];
    expect(await selectIds('has_duplicate_guid', records)).toEqual([1, 2]);
  });

  it('is a duplicate when one copy is wrapped over two lines', async () => {
    const records = ["#1=IFCWALL('Abc');", "#2=IFCWALL('Ab\nc');"];
    expect(await selectIds('has_duplicate_guid', records)).toEqual([1, 2]);
  });

  it('is a duplicate when one copy is written with an escape', async () => {
    const records = ["#1=IFCWALL('Abc',$);", String.raw`#2=IFCWALL('\X\41bc',$);`];
    expect(await selectIds('has_duplicate_guid', records)).toEqual([1, 2]);
  });

  it('is a duplicate when one copy has a comment in its record', async () => {
    const records = ["#1=IFCWALL('Abc',$);", "#2=IFCWALL('Abc',/* copy */$);"];
    expect(await selectIds('has_duplicate_guid', records)).toEqual([1, 2]);
  });

  it('is still a duplicate after an earlier record has been replaced', async () => {
    const records = ["#1=IFCWALL('Old',$);", "#2=IFCWALL('Abc',$);", "#1=IFCWALL('Abc',$);"];
    expect(await selectIds('has_duplicate_guid', records)).toEqual([1, 2]);
  });

  it('is no duplicate of one in another letter case', async () => {
    expect(
      await selectIds('has_duplicate_guid', ["#1=IFCWALL('Abc');", "#2=IFCWALL('ABC');"]),
    ).toEqual([]);
  });

  it('is no duplicate when it is missing', async () => {
    const records = ['#1=IFCWALL($);', '#2=IFCWALL($);', "#3=IFCWALL('');", "#4=IFCWALL('');"];
    expect(await selectIds('has_duplicate_guid', records)).toEqual([]);
  });
});

it('a set is empty when it lists nothing, or only missing records', async () => {
  const records = [
    createPropertySet(1, 'Nothing'),
    createPropertySet(2, 'Missing', 999),
    createQuantitySet(3),
    createPropertySet(4, 'Unset value', 5),
    createProperty(5, 'Status', '$'),
  ];
  expect(await selectIds('is_empty_set', records)).toEqual([1, 2, 3]);
});

it('a quantity set does not count as a property set', async () => {
  const records = [
    createRoot(1, 'IFCWALL', 'With quantities'),
    createQuantitySet(2, 3),
    "#3=IFCQUANTITYLENGTH('Length',$,$,4.,$);",
    assignSet(2, 1),
    createRoot(4, 'IFCWALL', 'With properties'),
    createPropertySet(5, 'Common', 6),
    createProperty(6, 'Status', "IFCLABEL('New')"),
    assignSet(5, 4),
  ];
  expect(await selectIds('has_property_set', records)).toEqual([4]);
});

describe('a stair with no material of its own', () => {
  const stair = [
    createRoot(1, 'IFCSTAIR', 'Stair'),
    createRoot(2, 'IFCSTAIRFLIGHT', 'Flight'),
    createRoot(3, 'IFCRAILING', 'Railing'),
    createRoot(4, 'IFCMEMBER', 'Post'),
    aggregateParts(1, 2, 3),
    aggregateParts(3, 4),
    "#9=IFCMATERIAL('Steel',$,$);",
  ];

  it('has one when all of its parts do, at any depth', async () => {
    expect(await selectIds('has_material', [...stair, assignMaterial(9, 2, 4)])).toEqual([
      1, 2, 3, 4,
    ]);
  });

  it('has none when one part lacks it', async () => {
    expect(await selectIds('NOT has_material', [...stair, assignMaterial(9, 4)])).toEqual([1, 2]);
  });
});
