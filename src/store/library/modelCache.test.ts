import { expect, it, vi } from 'vitest';
import { createWallsText } from '../../engine/testing/wallsText';
import { useProgressStore } from '../progressStore';
import { cancelImport, removeModel } from './libraryActions';
import { updateEntry } from './libraryEntries';
import { clearCache } from './storageActions';
import { importContent, launchApp, listStoredData } from './testing/libraryFixture';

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
