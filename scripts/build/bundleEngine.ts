/** Bundles the scripts that run outside Metro's bundle. */
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { LIST_INDEX_STATEMENTS } from '../../src/database/list-index/buildListIndex';
import { CACHE_SCHEMA } from '../../src/database/schemas';
import { bundleScript } from './bundleScript';

const OUTPUT_DIRECTORY = 'generated';

/** A positive 32-bit integer, as SQLite's `user_version` is. A new database has version 0. */
function computeCacheVersion(engineScript: string): number {
  const digest = createHash('sha256')
    .update(engineScript)
    .update(CACHE_SCHEMA)
    .update(LIST_INDEX_STATEMENTS.join())
    .digest();
  return (digest.readUInt32BE() >>> 2) + 1;
}

function writeModule(name: string, content: object): Promise<void> {
  return writeFile(`${OUTPUT_DIRECTORY}/${name}.json`, JSON.stringify(content));
}

async function main(): Promise<void> {
  const [engineScript, fileWorkerScript, pictureWorkerScript, hostPageScript, previewScript] =
    await Promise.all([
      bundleScript('src/engine/worker/workerMain.ts'),
      bundleScript('src/services/desktop/fileWorkerMain.ts'),
      bundleScript('src/services/desktop/pictureWorkerMain.ts'),
      bundleScript('src/services/phone/engine/hostPageMain.ts'),
      bundleScript('src/preview/previewMain.ts', 'neutral'),
    ]);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const cacheVersion = computeCacheVersion(engineScript);
  await writeModule('engine', { script: engineScript, cacheVersion });
  await writeModule('fileWorker', { script: fileWorkerScript });
  await writeModule('pictureWorker', { script: pictureWorkerScript });
  await writeModule('hostPage', { script: hostPageScript });
  await writeFile('targets/preview/preview.jsbundle', previewScript);
}

void main();
