import { beforeAll, expect, test } from 'vitest';
import { openMeshedModel, type MeshedModel } from '../../database/viewer/testing/openMeshedModel';
import { createViewerStore } from '../../store/viewer/viewerStore';
import { ViewCamera } from '../../viewer/camera/viewCamera';
import { GeometryBudget } from '../../viewer/model/geometryBudget';
import { SceneModel } from '../../viewer/model/sceneModel';
import type { ModelScene } from '../../viewer/modelScene';
import { createPavilionText } from '../../viewer/testing/pavilion';
import type { Viewpoint } from '../../viewer/viewpoint';
import { buildStyleRules } from './viewerAppearance';
import type { Viewer } from './viewerContext';
import { applyViewpoint, readViewpoint } from './viewpoints';

const WHOLE_MODEL: Viewpoint = {
  camera: {
    position: [0, -20, 2],
    direction: [0, 1, 0],
    up: [0, 0, 1],
    projection: { kind: 'perspective', fieldOfView: 60 },
  },
  clippingPlanes: [],
  selectedIds: [],
  isVisibleByDefault: true,
  exceptionIds: [],
  areSpacesVisible: false,
  isXray: false,
};

let pavilion: MeshedModel;
beforeAll(async () => {
  pavilion = await openMeshedModel(createPavilionText());
});

/** Applies a viewpoint to a scene that has no GL context, and reads it back. */
async function applyAndRead(changes: Partial<Viewpoint>) {
  const { modelId, cache } = pavilion;
  const model = new SceneModel(modelId, {
    budget: new GeometryBudget(Infinity),
    readRange: pavilion.readMeshRange,
    onChunkAdded: () => undefined,
  });
  await model.loadChunks(pavilion.summary.byteLength);
  const scene: Partial<ModelScene> = {
    camera: new ViewCamera(0),
    getModel: () => model,
    getFocusBounds: () => model.bounds,
  };
  const viewer = { modelId, scene, store: createViewerStore() } as Viewer;

  await applyViewpoint(viewer, cache, { ...WHOLE_MODEL, ...changes });
  model.applyRules(
    buildStyleRules(viewer.store.getState(), {
      modelIds: [modelId],
      spaceRules: [{ modelId, ids: [pavilion.getId('101')], visibility: 'hidden' }],
      types: [],
      storeys: [],
      legend: [],
    }),
  );
  return readViewpoint(viewer, cache);
}

test('a hidden roof hides its parts, and the hidden rooms are not listed one by one', async () => {
  const viewpoint = await applyAndRead({ exceptionIds: [pavilion.getId('Roof')] });
  expect(pavilion.getNames(viewpoint.exceptionIds)).toEqual(['Roof panel']);
});

test('an isolated wall is stored as the one visible element', async () => {
  const isolation = { isVisibleByDefault: false, exceptionIds: [pavilion.getId('Front wall')] };
  expect(await applyAndRead(isolation)).toMatchObject(isolation);
});

test('a selected roof is stored as itself, and not as its parts', async () => {
  const selection = { selectedIds: [pavilion.getId('Roof')] };
  expect(await applyAndRead(selection)).toMatchObject(selection);
});

test('a section is restored', async () => {
  const section: Partial<Viewpoint> = {
    clippingPlanes: [{ location: [0, 0, 401], direction: [0, 0, 1] }],
  };
  expect(await applyAndRead(section)).toMatchObject(section);
});
