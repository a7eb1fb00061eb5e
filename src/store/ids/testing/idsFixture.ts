import { getIdsRun } from '../../../database/ids/idsRunDao';
import { importContent, launchApp } from '../../library/testing/libraryFixture';
import { importIdsFile } from '../idsFileActions';
import { runIdsFile } from '../runIdsFile';
import { CLIENT_HOUSE_TEXT, CLIENT_IDS_TEXT } from '../../../engine/ids/testing/clientHouse';

/** Opens the client's house, imports the client's IDS and runs it. */
export async function runClientIds() {
  const services = await launchApp();
  const modelId = await importContent(services, CLIENT_HOUSE_TEXT);
  const file = await importIdsFile(
    services,
    services.files.addExternalFile('client.ids', CLIENT_IDS_TEXT),
  );
  const runId = modelId && (await runIdsFile(services, modelId, file));
  const run = runId && (await getIdsRun(services.databases.user, runId));
  if (!run) throw new Error('The fixture stored no IDS run');
  return { services, user: services.databases.user, modelId, file, run };
}
