import { beforeEach, expect, test, vi } from 'vitest';
import { EngineOutOfMemoryError, JobCancelledError } from '../../services/engine/engineHost';
import { getMeshPath } from '../../services/storagePaths';
import type { TestServices } from '../../services/testing/testServices';
import { createPavilionText } from '../../viewer/testing/pavilion';
import { importContent, launchApp } from '../library/testing/libraryFixture';
import { cancelMeshBuild, ensureShapes } from './meshBuildActions';
import { setMeshBuild, useMeshBuildStore } from './meshBuildStore';

vi.mock('react-native-mmkv', () => import('../library/testing/standInMmkv'));

const MODEL_ID = '1';
const SHAPE_COUNT = 5;

let services: TestServices;
beforeEach(async () => {
  services = await launchApp();
  await importContent(services, createPavilionText());
});

/** Calls `action` in the middle of the next build, once its first chunk is in the mesh file. */
function runAfterFirstChunk<Result>(action: () => Result) {
  return new Promise<Result>((resolve) => {
    const unsubscribe = useMeshBuildStore.subscribe(({ [MODEL_ID]: build }) => {
      if (build?.status !== 'building' || build.byteLength === 0) return;
      unsubscribe();
      resolve(action());
    });
  });
}

function listShapeRows({ databases }: TestServices) {
  return databases.cache.getAllAsync('SELECT id FROM shapes', []);
}

test('two screens that ask at once share one build', async () => {
  const runJob = vi.spyOn(services.engine, 'runJob');
  await Promise.all([ensureShapes(services, MODEL_ID), ensureShapes(services, MODEL_ID)]);
  expect(runJob).toHaveBeenCalledOnce();
});

test('after a restart, the shapes come from the cache', async () => {
  const summary = await ensureShapes(services, MODEL_ID);
  setMeshBuild(MODEL_ID, undefined);
  const runJob = vi.spyOn(services.engine, 'runJob');

  expect(await ensureShapes(services, MODEL_ID)).toEqual(summary);
  expect(runJob).not.toHaveBeenCalled();
});

test('a mesh file that has gone missing is built again', async () => {
  const { byteLength } = await ensureShapes(services, MODEL_ID);
  setMeshBuild(MODEL_ID, undefined);
  await services.files.removePath(getMeshPath(MODEL_ID));

  await ensureShapes(services, MODEL_ID);
  expect(await services.files.getInfo(getMeshPath(MODEL_ID))).toMatchObject({
    sizeBytes: byteLength,
  });
});

test('a cancelled build leaves no partial mesh file', async () => {
  void runAfterFirstChunk(() => cancelMeshBuild(MODEL_ID));
  await expect(ensureShapes(services, MODEL_ID)).rejects.toThrow(JobCancelledError);
  expect(await services.files.getInfo(getMeshPath(MODEL_ID))).toBeNull();
});

test('running out of memory says that the geometry is too large', async () => {
  void runAfterFirstChunk(() => services.platform.crashWorker(new EngineOutOfMemoryError()));
  await expect(ensureShapes(services, MODEL_ID)).rejects.toThrow(
    'Geometry too large; tree and data views remain available.',
  );
});

test('an app that was killed during a build has each shape once after the next', async () => {
  const snapshot = runAfterFirstChunk(() => services.takeDiskSnapshot());
  await ensureShapes(services, MODEL_ID);
  setMeshBuild(MODEL_ID, undefined);

  const relaunched = await launchApp(await snapshot);
  await ensureShapes(relaunched, MODEL_ID);
  expect(await listShapeRows(relaunched)).toHaveLength(SHAPE_COUNT);
});
