import { describe, expect, it } from 'vitest';
import { formatStepString } from '../../engine/writer/stepLiterals';
import { HOSTILE_NAMES } from '../entities/testing/hostileNames';
import { openTestBuilding, type TestElement } from '../entities/testing/testBuilding';
import { runQuery } from './queryDao';
import type { QueryRow } from './queryRow';

const ELEMENTS: TestElement[] = [
  {
    name: 'Facade',
    className: 'IfcWallStandardCase',
    properties: {
      IsExternal: 'IFCBOOLEAN(.T.)',
      Length: 'IFCLENGTHMEASURE(3139.99999999982)',
      FireRating: "IFCLABEL('REI 90')",
      Finishes: "(IFCLABEL('Render'),IFCLABEL('Paint'))",
      AssetNumber: 'IFCINTEGER(12345678)',
      Room: "IFCLABEL('1.1')",
      Status: `IFCTEXT(${formatStepString('Not\napproved')})`,
    },
  },
  {
    name: 'Partition',
    properties: {
      IsExternal: 'IFCBOOLEAN(.F.)',
      Length: 'IFCLENGTHMEASURE(2.5)',
      FireRating: "IFCLABEL('60')",
      AssetNumber: 'IFCINTEGER(12345679)',
      Room: "IFCLABEL('1.10')",
      Status: "IFCTEXT('Approved ')",
    },
  },
  { name: 'Parapet' },
  { name: 'Front door', className: 'IfcDoor', properties: { IsExternal: "IFCLABEL('Yes')" } },
];

async function queryNames(rows: Partial<QueryRow>[], elements = ELEMENTS) {
  const { cache, modelId, summary, listNames } = await openTestBuilding(elements);
  const fullRows = rows.map((row): QueryRow => ({
    type: '',
    propName: '',
    operator: 'equals',
    value: '',
    ...row,
  }));
  return listNames(await runQuery(cache, modelId, summary.classCounts, fullRows));
}

describe('a query', () => {
  it('includes the subtypes of a class', async () => {
    expect(await queryNames([{ type: 'IfcWall' }])).toEqual(['Facade', 'Partition', 'Parapet']);
  });

  it('matches nothing for a class that the model lacks', async () => {
    expect(await queryNames([{ type: 'IfcBeam' }])).toEqual([]);
  });

  it('ignores the case of a property name', async () => {
    const rows = [{ type: 'IfcWall', propName: ' isexternal ', value: 'true' }];
    expect(await queryNames(rows)).toEqual(['Facade']);
  });

  it('joins its rows with AND', async () => {
    const rows: Partial<QueryRow>[] = [
      { propName: 'IsExternal', value: 'true' },
      { propName: 'Length', operator: 'exists' },
    ];
    expect(await queryNames(rows)).toEqual(['Facade']);
  });

  it('does not read the properties of another model', async () => {
    const { databases } = await openTestBuilding(ELEMENTS);
    const other = await openTestBuilding([{ name: 'Bare' }], { databases, modelId: '2' });
    const row: QueryRow = { type: '', propName: 'Length', operator: 'exists', value: '' };
    expect(
      await other.listNames(await runQuery(other.cache, '2', other.summary.classCounts, [row])),
    ).toEqual([]);
  });

  it.each(HOSTILE_NAMES)('treats %s as text in a name and in a value', async (text) => {
    const elements = HOSTILE_NAMES.map((name) => ({
      name,
      properties: { [name]: `IFCLABEL(${formatStepString(name)})` },
    }));
    expect(await queryNames([{ propName: text, value: text }], elements)).toEqual([text]);
  });
});

describe('equals', () => {
  it.each([
    ['ignores case', 'FireRating', 'rei 90', ['Facade']],
    ['needs the whole value', 'FireRating', 'rei', []],
    ['reads yes as true', 'IsExternal', 'YES', ['Facade', 'Front door']],
    ['reads no as false', 'IsExternal', 'no', ['Partition']],
    ['does not read 1 as true', 'IsExternal', '1', []],
    ["looks past an exporter's rounding", 'Length', '3140', ['Facade']],
    ['reads a decimal comma', 'Length', '2,5', ['Partition']],
    ['keeps consecutive large numbers apart', 'AssetNumber', '12345678', ['Facade']],
    ['matches digits that are stored as text', 'FireRating', '60', ['Partition']],
    ['keeps the room numbers 1.1 and 1.10 apart', 'Room', '1.10', ['Partition']],
    ['reads a decimal comma for digits that are stored as text', 'Room', '1,1', ['Facade']],
    ['needs every line of a text', 'Status', 'approved', ['Partition']],
    ['matches one item of a list', 'Finishes', 'paint', ['Facade']],
  ])('%s', async (_description, propName, value, expectedNames) => {
    expect(await queryNames([{ propName, value }])).toEqual(expectedNames);
  });
});

describe('the other operators', () => {
  it.each([
    ['is not needs the property', 'isNot', 'IsExternal', 'true', ['Partition']],
    ['contains matches part of a value', 'contains', 'FireRating', 'ei 9', ['Facade']],
    ['contains reads a decimal comma', 'contains', 'Length', '2,5', ['Partition']],
    ['contains has no wildcard', 'contains', 'FireRating', '%', []],
    ['> compares numbers as numbers', 'gt', 'Length', '900', ['Facade']],
    ['> reads text that is only a number', 'gt', 'FireRating', '30', ['Partition']],
    ['< leaves out other text', 'lt', 'FireRating', '100', ['Partition']],
    ['< leaves out a value that equals the limit', 'lt', 'Length', '3140', ['Partition']],
    ['< leaves out booleans', 'lt', 'IsExternal', '5', []],
    ['exists matches any value', 'exists', 'Length', '', ['Facade', 'Partition']],
    ['is missing is the opposite of exists', 'isMissing', 'Length', '', ['Parapet', 'Front door']],
  ] as const)('%s', async (_description, operator, propName, value, expectedNames) => {
    expect(await queryNames([{ propName, operator, value }])).toEqual(expectedNames);
  });
});
