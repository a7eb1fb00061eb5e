import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { describe, expect, it } from 'vitest';
import { STORAGE_TEXT } from '../constants/text/storageText';
import { deleteModelFile, listModelFiles } from './library/libraryDao';
import { USER_MIGRATIONS } from './schemas';
import { getUserVersion, listTableNames, type SqlDatabase } from './sqlDatabase';
import { createSqlJsDatabase, SqlJsDatabase } from './testing/sqlJsDatabase';
import { getFixturePath } from './testing/userDatabaseFixture';
import { migrateUserDatabase } from './userDatabase';

const CREATE_ROOMS = 'CREATE TABLE rooms (name TEXT)';

async function openFixture(version: number) {
  const sqlJs = await initSqlJs();
  const user = new SqlJsDatabase(new sqlJs.Database(readFileSync(getFixturePath(version))));
  await migrateUserDatabase(user);
  return user;
}

function readSchema(user: SqlDatabase) {
  return user.getAllAsync('SELECT name, sql FROM sqlite_master ORDER BY name', []);
}

async function listTablesWithRows(user: SqlDatabase) {
  const tableNames: string[] = [];
  for (const name of await listTableNames(user)) {
    if (await user.getFirstAsync(`SELECT 1 FROM ${name}`, [])) tableNames.push(name);
  }
  return tableNames;
}

describe('migrating', () => {
  it('applies only the migrations that a database lacks', async () => {
    const user = await createSqlJsDatabase();
    await migrateUserDatabase(user, [CREATE_ROOMS]);
    await migrateUserDatabase(user, [CREATE_ROOMS, "INSERT INTO rooms VALUES ('Hall')"]);
    expect(await user.getAllAsync('SELECT * FROM rooms', [])).toEqual([{ name: 'Hall' }]);
  });

  it('undoes all of a migration that fails', async () => {
    const user = await createSqlJsDatabase();
    const migrations = [CREATE_ROOMS, 'DROP TABLE rooms; DROP TABLE missing'];
    await expect(migrateUserDatabase(user, migrations)).rejects.toThrow('no such table');
    expect(await getUserVersion(user)).toBe(1);
    expect(await listTableNames(user)).toEqual(['rooms']);
  });

  it('refuses a database that a newer version wrote', async () => {
    const user = await createSqlJsDatabase();
    await migrateUserDatabase(user, [CREATE_ROOMS]);
    await expect(migrateUserDatabase(user, [])).rejects.toThrow(STORAGE_TEXT.newerLibrary);
  });
});

describe.each(USER_MIGRATIONS.map((_, index) => index + 1))(
  'a database of version %i',
  (version) => {
    it('upgrades to the schema of a new database (see `npm run generate:fixture`)', async () => {
      const newDatabase = await createSqlJsDatabase();
      await migrateUserDatabase(newDatabase);
      expect(await readSchema(await openFixture(version))).toEqual(await readSchema(newDatabase));
    });

    it('keeps its Library', async () => {
      expect(await listModelFiles(await openFixture(version))).toMatchObject([
        { id: '2', name: 'House B.ifc', parseStatus: 'ready' },
        { id: '1', name: 'House A.ifc', localPath: 'models/1/House A.ifc' },
      ]);
    });
  },
);

describe('the current fixture', () => {
  it('has a row in every table (see `seedUserDatabase`)', async () => {
    const user = await openFixture(USER_MIGRATIONS.length);
    expect(await listTablesWithRows(user)).toEqual(await listTableNames(user));
  });

  it('loses all that belongs to a model when the model is removed', async () => {
    const user = await openFixture(USER_MIGRATIONS.length);
    await deleteModelFile(user, '1');
    expect(await listTablesWithRows(user)).toEqual(['model_files', 'saved_queries', 'ids_files']);
  });
});
