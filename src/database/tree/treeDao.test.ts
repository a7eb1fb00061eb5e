import { describe, expect, it, vi } from 'vitest';
import { listEntityGroups } from '../entity-set/entitySetDao';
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
    expect(await listEntityGroups(cache, level1)).toContainEqual({
      className: 'IfcWall',
      ids: [HOUSE_IDS.wall2, HOUSE_IDS.wall10],
    });
  });

  it('is grouped by one query that reads the storey index and sorts nothing', async () => {
    const getAllAsync = vi.fn().mockResolvedValue([]);
    await listEntityGroups({ ...cache, getAllAsync }, level1);
    const [sql, params] = getAllAsync.mock.calls[0];
    const steps = await cache.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);
    expect(getAllAsync).toHaveBeenCalledOnce();
    const plan = steps.map(({ detail }) => detail).join('\n');
    expect(plan).toContain('USING COVERING INDEX entities_by_storey');
    expect(plan).not.toContain('TEMP B-TREE');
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
