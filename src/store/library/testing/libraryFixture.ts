import { vi } from 'vitest';
import { listCachedModelIds } from '../../../database/cacheDatabase';
import { createWallsText } from '../../../engine/testing/wallsText';
import {
  createTestServices,
  type DiskSnapshot,
  type TestServices,
} from '../../../services/testing/testServices';
import { useLibraryStore } from '../../libraryStore';
import { importModels } from '../libraryActions';
import { recoverLibrary } from '../recoverLibrary';

export async function launchApp(snapshot?: DiskSnapshot) {
  const services = await createTestServices(snapshot);
  await recoverLibrary(services);
  return services;
}

export function importContent(
  services: TestServices,
  content: string | Uint8Array = createWallsText(2),
) {
  return importModels(services, [services.files.addExternalFile('house.ifc', content)]);
}

export function getModels() {
  return useLibraryStore.getState().models;
}

export async function listStoredData({ files, databases }: TestServices) {
  return {
    paths: files.listPaths(),
    cachedModelIds: [...(await listCachedModelIds(databases.cache))],
  };
}

/** Calls `action` in the middle of the next parse, just after its first batch of rows commits. */
export function runAfterFirstInsert<Result>(services: TestServices, action: () => Result) {
  const { cache } = services.databases;
  const runStatement = cache.runAsync.bind(cache);
  return new Promise<Result>((resolve) => {
    vi.spyOn(cache, 'runAsync').mockImplementationOnce(async (sql, params) => {
      const result = await runStatement(sql, params);
      resolve(action());
      return result;
    });
  });
}
