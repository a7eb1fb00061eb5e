import initSqlJs from 'sql.js';
import { createCacheTables } from '../../database/cacheDatabase';
import { SqlJsDatabase } from '../../database/testing/sqlJsDatabase';
import { migrateUserDatabase } from '../../database/userDatabase';
import { jobs } from '../../engine/worker/jobs';
import type { AppServices } from '../appServices';
import { createEngineHost } from '../engine/createEngineHost';
import { createEngineArchiveExtractor } from '../engine/engineArchiveExtractor';
import { InProcessPlatform } from './inProcessPlatform';
import { MemoryFileStorage } from './memoryFileStorage';

/** What is on disk at one instant: all that the next launch has if the app is killed then. */
export interface DiskSnapshot {
  files: MemoryFileStorage;
  userBytes: Uint8Array;
  /** Null stands for a cache that another engine version wrote, which a launch replaces. */
  cacheBytes: Uint8Array | null;
}

export interface TestServices extends AppServices {
  files: MemoryFileStorage;
  platform: InProcessPlatform;
  takeDiskSnapshot(): DiskSnapshot;
}

function rejectPicture(): Promise<never> {
  return Promise.reject(new Error('Node has no GL context.'));
}

/** The real engine and real SQLite, over files in memory. */
export async function createTestServices(snapshot?: DiskSnapshot): Promise<TestServices> {
  const sqlJs = await initSqlJs();
  const userDatabase = new sqlJs.Database(snapshot?.userBytes);
  const cacheDatabase = new sqlJs.Database(snapshot?.cacheBytes);
  const databases = {
    user: new SqlJsDatabase(userDatabase),
    cache: new SqlJsDatabase(cacheDatabase),
  };
  await migrateUserDatabase(databases.user);
  if (!snapshot?.cacheBytes) await createCacheTables(databases.cache, 1);

  const files = snapshot?.files ?? new MemoryFileStorage();
  const platform = new InProcessPlatform(jobs, files);
  const engine = createEngineHost(platform);
  return {
    files,
    archives: createEngineArchiveExtractor(engine),
    engine,
    pictures: { writeScenePicture: rejectPicture, writeModelPicture: rejectPicture },
    databases,
    filePicker: { pickFiles: async () => [] },
    incomingFiles: { subscribe: () => () => {} },
    sharing: { shareFile: async () => 'unavailable' },
    depthScanner: null,
    platform,
    takeDiskSnapshot: () => ({
      files: files.clone(),
      userBytes: userDatabase.export(),
      cacheBytes: cacheDatabase.export(),
    }),
  };
}
