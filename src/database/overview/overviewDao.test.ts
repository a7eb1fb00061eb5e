import { expect, it } from 'vitest';
import { countEntitySet } from '../entity-set/entitySetDao';
import { openTestModel } from '../testing/openTestModel';
import { listEntityNames } from '../tree/testing/listEntityNames';
import { HOUSE_RECORDS } from '../tree/testing/twoStoreyHouse';
import { createAllElementsSet, createClassSet, createMaterialSet } from './overviewDao';

const { databases, modelId, summary } = await openTestModel(HOUSE_RECORDS);
const { cache } = databases;

it('the list of elements is as long as the total in the summary', async () => {
  expect(await countEntitySet(cache, createAllElementsSet(modelId))).toBe(summary.elementCount);
});

it('the list of walls holds each class that is named', async () => {
  const walls = createClassSet(modelId, ['IfcWall', 'IfcWallStandardCase']);
  expect(await listEntityNames(cache, walls)).toEqual(['Upper wall', 'Wall 2', 'Wall 10']);
});

it('a material lists the wall that has it as a layer', async () => {
  expect(await listEntityNames(cache, createMaterialSet(modelId, 'Brick'))).toEqual(['Wall 2']);
});
