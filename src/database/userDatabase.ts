import { STORAGE_TEXT } from '../constants/text/storageText';
import { UserFacingError } from '../engine/userFacingError';
import { USER_MIGRATIONS } from './schemas';
import { getUserVersion, type SqlDatabase } from './sqlDatabase';

/** Applies each missing migration in a transaction of its own, then turns on foreign keys. */
export async function migrateUserDatabase(
  user: SqlDatabase,
  migrations: readonly string[] = USER_MIGRATIONS,
): Promise<void> {
  const storedVersion = await getUserVersion(user);
  if (storedVersion > migrations.length) {
    throw new UserFacingError(STORAGE_TEXT.newerLibrary, STORAGE_TEXT.newerLibraryAdvice);
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await user.execAsync('BEGIN');
    try {
      await user.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}; COMMIT`);
    } catch (error) {
      await user.execAsync('ROLLBACK');
      throw error;
    }
  }
  // Last, so that a migration can rebuild a table without cascading to its dependants.
  await user.execAsync('PRAGMA foreign_keys = ON');
}
