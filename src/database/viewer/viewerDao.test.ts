import { beforeAll, expect, test } from 'vitest';
import { createPavilionText } from '../../viewer/testing/pavilion';
import { openMeshedModel, type MeshedModel } from './testing/openMeshedModel';
import { createEntitySetOfIds, listIdsWithParts, listSpaceIds } from './viewerDao';

let model: MeshedModel;
beforeAll(async () => {
  model = await openMeshedModel(createPavilionText());
});

async function listNamesWithParts(name: string) {
  const entitySet = createEntitySetOfIds(model.modelId, [model.getId(name)]);
  return model.getNames(await listIdsWithParts(model.cache, entitySet));
}

test('a roof with no shape of its own is shown through its parts', async () => {
  expect(await listNamesWithParts('Roof')).toEqual(['Roof', 'Roof panel']);
});

test('a storey is shown through its elements, without the spaces that would veil them', async () => {
  expect(await listNamesWithParts('Ground')).toEqual([
    'Back wall',
    'Floor',
    'Front wall',
    'Ground',
  ]);
});

test('rooms are spaces, and storeys are not', async () => {
  expect(model.getNames(await listSpaceIds(model.cache, model.modelId))).toEqual(['101']);
});
