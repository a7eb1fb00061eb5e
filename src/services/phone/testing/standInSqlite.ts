import { createSqlJsDatabase } from '../../../database/testing/sqlJsDatabase';

/** Each call gives an empty database, as the first launch does. */
export async function openDatabaseAsync() {
  const database = await createSqlJsDatabase();
  return Object.assign(database, { closeAsync: async () => database.close() });
}

export async function deleteDatabaseAsync() {}
