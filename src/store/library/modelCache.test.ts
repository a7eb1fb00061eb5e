import { expect, it, vi } from 'vitest';
import { countEntitySet } from '../../database/entity-set/entitySetDao';
import { createAllElementsSet } from '../../database/overview/overviewDao';
import { createWallsText } from '../../engine/testing/wallsText';
import { getModelCacheDirectory } from '../../services/storagePaths';
import { createPavilionText } from '../../viewer/testing/pavilion';
import { useProgressStore } from '../progressStore';
import { ensureShapes } from '../viewer/meshBuildActions';
import { cancelImport, openModel, removeModel } from './libraryActions';
import { updateEntry } from './libraryEntries';
import { clearCache } from './storageActions';
import {
  getModels,
  importContent,
  launchApp,
  listStoredData,
  runAfterFirstInsert,
} from './testing/libraryFixture';

vi.mock('react-native-mmkv', () => import('./testing/standInMmkv'));

async function launchWithTwoModels() {
  const services = await launchApp();
  await importContent(services, createWallsText(2));
  await importContent(services, createWallsText(3));
  return services;
}

it('cancelling while the index is built leaves no rows', async () => {
  const services = await launchApp();
  const unsubscribe = useProgressStore.subscribe(({ progressByModelId }) => {
    const progress = progressByModelId['1'];
    if (progress?.phase === 'parsing' && progress.fraction > 0.9) void cancelImport('1');
  });
  await importContent(services);
  unsubscribe();
  expect((await listStoredData(services)).cachedModelIds).toEqual([]);
});

it('removing one model keeps the rows of another', async () => {
  const services = await launchWithTwoModels();
  await removeModel(services, '1');
  expect((await listStoredData(services)).cachedModelIds).toEqual(['2']);
});

it('removing a model keeps every wall of one that is being imported', async () => {
  const services = await launchApp();
  await importContent(services);
  const removal = runAfterFirstInsert(services, () => removeModel(services, '1'));
  await Promise.all([importContent(services, createWallsText(3)), removal]);
  expect(await countEntitySet(services.databases.cache, createAllElementsSet('2'))).toBe(3);
});

it('removing a model keeps every shape of one that is being meshed', async () => {
  const services = await launchApp();
  await importContent(services);
  await importContent(services, createPavilionText());
  const removal = runAfterFirstInsert(services, () => removeModel(services, '1'));
  const [{ shapeCount }] = await Promise.all([ensureShapes(services, '2'), removal]);
  const shapeRows = await services.databases.cache.getAllAsync(
    'SELECT id FROM shapes JOIN entities USING (model_id, id)',
    [],
  );
  expect(shapeRows).toHaveLength(shapeCount);
});

it('Clear Cache deletes the rows of every model', async () => {
  const services = await launchWithTwoModels();
  await clearCache(services);
  expect((await listStoredData(services)).cachedModelIds).toEqual([]);
});

it('Clear Cache keeps the rows of a model that is being parsed', async () => {
  const services = await launchWithTwoModels();
  await updateEntry(services, '2', { parseStatus: 'parsing' });
  await clearCache(services);
  expect((await listStoredData(services)).cachedModelIds).toEqual(['2']);
});

it('Clear Cache keeps the rows of a model that is opened before it finishes', async () => {
  const services = await launchWithTwoModels();
  const [firstModel, secondModel] = getModels();
  const removePath = services.files.removePath.bind(services.files);
  vi.spyOn(services.files, 'removePath').mockImplementation(async (path) => {
    if (path === getModelCacheDirectory(firstModel.id)) await openModel(services, secondModel.id);
    await removePath(path);
  });
  await clearCache(services);
  expect((await listStoredData(services)).cachedModelIds).toEqual([secondModel.id]);
});
