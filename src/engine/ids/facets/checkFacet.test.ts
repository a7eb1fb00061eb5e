import { describe, expect, it } from 'vitest';
import {
  aggregateParts,
  assignClassification,
  assignMaterial,
  assignType,
  containElements,
  createProject,
  createRelationship,
  createRoot,
} from '../../model/testing/recordLines';
import { checkRecords } from '../testing/checkRecords';
import { createEntityFacet, createFacet } from '../testing/idsText';

const WALL = createRoot(10, 'IFCWALL', 'North wall');
const TYPED_WALL = [
  WALL,
  createRoot(11, 'IFCWALLTYPE', 'Brick', "$,$,$,$,'Gabion',.USERDEFINED."),
  assignType(11, 10),
];

describe('an entity facet', () => {
  it.each(['Gabion', 'USERDEFINED'])(
    "finds the predefined type %s on a wall's type",
    (predefinedType) => {
      const requirements = createFacet('entity', { name: 'IFCWALL', predefinedType });
      expect(checkRecords(TYPED_WALL, { requirements }).state).toBe('pass');
    },
  );

  it.each([
    ['IFC2X3', 1],
    ['IFC4', 0],
  ])('finds an air terminal by its type object in %s %i times', (schema, count) => {
    const records = [
      createRoot(10, 'IFCFLOWTERMINAL', 'Grille'),
      createRoot(11, 'IFCAIRTERMINALTYPE', 'Grille'),
      assignType(11, 10),
      createRoot(12, 'IFCFLOWTERMINAL', 'Basin'),
    ];
    expect(
      checkRecords(records, { applicability: createEntityFacet('IFCAIRTERMINAL') }, schema)
        .applicableCount,
    ).toBe(count);
  });
});

describe('an attribute facet', () => {
  it('tells an unset name from an empty one', () => {
    const records = [WALL, createRoot(11, 'IFCWALL', null), createRoot(12, 'IFCWALL', '')];
    const { found } = checkRecords(records, {
      requirements: createFacet('attribute', { name: 'Name' }),
    });
    expect(found).toEqual({ 11: 'Name is not set', 12: 'Name is empty' });
  });

  it("compares a door's height in metres", () => {
    const records = [...createProject(), createRoot(10, 'IFCDOOR', 'Door', '$,$,$,$,2100.')];
    const requirements = createFacet('attribute', { name: 'OverallHeight', value: '2.1' });
    expect(
      checkRecords(records, { applicability: createEntityFacet('IFCDOOR'), requirements }).state,
    ).toBe('pass');
  });
});

describe('a classification facet', () => {
  const RECORDS = [
    ...TYPED_WALL,
    "#20=IFCCLASSIFICATION($,$,$,'Uniclass',$,$,$);",
    "#21=IFCCLASSIFICATIONREFERENCE($,'EF_25',$,#20,$,$);",
    "#22=IFCCLASSIFICATIONREFERENCE($,'EF_25_10',$,#21,$,$);",
    "#23=IFCCLASSIFICATIONREFERENCE($,'EF_30',$,#20,$,$);",
    assignClassification(22, 11),
  ];
  const requirements = createFacet('classification', { value: 'EF_25', system: 'Uniclass' });

  it("accepts a narrower code on a wall's type", () => {
    expect(checkRecords(RECORDS, { requirements }).state).toBe('pass');
  });

  it("lets a wall's own code replace its type's", () => {
    expect(
      checkRecords([...RECORDS, assignClassification(23, 10)], { requirements }).found,
    ).toEqual({ 10: '“EF_30” from “Uniclass”' });
  });
});

describe('a material facet', () => {
  const RECORDS = [
    ...TYPED_WALL,
    "#20=IFCMATERIAL('Red brick',$,'Masonry');",
    "#21=IFCMATERIALLAYER(#20,100.,$,'Outer leaf',$,$,$);",
    "#22=IFCMATERIALLAYERSET((#21),'Cavity wall',$);",
    assignMaterial(22, 11),
  ];

  it.each(['Red brick', 'Masonry', 'Outer leaf', 'Cavity wall'])(
    "finds %s in the layers of a wall's type",
    (value) => {
      expect(
        checkRecords(RECORDS, { requirements: createFacet('material', { value }) }).state,
      ).toBe('pass');
    },
  );

  it("lets a wall's own material replace its type's", () => {
    const records = [...RECORDS, "#23=IFCMATERIAL('Oak',$,$);", assignMaterial(23, 10)];
    expect(
      checkRecords(records, { requirements: createFacet('material', { value: 'Masonry' }) }).found,
    ).toEqual({ 10: '“Oak”' });
  });
});

describe('a partOf facet', () => {
  const RECORDS = [
    WALL,
    createRoot(20, 'IFCBUILDING', 'House'),
    createRoot(21, 'IFCBUILDINGSTOREY', 'Level 1'),
    aggregateParts(20, 21),
    containElements(21, 10),
  ];
  const createPartOf = (className: string, attributes = '') =>
    `<partOf ${attributes}>${createEntityFacet(className)}</partOf>`;

  it('follows every relation when it names none', () => {
    expect(checkRecords(RECORDS, { requirements: createPartOf('IFCBUILDING') }).state).toBe('pass');
  });

  it('follows only the relation that it names', () => {
    const requirements = createPartOf(
      'IFCBUILDING',
      'relation="IFCRELCONTAINEDINSPATIALSTRUCTURE"',
    );
    expect(checkRecords(RECORDS, { requirements }).found).toEqual({
      10: 'It is contained in IfcBuildingStorey',
    });
  });

  it('leads from a door through its opening to the wall', () => {
    const records = [
      WALL,
      createRoot(11, 'IFCOPENINGELEMENT', null),
      createRoot(12, 'IFCDOOR', 'Door'),
      createRelationship('IFCRELVOIDSELEMENT', '#10,#11'),
      createRelationship('IFCRELFILLSELEMENT', '#11,#12'),
    ];
    const requirements = createPartOf(
      'IFCWALL',
      'relation="IFCRELVOIDSELEMENT IFCRELFILLSELEMENT"',
    );
    expect(
      checkRecords(records, { applicability: createEntityFacet('IFCDOOR'), requirements }).state,
    ).toBe('pass');
  });

  it('ends on walls that are parts of each other', () => {
    const records = [
      WALL,
      createRoot(11, 'IFCWALL', 'South wall'),
      aggregateParts(10, 11),
      aggregateParts(11, 10),
    ];
    expect(checkRecords(records, { requirements: createPartOf('IFCBUILDING') }).failedCount).toBe(
      2,
    );
  });
});
