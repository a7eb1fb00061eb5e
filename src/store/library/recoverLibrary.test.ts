import { strToU8, zipSync } from 'fflate';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { STORAGE_TEXT } from '../../constants/text/storageText';
import { deleteModelFile } from '../../database/library/libraryDao';
import { insertShapeRows } from '../../database/viewer/shapeDao';
import { createWallsText } from '../../engine/testing/wallsText';
import { getMeshPath } from '../../services/storagePaths';
import type { DiskSnapshot, TestServices } from '../../services/testing/testServices';
import { openModel } from './libraryActions';
import {
  getModels,
  importContent,
  launchApp,
  listStoredData,
  runAfterFirstInsert,
} from './testing/libraryFixture';

vi.mock('react-native-mmkv', () => import('./testing/standInMmkv'));

let services: TestServices;
beforeEach(async () => {
  services = await launchApp();
});

/** Imports `content`, and launches again from the disk as it was after a write below `directory`. */
async function killAfterWrite(directory: string, content?: Uint8Array) {
  const { files } = services;
  const writeRange = files.writeRange.bind(files);
  let snapshot: DiskSnapshot | undefined;
  vi.spyOn(files, 'writeRange').mockImplementation(async (path, offset, bytes) => {
    await writeRange(path, offset, bytes);
    if (path.startsWith(directory)) snapshot ??= services.takeDiskSnapshot();
  });
  await importContent(services, content);
  services = await launchApp(snapshot);
}

async function expectPendingModelThatOpens() {
  expect(getModels()).toMatchObject([{ parseStatus: 'pending' }]);
  expect(await listStoredData(services)).toEqual({
    paths: ['models/1/house.ifc'],
    cachedModelIds: [],
  });
  expect(await openModel(services, '1')).toBe(true);
}

describe('the launch after the app was killed', () => {
  it('marks a model that was being copied as failed, and deletes the partial copy', async () => {
    await killAfterWrite('models/');
    expect(getModels()).toMatchObject([
      { parseStatus: 'failed', parseErrorDetail: STORAGE_TEXT.copyInterrupted },
    ]);
    expect(services.files.listPaths()).toEqual([]);
  });

  it('returns a model that was being unpacked to pending', async () => {
    await killAfterWrite('cache/temporary/', zipSync({ 'a.ifc': strToU8(createWallsText(1)) }));
    await expectPendingModelThatOpens();
  });

  it('returns a model that was being parsed to pending', async () => {
    const snapshot = runAfterFirstInsert(services, async () => {
      // The worst case, in which some of the model's rows have reached the disk.
      await services.databases.cache.execAsync('COMMIT');
      return services.takeDiskSnapshot();
    });
    await importContent(services);
    services = await launchApp(await snapshot);
    await expectPendingModelThatOpens();
  });

  it('keeps a model that was being meshed ready, and deletes its partial shapes', async () => {
    await importContent(services);
    await services.files.writeBase64(getMeshPath('1'), 'AAAA');
    await insertShapeRows(services.databases.cache, '1', '[[1,0,0,0,1,1,1,1,6,1,12,null]]');
    services = await launchApp(services.takeDiskSnapshot());
    expect(getModels()[0].parseStatus).toBe('ready');
    expect(await services.files.getInfo(getMeshPath('1'))).toBeNull();
    expect(await services.databases.cache.getAllAsync('SELECT * FROM shapes', [])).toEqual([]);
  });

  it('finishes removing a model whose entry was already deleted', async () => {
    await importContent(services);
    await deleteModelFile(services.databases.user, '1');
    services = await launchApp(services.takeDiskSnapshot());
    expect(await listStoredData(services)).toEqual({ paths: [], cachedModelIds: [] });
  });
});

describe('the first launch of a new engine version', () => {
  it("rebuilds a model from the app's copy", async () => {
    await importContent(services);
    services = await launchApp({ ...services.takeDiskSnapshot(), cacheBytes: null });
    await expectPendingModelThatOpens();
  });
});
