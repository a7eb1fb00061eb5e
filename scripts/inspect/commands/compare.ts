import { listChanges } from '../../../src/database/compare/compareDao';
import { compareModels, compareShapes } from '../../../src/database/compare/compareModels';
import type { ChangeKind, FieldValue } from '../../../src/database/compare/comparison';
import type { Databases } from '../../../src/database/sqlDatabase';
import { insertShapeRows } from '../../../src/database/viewer/shapeDao';
import { openModelFile, withDatabases } from '../cachedModel';
import { runMeshJob } from '../meshJob';
import { NodeJobContext } from '../nodeJobContext';

const MODEL_IDS = { A: '1', B: '2' };

async function openWithShapes(
  filePath: string,
  databases: Databases,
  modelId: string,
): Promise<void> {
  await openModelFile(filePath, databases, modelId);
  const context = new NodeJobContext({
    onRows: (_tableName, rowsJson) => insertShapeRows(databases.cache, modelId, rowsJson),
  });
  await runMeshJob(filePath, context);
}

function formatValue({ value }: FieldValue): string | null {
  return value === null ? null : String(value);
}

export function inspectCompare(filePathA: string, filePathB: string): Promise<object> {
  return withDatabases(async (databases) => {
    await openWithShapes(filePathA, databases, MODEL_IDS.A);
    await openWithShapes(filePathB, databases, MODEL_IDS.B);
    const id = await compareModels(databases, MODEL_IDS);
    await compareShapes(databases, { id, modelIds: MODEL_IDS });

    const listGuids = async (kind: ChangeKind): Promise<(string | null)[]> =>
      (await listChanges(databases.user, id, { kind })).map(({ guid }) => guid);
    const modified = await listChanges(databases.user, id, { kind: 'modified' });
    const notComparable = await listChanges(databases.user, id, { kind: 'notComparable' });
    return {
      added: await listGuids('added'),
      removed: await listGuids('removed'),
      reshaped: await listGuids('reshaped'),
      modified: modified.flatMap(({ guid, fields }) =>
        fields.map(({ setName, name, oldValue, newValue }) => ({
          guid,
          field: setName === null ? name : `${setName}.${name}`,
          oldValue: formatValue(oldValue),
          newValue: formatValue(newValue),
        })),
      ),
      notComparable: notComparable.map((change) => ({
        model: change.side,
        id: change.id,
        guid: change.guid,
      })),
    };
  });
}
