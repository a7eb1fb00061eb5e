import { beforeEach, describe, expect, it, vi } from 'vitest';
import { STORAGE_TEXT } from '../../constants/text/storageText';
import { LARGE_MODEL_BYTES, MAX_MODEL_BYTES } from '../../engine/limits';
import { UNREADABLE_CAUSES, UNREADABLE_MODEL_MESSAGE } from '../../engine/step/unreadableModel';
import { EngineOutOfMemoryError } from '../../services/engine/engineHost';
import type { TestServices } from '../../services/testing/testServices';
import { useSizeWarningStore } from '../sizeWarningStore';
import { ensureShapes } from '../viewer/meshBuildActions';
import { importModels, openModel } from './libraryActions';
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

function expectFailure(parseError: string, parseErrorDetail: string) {
  expect(getModels()).toMatchObject([{ parseStatus: 'failed', parseError, parseErrorDetail }]);
}

function endWorkerProcess() {
  services.platform.crashWorker(new EngineOutOfMemoryError());
}

describe('a model above 500 MB', () => {
  async function importLargeModel(shouldContinue: boolean) {
    const info = { sizeBytes: LARGE_MODEL_BYTES + 1, modifiedAt: 0 };
    vi.spyOn(services.files, 'getInfo').mockResolvedValue(info);
    const runJob = vi.spyOn(services.engine, 'runJob').mockRejectedValue(new Error('Not parsed'));
    const completion = importContent(services);
    const warning = await vi.waitUntil(() => useSizeWarningStore.getState().warning);
    expect(runJob).not.toHaveBeenCalled();
    warning.answerWarning(shouldContinue);
    await completion;
    return runJob;
  }

  it('is parsed only after the user accepts the warning', async () => {
    expect(await importLargeModel(true)).toHaveBeenCalledOnce();
  });

  it('stays pending when the user declines', async () => {
    expect(await importLargeModel(false)).not.toHaveBeenCalled();
    expect(getModels()[0].parseStatus).toBe('pending');
  });
});

describe('a model above 2 GB', () => {
  it('is refused before it is copied', async () => {
    const file = services.files.addExternalFile('city.ifc', '');
    await importModels(services, [{ ...file, sizeBytes: MAX_MODEL_BYTES + 1 }]);
    expectFailure(UNREADABLE_MODEL_MESSAGE, UNREADABLE_CAUSES.tooLarge);
    expect(services.files.listPaths()).toEqual([]);
  });
});

describe('a failed copy', () => {
  beforeEach(async () => {
    await importModels(services, [{ name: 'house.ifc', uri: 'external:missing', sizeBytes: 9 }]);
  });

  it('marks the model failed with the standard message', () => {
    expectFailure(UNREADABLE_MODEL_MESSAGE, STORAGE_TEXT.copyFailed);
  });

  it('keeps its cause when the card is tapped', async () => {
    expect(await openModel(services, '1')).toBe(false);
    expectFailure(UNREADABLE_MODEL_MESSAGE, STORAGE_TEXT.copyFailed);
  });
});

describe('a full disk', () => {
  it('is named as the cause of a failed copy', async () => {
    services.files.capacityBytes = 10;
    await importContent(services);
    expectFailure(UNREADABLE_MODEL_MESSAGE, STORAGE_TEXT.copyStorageFull);
  });

  it('fails a parse with its own message, and the model opens once there is space', async () => {
    const error = new Error('Error code 13: database or disk is full');
    vi.spyOn(services.databases.cache, 'runAsync').mockRejectedValueOnce(error);
    await importContent(services);
    expectFailure(STORAGE_TEXT.storageFull, STORAGE_TEXT.storageFullAdvice);
    expect(await openModel(services, '1')).toBe(true);
  });
});

describe('running out of memory', () => {
  it('fails a parse with a message, and leaves no rows', async () => {
    await Promise.all([runAfterFirstInsert(services, endWorkerProcess), importContent(services)]);
    expectFailure(STORAGE_TEXT.outOfMemory, STORAGE_TEXT.outOfMemoryAdvice);
    expect((await listStoredData(services)).cachedModelIds).toEqual([]);
  });

  it('fails a mesh build with "Geometry too large", and the model stays ready', async () => {
    await importContent(services);
    vi.spyOn(services.platform, 'readRange').mockImplementationOnce(async () => {
      endWorkerProcess();
      return new Uint8Array();
    });
    await expect(ensureShapes(services, '1')).rejects.toThrow(
      'Geometry too large; tree and data views remain available.',
    );
    expect(getModels()[0].parseStatus).toBe('ready');
    expect((await listStoredData(services)).cachedModelIds).toEqual(['1']);
  });
});
