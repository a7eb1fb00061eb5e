import { Vector3 } from 'three';
import { beforeAll, expect, test } from 'vitest';
import { openMeshedModel, type MeshedModel } from '../../database/viewer/testing/openMeshedModel';
import { createPavilionText, SITE_ORIGIN } from '../testing/pavilion';
import { StateFlag } from './elementStates';
import { GeometryBudget } from './geometryBudget';
import { SceneModel } from './sceneModel';

let pavilion: MeshedModel;
beforeAll(async () => {
  pavilion = await openMeshedModel(createPavilionText());
});

async function loadPavilion(budget = new GeometryBudget(Infinity)) {
  const host = { budget, readRange: pavilion.readMeshRange, onChunkAdded: () => undefined };
  const model = new SceneModel('1', host);
  await model.loadChunks(pavilion.summary.byteLength);
  return model;
}

test('a second view of a model is refused when the two together exceed the budget', async () => {
  const budget = new GeometryBudget(pavilion.summary.byteLength * 1.5);
  await loadPavilion(budget);
  await expect(loadPavilion(budget)).rejects.toThrow(RangeError);
});

test('closing a view returns its bytes to the budget', async () => {
  const budget = new GeometryBudget(pavilion.summary.byteLength);
  (await loadPavilion(budget)).dispose();
  await expect(loadPavilion(budget)).resolves.toBeInstanceOf(SceneModel);
});

test('a wall that a later rule shows is visible in a hidden model', async () => {
  const model = await loadPavilion();
  model.applyRules([
    { modelId: '1', visibility: 'hidden' },
    { modelId: '1', ids: [pavilion.getId('Front wall')], visibility: 'solid' },
  ]);
  expect(pavilion.getNames(model.listEntityIds({ isVisible: true }))).toEqual(['Front wall']);
});

test('a rule for another model hides nothing, though their record numbers overlap', async () => {
  const model = await loadPavilion();
  model.applyRules([{ modelId: '2', ids: [pavilion.getId('Front wall')], visibility: 'hidden' }]);
  expect(model.listEntityIds({ isVisible: false })).toEqual([]);
});

test('the ghost pass costs no draw call while nothing is a ghost', async () => {
  const model = await loadPavilion();
  model.applyRules([]);
  expect(model.listObjects(['opaque', 'edges'], StateFlag.ghost)).toEqual([]);
});

test("a wall's corners keep their millimetres on a site in map coordinates", async () => {
  const model = await loadPavilion();
  const [{ edges }] = Object.values(await model.readGeometries([pavilion.getId('Front wall')]));
  const corner = new Vector3(6, 0.5, 3).add(new Vector3(...SITE_ORIGIN));
  const endsAtCorner = edges
    .flatMap(({ start, end }) => [start, end])
    .filter((point) => point.distanceTo(corner) < 1e-4);
  expect(endsAtCorner).toHaveLength(3);
});
