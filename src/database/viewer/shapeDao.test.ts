import { expect, test } from 'vitest';
import { createPavilionText, createServicesText } from '../../viewer/testing/pavilion';
import { deleteShapes, getGeometryCache, listShapeProblems, saveGeometryCache } from './shapeDao';
import { openMeshedModel } from './testing/openMeshedModel';

test('a fitting whose shape cannot be built is listed with its model and a reason', async () => {
  const { databases, cache } = await openMeshedModel(createPavilionText());
  await openMeshedModel(createServicesText(), { databases, modelId: '2' });

  expect(await listShapeProblems(cache, ['1', '2'])).toMatchObject([
    { modelId: '2', name: 'Flat bend', triangleCount: 0, problem: expect.any(String) },
  ]);
});

test('deleting the shapes of a model also marks its meshes as not built', async () => {
  const { cache, modelId, summary } = await openMeshedModel(createPavilionText());
  await saveGeometryCache(cache, modelId, { meshPath: 'mesh', summary });
  expect(await getGeometryCache(cache, modelId)).toEqual({ meshPath: 'mesh', summary });

  await deleteShapes(cache, modelId);

  expect(await getGeometryCache(cache, modelId)).toBeNull();
});
