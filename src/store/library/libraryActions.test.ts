import { strToU8, zipSync } from 'fflate';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { listModelFiles } from '../../database/library/libraryDao';
import { UNREADABLE_CAUSES, UNREADABLE_MODEL_MESSAGE } from '../../engine/step/unreadableModel';
import { createWallsText } from '../../engine/testing/wallsText';
import { getSnapshotPath } from '../../services/storagePaths';
import type { TestServices } from '../../services/testing/testServices';
import { useLibraryStore } from '../libraryStore';
import { useProgressStore } from '../progressStore';
import {
  addGeneratedModel,
  cancelImport,
  importModels,
  openModel,
  removeModel,
} from './libraryActions';
import { clearCache, measureStorage } from './storageActions';
import {
  getModels,
  importContent,
  launchApp,
  listStoredData,
  runAfterFirstInsert,
} from './testing/libraryFixture';

vi.mock('react-native-mmkv', () => import('./testing/standInMmkv'));

const COPY_PATH = 'models/1/house.ifc';
const ONLY_THE_COPY = { paths: [COPY_PATH], cachedModelIds: [] };
const NO_DATA = { paths: [], cachedModelIds: [] };

let services: TestServices;
beforeEach(async () => {
  services = await launchApp();
});

describe('importing', () => {
  it('moves a model from pending through parsing to ready', async () => {
    const statuses = new Set<string>();
    const unsubscribe = useLibraryStore.subscribe(({ models }) =>
      statuses.add(models[0].parseStatus),
    );
    expect(await importContent(services)).toBe('1');
    unsubscribe();
    expect([...statuses]).toEqual(['pending', 'parsing', 'ready']);
  });

  it('stores the entry that the Library shows', async () => {
    await importContent(services);
    expect(getModels()).toMatchObject([{ name: 'house.ifc', schema: 'IFC4', entityCount: 2 }]);
    expect(await listModelFiles(services.databases.user)).toEqual(getModels());
  });

  it('keeps a file that is not IFC as a failed entry with its cause', async () => {
    expect(await importContent(services, 'Minutes of the site meeting')).toBeNull();
    expect(getModels()[0]).toMatchObject({
      parseStatus: 'failed',
      parseError: UNREADABLE_MODEL_MESSAGE,
      parseErrorDetail: UNREADABLE_CAUSES.notIfc,
    });
  });

  it('opens several files of one name at once, each as its own entry', async () => {
    const files = [createWallsText(1), 'not a model', createWallsText(3)].map((content) =>
      services.files.addExternalFile('house.ifc', content),
    );
    expect(await importModels(services, files)).toBeNull();
    expect(getModels()).toMatchObject([
      { parseStatus: 'ready', entityCount: 3 },
      { parseStatus: 'failed' },
      { parseStatus: 'ready', entityCount: 1 },
    ]);
  });

  it('replaces a zip with the model of the same name that it holds', async () => {
    const model = strToU8(createWallsText(4));
    expect(await importContent(services, zipSync({ 'house.ifc': model }))).toBe('1');
    expect(services.files.getBytes(COPY_PATH)).toEqual(model);
  });

  it('adds each model of a zip under its own name, and deletes the zip', async () => {
    const entries = {
      'job/a.ifc': strToU8(createWallsText(1)),
      'b.ifc': strToU8(createWallsText(2)),
    };
    await importContent(services, zipSync(entries));
    expect(getModels()).toMatchObject([
      { name: 'b.ifc', parseStatus: 'ready', entityCount: 2 },
      { name: 'a.ifc', parseStatus: 'ready', entityCount: 1 },
    ]);
    expect(services.files.listPaths('models')).toEqual(['models/1/a.ifc', 'models/2/b.ifc']);
  });

  it('adds a generated room as a scanned model', async () => {
    const content = strToU8(createWallsText(4));
    await addGeneratedModel(services, 'Kitchen.ifc', (path) =>
      services.files.writeRange(path, 0, content),
    );
    expect(getModels()).toMatchObject([
      { source: 'scanned', parseStatus: 'ready', sizeBytes: content.length },
    ]);
  });
});

describe('cancelling a parse', () => {
  beforeEach(async () => {
    await Promise.all([
      runAfterFirstInsert(services, () => cancelImport('1')),
      importContent(services),
    ]);
  });

  it('returns the model to pending, with no progress bar', () => {
    expect(getModels()[0].parseStatus).toBe('pending');
    expect(useProgressStore.getState().progressByModelId['1']).toBeUndefined();
  });

  it('leaves no rows or cached files', async () => {
    expect(await listStoredData(services)).toEqual(ONLY_THE_COPY);
  });

  it('parses the model once when its card is then tapped twice', async () => {
    const runJob = vi.spyOn(services.engine, 'runJob');
    const results = await Promise.all([openModel(services, '1'), openModel(services, '1')]);
    expect(results).toEqual([true, true]);
    expect(runJob).toHaveBeenCalledOnce();
  });
});

describe('a ready model', () => {
  beforeEach(async () => {
    await importContent(services);
  });

  it('reopens from the cache after a restart', async () => {
    services = await launchApp(services.takeDiskSnapshot());
    const runJob = vi.spyOn(services.engine, 'runJob');
    expect(await openModel(services, '1')).toBe(true);
    expect(runJob).not.toHaveBeenCalled();
  });

  it('is parsed again when its file has changed', async () => {
    await services.files.writeRange(COPY_PATH, 0, strToU8(createWallsText(5)));
    await openModel(services, '1');
    expect(getModels()[0].entityCount).toBe(5);
  });

  it('takes its copy, cache and snapshots with it when removed', async () => {
    await services.files.writeBase64(getSnapshotPath('1', 'note.png'), 'AAAA');
    await removeModel(services, '1');
    expect(await listModelFiles(services.databases.user)).toEqual([]);
    expect(await listStoredData(services)).toEqual(NO_DATA);
  });

  it('keeps only its copy after Clear Cache, and opens again', async () => {
    await clearCache(services);
    expect(await listStoredData(services)).toEqual(ONLY_THE_COPY);
    expect(await openModel(services, '1')).toBe(true);
  });

  it('counts towards the storage used', async () => {
    expect((await measureStorage(services)).modelBytes).toBe(createWallsText(2).length);
  });
});

describe('removing a model during its import', () => {
  it('leaves nothing when it is being parsed', async () => {
    await Promise.all([
      runAfterFirstInsert(services, () => removeModel(services, '1')),
      importContent(services),
    ]);
    expect(getModels()).toEqual([]);
    expect(await listStoredData(services)).toEqual(NO_DATA);
  });

  it('leaves nothing when it is being copied', async () => {
    let removal: Promise<void> | undefined;
    vi.spyOn(services.files, 'copyIn').mockImplementation(async (_source, path) => {
      removal = removeModel(services, '1');
      await new Promise(setImmediate);
      await services.files.writeBase64(path, 'AAAA');
    });
    await importContent(services);
    await removal;
    expect(await listStoredData(services)).toEqual(NO_DATA);
  });
});
