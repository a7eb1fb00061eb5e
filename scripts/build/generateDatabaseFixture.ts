/** Writes a user database of the current version, with rows in every table, for migration tests. */
import { writeFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { USER_MIGRATIONS } from '../../src/database/schemas';
import { SqlJsDatabase } from '../../src/database/testing/sqlJsDatabase';
import { getFixturePath, seedUserDatabase } from '../../src/database/testing/userDatabaseFixture';
import { migrateUserDatabase } from '../../src/database/userDatabase';

async function main(): Promise<void> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();
  const user = new SqlJsDatabase(database);
  await migrateUserDatabase(user);
  await seedUserDatabase(user);
  const fixturePath = getFixturePath(USER_MIGRATIONS.length);
  writeFileSync(fixturePath, database.export());
  console.log(`Wrote ${fixturePath}`);
}

void main();
