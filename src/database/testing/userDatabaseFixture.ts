import { createNote } from '../../engine/bcf/note';
import { createTestTopic } from '../../engine/bcf/testing/bcfFixtures';
import { seedComparison } from '../compare/testing/seedComparison';
import { seedIdsRun } from '../ids/testing/seedIdsRun';
import { insertModelFile, updateModelFile } from '../library/libraryDao';
import { saveNote } from '../notes/notesDao';
import { saveQuery } from '../query/savedQueryDao';
import type { SqlDatabase } from '../sqlDatabase';

export function getFixturePath(version: number) {
  return `src/database/testing/fixtures/user-v${version}.db`;
}

async function addReadyModel(user: SqlDatabase, name: string) {
  const { id } = await insertModelFile(user, { name, sizeBytes: 120_000, source: 'opened' });
  await updateModelFile(user, id, {
    localPath: `models/${id}/${name}`,
    parseStatus: 'ready',
    schema: 'IFC4',
    entityCount: 1_500,
  });
  return id;
}

/** Adds a row to every table, through the DAOs. Whatever belongs to a model belongs to model 1. */
export async function seedUserDatabase(user: SqlDatabase) {
  await addReadyModel(user, 'House A.ifc');
  await addReadyModel(user, 'House B.ifc');
  await seedComparison(user);
  await seedIdsRun(user, '1');
  await saveNote(user, '1', createNote(createTestTopic()));
  await saveQuery(user, 'External walls', [
    { type: 'IfcWall', propName: 'IsExternal', operator: 'equals', value: 'true' },
  ]);
}
