import { expect, it } from 'vitest';
import { openTestModel } from '../testing/openTestModel';
import { listEntityNames } from '../tree/testing/listEntityNames';
import { HOUSE_IDS, HOUSE_RECORDS } from '../tree/testing/twoStoreyHouse';
import { createPartSet } from '../tree/treeDao';
import { getElementDetail } from './elementDetailDao';

const { databases, modelId } = await openTestModel(HOUSE_RECORDS);
const { cache } = databases;

it("a wall's boolean property keeps its type", async () => {
  const wall = await getElementDetail(cache, modelId, HOUSE_IDS.wall2);
  expect(wall?.properties.find(({ name }) => name === 'IsExternal')?.value).toBe(true);
});

it("only the properties of a wall's type are marked as the type's", async () => {
  const wall = await getElementDetail(cache, modelId, HOUSE_IDS.wall2);
  expect(wall?.properties.filter(({ isFromType }) => isFromType)).toMatchObject([
    { name: 'FireRating' },
  ]);
});

it('a flight has its stair as parent, and the storey of that stair', async () => {
  expect(await getElementDetail(cache, modelId, HOUSE_IDS.flight)).toMatchObject({
    parent: { name: 'Main stair' },
    storey: { name: 'Level 1' },
  });
});

it('a stair has its flight as a part', async () => {
  const parts = createPartSet(modelId, HOUSE_IDS.stair);
  expect(await listEntityNames(cache, parts)).toEqual(['Lower flight']);
});

it('a record that the model lacks has no detail', async () => {
  expect(await getElementDetail(cache, modelId, 999)).toBeNull();
});
