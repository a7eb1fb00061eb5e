import { describe, expect, it } from 'vitest';
import { queryModel } from '../testing/queryModel';
import {
  assignSet,
  createProject,
  createProperty,
  createPropertySet,
  createRoot,
} from '../testing/recordLines';

/** Gives a wall the property #20, and selects `columns` of what the wall then has. */
function selectProperty(columns: string, ...records: string[]) {
  const wall = [
    createRoot(10, 'IFCWALL', 'Wall'),
    createPropertySet(11, 'Set', 20),
    assignSet(11, 10),
  ];
  return queryModel(
    [...createProject(), ...wall, ...records],
    `SELECT ${columns} FROM properties_of_entity ORDER BY position`,
  );
}

describe('a single value', () => {
  it.each([
    ["IFCLABEL('007')", 'text', '007'],
    ['IFCINTEGER(7)', 'number', 7],
    ['IFCBOOLEAN(.F.)', 'boolean', 0],
    ['IFCLOGICAL(.U.)', 'text', 'UNKNOWN'],
    ['$', 'empty', null],
  ])('written %s keeps its type', async (value, expectedType, expectedValue) => {
    const rows = await selectProperty('value_type, value', createProperty(20, 'P', value));
    expect(rows).toEqual([[expectedType, expectedValue]]);
  });

  it("has the project's unit for its measure", async () => {
    const property = createProperty(20, 'Width', 'IFCPOSITIVELENGTHMEASURE(250.)');
    expect(await selectProperty('value, unit, si_value, measure', property)).toEqual([
      [250, 'mm', 0.25, 'length'],
    ]);
  });

  it("prefers its own unit to the project's", async () => {
    const rows = await selectProperty(
      'unit, si_value',
      createProperty(20, 'Width', 'IFCLENGTHMEASURE(25.)', '#21'),
      '#21=IFCSIUNIT(*,.LENGTHUNIT.,.CENTI.,.METRE.);',
    );
    expect(rows).toEqual([['cm', 0.25]]);
  });

  it('is case-folded in every script, and its name is trimmed', async () => {
    const property = createProperty(20, 'GRÖßE ', "IFCLABEL('СТЕНА')");
    expect(await selectProperty('folded_name, folded_value', property)).toEqual([
      ['grösse', 'стена'],
    ]);
  });
});

describe('a property with several values', () => {
  it('lists the chosen items of an enumeration', async () => {
    const property =
      "#20=IFCPROPERTYENUMERATEDVALUE('Use',$,(IFCLABEL('Hot'),IFCLABEL('Cold')),$);";
    expect(await selectProperty('value_type, value, folded_value', property)).toEqual([
      ['list', 'Hot, Cold', 'hot\ncold'],
    ]);
  });

  it("treats one chosen item as a single value, in its enumeration's unit", async () => {
    const rows = await selectProperty(
      'value_type, value, unit',
      "#20=IFCPROPERTYENUMERATEDVALUE('Size',$,(IFCREAL(90.)),#21);",
      "#21=IFCPROPERTYENUMERATION('Sizes',(IFCREAL(80.),IFCREAL(90.)),#22);",
      '#22=IFCSIUNIT(*,.LENGTHUNIT.,.CENTI.,.METRE.);',
    );
    expect(rows).toEqual([['number', 90, 'cm']]);
  });

  it('converts each item of a list', async () => {
    const property =
      "#20=IFCPROPERTYLISTVALUE('Spans',$,(IFCLENGTHMEASURE(1200.),IFCLENGTHMEASURE(899.99999999998)),$);";
    expect(await selectProperty('value, unit, si_value', property)).toEqual([
      ['1200, 900', 'mm', '1.2, 0.9'],
    ]);
  });

  it.each([
    ['IFCREAL(24.),IFCREAL(0.),$,$', '0 – 24'],
    ['$,IFCREAL(18.),$,$', '≥ 18'],
    ['IFCREAL(24.),$,$,$', '≤ 24'],
    ['IFCREAL(24.),IFCREAL(18.),$,IFCREAL(21.)', '21 (18 – 24)'],
  ])('shows the bounds %s as %s', async (attributes, expectedText) => {
    const property = `#20=IFCPROPERTYBOUNDEDVALUE('Range',$,${attributes});`;
    expect(await selectProperty('value', property)).toEqual([[expectedText]]);
  });

  it('shows each row of a table with the units of its columns', async () => {
    const property = `#20=IFCPROPERTYTABLEVALUE('Cover',$,(IFCLENGTHMEASURE(5.),IFCLENGTHMEASURE(10.)),
      (IFCAREAMEASURE(8.),IFCAREAMEASURE(4.)),$,$,$,$);`;
    expect(await selectProperty('value, unit', property)).toEqual([
      ['5 mm: 8 m²; 10 mm: 4 m²', null],
    ]);
  });
});

describe('a reference value', () => {
  it.each([
    ["#21=IFCMATERIAL('Oak',$,$);", 'Oak'],
    ["#21=IFCPERSON($,'Doe','Jo',$,$,$,$,$);", 'Doe, Jo'],
  ])('to %s shows %s', async (target, expectedText) => {
    const rows = await selectProperty(
      'value',
      "#20=IFCPROPERTYREFERENCEVALUE('Ref',$,$,#21);",
      target,
    );
    expect(rows).toEqual([[expectedText]]);
  });
});

describe('a complex property', () => {
  it('shows its members under their path', async () => {
    const rows = await selectProperty(
      'name, value',
      "#20=IFCCOMPLEXPROPERTY('Finish',$,'',(#21,#22));",
      createProperty(21, 'Colour', "IFCLABEL('Red')"),
      "#22=IFCCOMPLEXPROPERTY('Primer',$,'',(#21));",
    );
    expect(rows).toEqual([
      ['Finish.Colour', 'Red'],
      ['Finish.Primer.Colour', 'Red'],
    ]);
  });

  it('keeps its other members when it contains itself', async () => {
    const rows = await selectProperty(
      'name',
      "#20=IFCCOMPLEXPROPERTY('Finish',$,'',(#20,#21));",
      createProperty(21, 'Colour', "IFCLABEL('Red')"),
    );
    expect(rows).toEqual([['Finish.Colour']]);
  });
});
