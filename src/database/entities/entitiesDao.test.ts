import { describe, expect, it } from 'vitest';
import { aggregateParts, createRoot } from '../../engine/model/testing/recordLines';
import { openTestModel } from '../testing/openTestModel';
import { createSearchSet, listStoreys, type Search } from './entitiesDao';
import { HOSTILE_NAMES } from './testing/hostileNames';
import { LEVEL_2, openTestBuilding, type TestElement } from './testing/testBuilding';

const ELEMENTS: TestElement[] = [
  { name: 'HAUSTÜR', className: 'IfcDoor', tag: 'D-104' },
  { name: 'Стена 1', guid: '2O2Fr$t4X7Zf8NOew3FLwc' },
  { name: 'Wall 50% glazed', className: 'IfcWallStandardCase', storeyId: LEVEL_2 },
  { name: 'Wall_A', storeyId: null },
  { name: '1.04', className: 'IfcSpace', tag: 'Guest WC' },
];

async function searchNames(search: Partial<Search>, elements = ELEMENTS) {
  const { modelId, listNames } = await openTestBuilding(elements);
  return listNames(
    createSearchSet(modelId, { text: '', groupClass: null, storey: 'all', ...search }),
  );
}

describe('search', () => {
  it.each([
    ['part of a name in any case', 'tür', 'HAUSTÜR'],
    ['a name in another script', 'СТЕНА', 'Стена 1'],
    ['a GUID', '2O2Fr$t4X7Zf8NOew3FLwc', 'Стена 1'],
    ['a Tag', 'd-104', 'HAUSTÜR'],
    ['a LongName', 'guest', '1.04'],
    ['a percent sign as a plain character', '%', 'Wall 50% glazed'],
    ['an underscore as a plain character', 'l_', 'Wall_A'],
  ])('finds %s', async (_description, text, expectedName) => {
    expect(await searchNames({ text })).toEqual([expectedName]);
  });

  it('does not match two letters that a GUID holds by chance', async () => {
    expect(await searchNames({ text: 'wc' })).toEqual(['1.04']);
  });

  it('finds a GUID of two characters', async () => {
    const elements = [
      { name: 'North', guid: 'G1' },
      { name: 'South', guid: 'G10' },
    ];
    expect(await searchNames({ text: 'g1' }, elements)).toEqual(['North']);
  });

  it('leaves out storeys, which are not elements', async () => {
    expect(await searchNames({ text: 'level' })).toEqual([]);
  });

  it('narrows to one storey', async () => {
    expect(await searchNames({ text: 'wall', storey: LEVEL_2 })).toEqual(['Wall 50% glazed']);
  });

  it('narrows to the elements in no storey', async () => {
    expect(await searchNames({ storey: 'none' })).toEqual(['Wall_A']);
  });

  it('narrows to walls, standard cases included', async () => {
    expect(await searchNames({ groupClass: 'IfcWall' })).toHaveLength(3);
  });

  it.each(HOSTILE_NAMES)('treats %s as text', async (text) => {
    const elements = HOSTILE_NAMES.map((name) => ({ name }));
    expect(await searchNames({ text }, elements)).toEqual([text]);
  });
});

describe('the storey filter', () => {
  it('gives the building of each storey', async () => {
    const { databases, modelId } = await openTestModel(
      [
        createRoot(1, 'IFCBUILDING', 'Block A'),
        createRoot(2, 'IFCBUILDING', 'Block B'),
        createRoot(3, 'IFCBUILDINGSTOREY', 'Ground floor'),
        createRoot(4, 'IFCBUILDINGSTOREY', 'Ground floor'),
        aggregateParts(1, 3),
        aggregateParts(2, 4),
      ].join('\n'),
    );
    const storeys = await listStoreys(databases.cache, modelId);
    expect(storeys.map(({ parentName }) => parentName)).toEqual(['Block A', 'Block B']);
  });
});
