import { describe, expect, it } from 'vitest';
import { listEntityGroups, listGroupRows } from '../entity-set/entitySetDao';
import { openTestModel } from '../testing/openTestModel';
import { listEntityNames } from './testing/listEntityNames';
import { HOUSE_IDS, HOUSE_RECORDS } from './testing/twoStoreyHouse';
import {
  createChildSet,
  createDescendantSet,
  createStoreySet,
  createUnassignedSet,
  listSpatialChildren,
} from './treeDao';

const { databases, modelId } = await openTestModel(HOUSE_RECORDS);
const { cache } = databases;
// A second model with the same record ids, which no result may include.
await openTestModel(HOUSE_RECORDS, { databases, modelId: '2' });

describe('a storey', () => {
  const level1 = createStoreySet(modelId, HOUSE_IDS.level1);

  it('lists only its own elements', async () => {
    const level2 = createStoreySet(modelId, HOUSE_IDS.level2);
    expect(await listEntityNames(cache, level2)).toEqual(['Upper wall']);
  });

  it('includes the flight of its stair and the furniture of its rooms', async () => {
    expect(await listEntityNames(cache, level1)).toEqual(
      expect.arrayContaining(['Lower flight', 'Table']),
    );
  });

  it('groups a standard case wall with the walls, Wall 2 before Wall 10', async () => {
    const groups = await listEntityGroups(cache, level1);
    const walls = groups.filter(({ className }) => className === 'IfcWall');
    expect(await listGroupRows(cache, modelId, walls, 0, Infinity)).toMatchObject([
      { id: HOUSE_IDS.wall2 },
      { id: HOUSE_IDS.wall10 },
    ]);
  });

  it('is grouped by a query that reads only the masks and sorts nothing', async () => {
    const { sql, params } = level1.maskQuery;
    expect(await cache.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params)).toMatchObject([
      { detail: expect.stringContaining('SEARCH entity_masks USING PRIMARY KEY') },
    ]);
  });

  it('has as direct children neither parts nor the contents of rooms', async () => {
    const children = createChildSet(modelId, HOUSE_IDS.level1);
    expect(await listEntityNames(cache, children)).toEqual([
      'TÜR 100%',
      '101',
      'Main stair',
      'Wall 2',
      'Wall 10',
    ]);
  });
});

describe('a building', () => {
  it('sorts its storeys by elevation', async () => {
    const storeys = await listSpatialChildren(cache, modelId, HOUSE_IDS.building);
    expect(storeys.map(({ name }) => name)).toEqual(['Level 1', 'Level 2', 'Attic']);
  });

  it('has the elements of all its storeys as descendants', async () => {
    const descendants = createDescendantSet(modelId, HOUSE_IDS.building);
    expect(await listEntityNames(cache, descendants)).toHaveLength(8);
  });
});

it('a column in no spatial element is unassigned', async () => {
  expect(await listEntityNames(cache, createUnassignedSet(modelId))).toEqual(['Unassigned column']);
});
