import { describe, expect, it } from 'vitest';
import {
  assignSet,
  assignType,
  createProject,
  createProperty,
  createPropertySet,
  createRoot,
} from '../../model/testing/recordLines';
import { checkRecords } from '../testing/checkRecords';
import { createEntityFacet, createFacet, createRestriction } from '../testing/idsText';

const WALL = createRoot(10, 'IFCWALL', 'North wall');
const AT_MOST_2_3 = createRestriction({ maxInclusive: '2.3' }, 'double');

function createHeightFacet(parameters: Record<string, string> = {}, attributes = '') {
  return createFacet(
    'property',
    { propertySet: 'Sizes', baseName: 'Height', ...parameters },
    attributes,
  );
}

/** Checks a wall in millimetres whose set Sizes holds property #30. */
function checkWall(propertyRecord: string, requirements: string) {
  const records = [
    ...createProject(),
    WALL,
    createPropertySet(20, 'Sizes', 30),
    propertyRecord,
    assignSet(20, 10),
  ];
  return checkRecords(records, { requirements });
}

function checkHeight(value: string, requirements: string) {
  return checkWall(createProperty(30, 'Height', value), requirements);
}

describe('a property requirement', () => {
  it('takes 2300 mm for exactly 2.3 m', () => {
    expect(
      checkHeight('IFCLENGTHMEASURE(2300.)', createHeightFacet({ value: AT_MOST_2_3 })).state,
    ).toBe('pass');
  });

  it('says what it expected and found, with units', () => {
    const requirements = createHeightFacet({ value: AT_MOST_2_3 }, 'dataType="IFCLENGTHMEASURE"');
    expect(checkHeight('IFCLENGTHMEASURE(2400.)', requirements)).toMatchObject({
      requirements: [
        {
          expected:
            'The property Height in Sizes must be at most 2.3 m, stored as IfcLengthMeasure',
        },
      ],
      found: { 10: 'Height is 2400 mm (2.4 m)' },
    });
  });

  it('points to the set that an exporter used instead', () => {
    const { found } = checkHeight('IFCREAL(2.)', createHeightFacet({ propertySet: 'Dimensions' }));
    expect(found).toEqual({ 10: 'No such property set. The property is in Sizes' });
  });

  it('names a wrong data type', () => {
    const { found } = checkHeight(
      "IFCLABEL('tall')",
      createHeightFacet({}, 'dataType="IFCLENGTHMEASURE"'),
    );
    expect(found).toEqual({ 10: 'Height is “tall”, stored as IfcLabel' });
  });

  it.each(['$', "IFCLABEL('')", 'IFCLOGICAL(.U.)'])('takes %s for no value', (value) => {
    expect(checkHeight(value, createHeightFacet()).found).toEqual({ 10: 'Height is empty' });
  });

  it.each([
    ['optional', '$', 'pass'],
    ['optional', "IFCLABEL('low')", 'fail'],
    ['prohibited', "IFCLABEL('low')", 'pass'],
    ['prohibited', "IFCLABEL('tall')", 'fail'],
  ])('that is %s gives %s a %s', (cardinality, value, state) => {
    expect(
      checkHeight(value, createHeightFacet({ value: 'tall' }, `cardinality="${cardinality}"`))
        .state,
    ).toBe(state);
  });

  it('is met by the type of an element', () => {
    const records = [
      WALL,
      createRoot(11, 'IFCWALLTYPE', 'Brick', '$,(#20)'),
      assignType(11, 10),
      createPropertySet(20, 'Sizes', 30),
      createProperty(30, 'Height', 'IFCREAL(2.)'),
    ];
    expect(checkRecords(records, { requirements: createHeightFacet() }).state).toBe('pass');
  });

  it('must hold in every set that it names', () => {
    const records = [
      WALL,
      createPropertySet(20, 'Sizes A', 30),
      createPropertySet(21, 'Sizes B', 31),
      createProperty(30, 'Height', 'IFCREAL(2.)'),
      createProperty(31, 'Width', 'IFCREAL(2.)'),
      assignSet(20, 10),
      assignSet(21, 10),
    ];
    const requirements = createHeightFacet({
      propertySet: createRestriction({ pattern: 'Sizes.*' }),
    });
    expect(checkRecords(records, { requirements }).found).toEqual({
      10: 'Missing from Sizes B. The property is in Sizes A',
    });
  });

  it('reads the sets of a material', () => {
    const records = [
      "#10=IFCMATERIAL('Brick',$,$);",
      "#20=IFCMATERIALPROPERTIES('Sizes',$,(#30),#10);",
      createProperty(30, 'Height', 'IFCREAL(2.)'),
    ];
    const applicability = createEntityFacet('IFCMATERIAL');
    expect(checkRecords(records, { applicability, requirements: createHeightFacet() }).state).toBe(
      'pass',
    );
  });
});

describe('a property with several values', () => {
  const LIST = "#30=IFCPROPERTYLISTVALUE('Height',$,(IFCREAL(2.),IFCREAL(3.)),$);";

  it('equals a value when any of them does', () => {
    expect(checkWall(LIST, createHeightFacet({ value: '3' })).state).toBe('pass');
  });

  it('is in a range only when all of them are', () => {
    expect(checkWall(LIST, createHeightFacet({ value: AT_MOST_2_3 })).found).toEqual({
      10: 'Height is 2 and 3',
    });
  });

  it('is outside a range when it is open on that side', () => {
    const bounded = "#30=IFCPROPERTYBOUNDEDVALUE('Height',$,$,IFCREAL(2.),$,$);";
    expect(checkWall(bounded, createHeightFacet({ value: AT_MOST_2_3 })).found).toEqual({
      10: 'Height is 2, with no upper bound',
    });
  });
});
