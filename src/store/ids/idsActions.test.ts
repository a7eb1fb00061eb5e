import { describe, expect, it, vi } from 'vitest';
import { listIdsFailures } from '../../database/ids/idsFailureDao';
import { listIdsFiles } from '../../database/ids/idsFileDao';
import { listIdsRuns, startIdsRun } from '../../database/ids/idsRunDao';
import type { SqlDatabase } from '../../database/sqlDatabase';
import { clearCache } from '../library/storageActions';
import { launchApp } from '../library/testing/libraryFixture';
import { importIdsFile, removeIdsFile } from './idsFileActions';
import { useIdsProgressStore } from './idsProgressStore';
import { runIdsFile } from './runIdsFile';
import { CLIENT_IDS_TEXT } from '../../engine/ids/testing/clientHouse';
import { runClientIds } from './testing/idsFixture';

vi.mock('react-native-mmkv', () => import('../library/testing/standInMmkv'));

/** Includes unfinished runs. */
function listRunRows(user: SqlDatabase) {
  return user.getAllAsync('SELECT CAST(id AS TEXT) AS id FROM ids_runs', []);
}

describe('importing an IDS file', () => {
  it('keeps one copy of a file that arrives twice', async () => {
    const { services, user, file } = await runClientIds();
    await importIdsFile(services, services.files.addExternalFile('copy.ids', CLIENT_IDS_TEXT));
    expect(await listIdsFiles(user)).toMatchObject([{ id: file.id, fileName: 'copy.ids' }]);
  });

  it('keeps both versions of a file that has changed under one name', async () => {
    const { services, user } = await runClientIds();
    const revisedText = CLIENT_IDS_TEXT.replace('Uniclass', 'NL-SfB');
    await importIdsFile(services, services.files.addExternalFile('client.ids', revisedText));
    expect(await listIdsFiles(user)).toHaveLength(2);
  });

  it('keeps nothing of a malformed file', async () => {
    const services = await launchApp();
    const source = services.files.addExternalFile('broken.ids', '<ids>');
    await expect(importIdsFile(services, source)).rejects.toThrow("This file isn't a valid IDS.");
    expect([services.files.listPaths(), await listIdsFiles(services.databases.user)]).toEqual([
      [],
      [],
    ]);
  });
});

describe('a stored run', () => {
  it('still names its failures after Clear Cache', async () => {
    const { services, user, run } = await runClientIds();
    await clearCache(services);
    const failures = await listIdsFailures(
      user,
      run.id,
      { specificationIndex: 0 },
      { firstSortRank: 0, limit: 1 },
    );
    expect(failures).toMatchObject([{ name: 'Gable', storeyName: 'Level 1' }]);
  });

  it('outlives its IDS file', async () => {
    const { services, user, modelId, file, run } = await runClientIds();
    await removeIdsFile(services, file);
    expect(await listIdsRuns(user, modelId)).toEqual([{ ...run, idsFileId: null }]);
  });

  it('is replaced when its file runs again on its model', async () => {
    const { services, user, modelId, file } = await runClientIds();
    const runId = await runIdsFile(services, modelId, file);
    expect(await listRunRows(user)).toEqual([{ id: runId }]);
  });

  it('is all that remains when the next run is cancelled', async () => {
    const { services, user, modelId, file, run } = await runClientIds();
    const completion = runIdsFile(services, modelId, file);
    useIdsProgressStore.getState()[modelId]?.cancelRun();
    expect(await completion).toBeNull();
    expect(await listRunRows(user)).toEqual([{ id: run.id }]);
  });

  it('is all that remains when the app is killed during the next run', async () => {
    const { services, user, modelId, file, run } = await runClientIds();
    await startIdsRun(user, modelId, file);
    const { databases } = await launchApp(services.takeDiskSnapshot());
    expect(await listRunRows(databases.user)).toEqual([{ id: run.id }]);
  });
});
