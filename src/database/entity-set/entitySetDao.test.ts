import { describe, expect, it } from 'vitest';
import { createAllElementsSet } from '../overview/overviewDao';
import { openTestModel } from '../testing/openTestModel';
import { listEntityNames } from '../tree/testing/listEntityNames';
import { HOUSE_IDS, HOUSE_RECORDS } from '../tree/testing/twoStoreyHouse';
import { createStoreySet } from '../tree/treeDao';
import { createEntitySetOfIds } from '../viewer/viewerDao';
import { countEntitySet, filterEntitySet, listEntityRows } from './entitySetDao';

const { databases, modelId } = await openTestModel(HOUSE_RECORDS);
const { cache } = databases;
const allElements = createAllElementsSet(modelId);

function listMatches(searchText: string, groupClass: string | null = null) {
  return listEntityNames(cache, filterEntitySet(allElements, searchText, groupClass));
}

it('an element that a list of ids holds twice counts once', async () => {
  const entitySet = createEntitySetOfIds(modelId, [HOUSE_IDS.wall2, HOUSE_IDS.wall2]);
  expect(await countEntitySet(cache, entitySet)).toBe(1);
});

it('a page of rows keeps the order of its ids, and names each storey', async () => {
  expect(
    await listEntityRows(cache, modelId, [HOUSE_IDS.upperWall, HOUSE_IDS.wall2]),
  ).toMatchObject([
    { name: 'Upper wall', storeyName: 'Level 2' },
    { name: 'Wall 2', storeyName: 'Level 1' },
  ]);
});

describe('filtering a list', () => {
  it('ignores case beyond ASCII', async () => {
    expect(await listMatches('tür')).toEqual(['TÜR 100%']);
  });

  it('takes % as a plain character', async () => {
    expect(await listMatches('%')).toEqual(['TÜR 100%']);
  });

  it('finds a room by its long name', async () => {
    expect(await listMatches('kitchen')).toEqual(['101']);
  });

  it('keeps the standard cases of a chosen type', async () => {
    expect(await listMatches('', 'IfcWall')).toEqual(['Upper wall', 'Wall 2', 'Wall 10']);
  });

  it('applies the text and the type together', async () => {
    expect(await listMatches('10', 'IfcWall')).toEqual(['Wall 10']);
  });
});

it('a search of a list of ids stays within that list', async () => {
  const entitySet = createEntitySetOfIds(modelId, [HOUSE_IDS.wall2]);
  expect(await listEntityNames(cache, filterEntitySet(entitySet, 'wall', null))).toEqual([
    'Wall 2',
  ]);
});

it('a search of a storey stays within that storey', async () => {
  const matches = filterEntitySet(createStoreySet(modelId, HOUSE_IDS.level1), 'wall', null);
  expect(await listEntityNames(cache, matches)).toEqual(['Wall 2', 'Wall 10']);
});
