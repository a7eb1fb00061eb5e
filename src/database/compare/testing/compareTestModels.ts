import { createBuildingLines, type TestElement } from '../../entities/testing/testBuilding';
import { insertModelFile } from '../../library/libraryDao';
import type { Databases } from '../../sqlDatabase';
import { createSqlJsDatabases } from '../../testing/sqlJsDatabase';
import { openMeshedModel } from '../../viewer/testing/openMeshedModel';
import { getComparison, listChanges } from '../compareDao';
import { compareModels, compareShapes } from '../compareModels';
import { SIDES, type ChangeKind, type Comparison } from '../comparison';

/** The elements of the test building, STEP records, or a whole STEP file. */
type Revision = TestElement[] | string;

export const MODEL_IDS = { A: '1', B: '2' };

export async function openRevisions(A: Revision, B: Revision, givenDatabases?: Databases) {
  const databases = givenDatabases ?? (await createSqlJsDatabases());
  await databases.user.execAsync('PRAGMA foreign_keys = ON');
  for (const side of SIDES) {
    const revision = { A, B }[side];
    await insertModelFile(databases.user, { name: `${side}.ifc`, sizeBytes: 1, source: 'opened' });
    const stepText = typeof revision === 'string' ? revision : createBuildingLines(revision);
    await openMeshedModel(stepText, { databases, modelId: MODEL_IDS[side] });
  }
  return databases;
}

/** Compares the data and the shapes of two revisions. */
export async function compareRevisions(A: Revision, B: Revision, givenDatabases?: Databases) {
  const databases = await openRevisions(A, B, givenDatabases);
  const id = await compareModels(databases, MODEL_IDS);
  await compareShapes(databases, { id, modelIds: MODEL_IDS });
  const listChangesOfKind = (kind: ChangeKind) => listChanges(databases.user, id, { kind });
  return {
    ...databases,
    id,
    comparison: (await getComparison(databases.user, id)) as Comparison,
    listChanges: listChangesOfKind,
    listNames: async (kind: ChangeKind) => (await listChangesOfKind(kind)).map(({ name }) => name),
    /** Each changed field as `[name, oldValue, newValue]`. */
    listFields: async (kind: ChangeKind) =>
      (await listChangesOfKind(kind))
        .flatMap(({ fields }) => fields)
        .map(({ name, oldValue, newValue }) => [name, oldValue.value, newValue.value]),
  };
}

/** Walls whose GUID is their name. */
export function createWalls(...names: string[]): TestElement[] {
  return names.map((name) => ({ name, guid: name }));
}
