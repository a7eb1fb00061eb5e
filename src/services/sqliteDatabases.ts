import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import {
  configureCacheDatabase,
  createCacheTables,
  hasCacheVersion,
} from '../database/cacheDatabase';
import type { Databases, JournalMode } from '../database/sqlDatabase';
import { migrateUserDatabase } from '../database/userDatabase';

const USER_DATABASE_NAME = 'user.db';
const CACHE_DATABASE_NAME = 'cache.db';

/** A cache that another engine version wrote, or that cannot be read, is replaced by an empty one. */
async function openCacheDatabase(cacheVersion: number): Promise<SQLiteDatabase> {
  const existingCache = await openDatabaseAsync(CACHE_DATABASE_NAME);
  const isCurrent = await hasCacheVersion(existingCache, cacheVersion).catch((error: unknown) => {
    console.error('Replacing an unreadable cache database.', error);
    return false;
  });
  if (isCurrent) return existingCache;

  await existingCache.closeAsync();
  await deleteDatabaseAsync(CACHE_DATABASE_NAME);
  const cache = await openDatabaseAsync(CACHE_DATABASE_NAME);
  await createCacheTables(cache, cacheVersion);
  return cache;
}

export async function openSqliteDatabases(
  cacheJournalMode: JournalMode,
  cacheVersion: number,
): Promise<Databases> {
  // One after the other: on the web, concurrent first calls initialise SQLite twice.
  const user = await openDatabaseAsync(USER_DATABASE_NAME);
  await migrateUserDatabase(user);
  const cache = await openCacheDatabase(cacheVersion);
  await configureCacheDatabase(cache, cacheJournalMode);
  return { user, cache };
}
