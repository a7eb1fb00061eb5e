import { describe, expect, it } from 'vitest';
import { parseIdsText } from '../testing/checkRecords';
import {
  createEntityFacet,
  createFacet,
  createIdsText,
  createRestriction,
  type SpecificationParts,
} from '../testing/idsText';

function createNameRequirement(value: string): SpecificationParts {
  return { requirements: createFacet('attribute', { name: 'Name', value }) };
}

function expectRefusal(text: string, detail: unknown) {
  expect(() => parseIdsText(text)).toThrow(
    expect.objectContaining({ message: "This file isn't a valid IDS.", detail }),
  );
}

describe('an invalid IDS', () => {
  it('gives the line of broken XML', () => {
    expectRefusal(
      createIdsText([{ requirements: '<material>' }]),
      expect.stringMatching(/^Line 6: .*material/),
    );
  });

  it('names the root of another kind of document', () => {
    expectRefusal('\n<html/>', 'Line 2: The document starts with <html>, not <ids>.');
  });

  it('needs a specification', () => {
    expectRefusal(createIdsText([]), 'Line 3: <specifications> has no <specification>.');
  });

  it.each<[string, SpecificationParts]>([
    ['Line 5: <applicability> has no facet.', { applicability: '' }],
    ["Line 5: minOccurs can't be “some”.", { occurs: 'minOccurs="some"' }],
    [
      'Line 5: Write the class “IfcWall” in capitals, as “IFCWALL”.',
      { applicability: createEntityFacet('IfcWall') },
    ],
    [
      'Line 6: <property> has no <baseName>.',
      { requirements: createFacet('property', { propertySet: 'Pset' }) },
    ],
    [
      "Line 6: <valeu> isn't allowed in <material>.",
      { requirements: createFacet('material', { valeu: 'Oak' }) },
    ],
    [
      'Line 6: <value> needs one <simpleValue> or one <xs:restriction>.',
      { requirements: '<material><value>Oak</value></material>' },
    ],
    [
      'Line 6: The cardinality must be required, optional or prohibited, not “maybe”.',
      { requirements: '<material cardinality="maybe"/>' },
    ],
    [
      `Line 6: A prohibited specification (maxOccurs="0") can't have requirements.`,
      { occurs: 'maxOccurs="0"', requirements: '<material/>' },
    ],
    [
      "Line 6: “[A-” isn't a valid pattern.",
      createNameRequirement(createRestriction({ pattern: '[A-' })),
    ],
    [
      'Line 6: “(a{9999}){9999}” is too large a pattern to check.',
      createNameRequirement(createRestriction({ pattern: '(a{9999}){9999}' })),
    ],
    [
      'Line 6: <maxInclusive> needs a number such as 1250.5, not “1,4”.',
      createNameRequirement(createRestriction({ maxInclusive: '1,4' }, 'double')),
    ],
  ])('says "%s"', (detail, parts) => {
    expectRefusal(createIdsText([parts]), detail);
  });
});

describe('an IDS 0.9 file', () => {
  const parseLegacy = (parts: SpecificationParts) =>
    parseIdsText(createIdsText([parts], '0.9.6')).specifications[0];

  it('has its cardinality on the specification', () => {
    expect(parseLegacy({ attributes: 'minOccurs="0"' }).cardinality).toBe('optional');
  });

  it('prohibits a facet with maxOccurs', () => {
    const { requirements } = parseLegacy({
      requirements: '<material minOccurs="0" maxOccurs="0"/>',
    });
    expect(requirements[0].cardinality).toBe('prohibited');
  });

  it('calls the parts of a property name and measure', () => {
    const requirements = createFacet(
      'property',
      { propertySet: 'Pset', name: 'Finish' },
      'measure="IfcText"',
    );
    expect(parseLegacy({ requirements }).requirements[0].facet).toMatchObject({
      baseName: { literals: new Set(['Finish']) },
      dataType: 'IFCTEXT',
    });
  });

  it('may write a class in mixed case', () => {
    expect(parseLegacy({ applicability: createEntityFacet('IfcWall') })).toEqual(parseLegacy({}));
  });
});

it('reads a value that a formatter put on its own line', () => {
  const parseName = (value: string) => parseIdsText(createIdsText([createNameRequirement(value)]));
  expect(parseName('\r\n    North wall\r\n  ')).toEqual(parseName('North wall'));
});
