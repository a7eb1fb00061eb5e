import { readIdsSummary } from '../../../engine/ids/readIds';
import { runIds } from '../../../engine/ids/runIds';
import { CLIENT_HOUSE_TEXT, CLIENT_IDS_TEXT } from '../../../engine/ids/testing/clientHouse';
import { MemoryJobContext } from '../../../engine/testing/memoryJobContext';
import type { SqlDatabase } from '../../sqlDatabase';
import { saveIdsFile } from '../idsFileDao';
import { finishIdsRun, insertIdsRows, startIdsRun } from '../idsRunDao';

/** Stores a kept file and one run of it, which puts a row in every IDS table. */
export async function seedIdsRun(user: SqlDatabase, modelId: string) {
  const context = new MemoryJobContext();
  const idsFile = context.addFile('ids/client.ids', CLIENT_IDS_TEXT);
  const stepFile = context.addFile('house.ifc', CLIENT_HOUSE_TEXT);
  const summary = await readIdsSummary({ idsFile }, context);
  const file = await saveIdsFile(user, {
    ...summary,
    localPath: idsFile.path,
    fileName: 'client.ids',
    title: 'Client requirements',
  });
  const runId = await startIdsRun(user, modelId, file);
  context.sendRows = (tableName, rowsJson) => insertIdsRows(user, runId, tableName, rowsJson);
  await finishIdsRun(user, runId, await runIds({ idsFile, stepFile }, context));
}
