/** Bundles the scripts that run outside Metro's bundle into JSON modules in generated/. */
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { CACHE_SCHEMA } from '../../src/database/schemas';

const OUTPUT_DIRECTORY = 'generated';

async function bundleScript(entryPoint: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    minify: true,
    format: 'iife',
    // The oldest web view that Expo SDK 57 supports on iOS, and Chromium of the same age.
    target: ['safari16.4', 'chrome111'],
    loader: { '.wasm': 'binary' },
    // manifold-3d imports these, and reads import.meta.url, only when it runs in Node.
    external: ['node:*'],
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles[0].text;
}

/** A positive 32-bit integer, as SQLite's `user_version` is. A new database has version 0. */
function computeCacheVersion(engineScript: string): number {
  const digest = createHash('sha256').update(engineScript).update(CACHE_SCHEMA).digest();
  return (digest.readUInt32BE() >>> 2) + 1;
}

function writeModule(name: string, content: object): Promise<void> {
  return writeFile(`${OUTPUT_DIRECTORY}/${name}.json`, JSON.stringify(content));
}

async function main(): Promise<void> {
  const [engineScript, fileWorkerScript, hostPageScript] = await Promise.all([
    bundleScript('src/engine/worker/workerMain.ts'),
    bundleScript('src/services/desktop/fileWorkerMain.ts'),
    bundleScript('src/services/phone/engine/hostPageMain.ts'),
  ]);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const cacheVersion = computeCacheVersion(engineScript);
  await writeModule('engine', { script: engineScript, cacheVersion });
  await writeModule('fileWorker', { script: fileWorkerScript });
  await writeModule('hostPage', { script: hostPageScript });
}

void main();
