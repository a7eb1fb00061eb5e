import { statSync } from 'node:fs';
import { unpackFirstModel } from '../../src/engine/archive/unpackFirstModel';
import { openModel, type OpenModelResult } from '../../src/engine/model/openModel';
import type { JobContext, StoredFile } from '../../src/engine/worker/jobContext';
import { ensureStepFile } from '../../src/engine/xml/ensureStepFile';

/** The file itself, or the first model of a zip. */
function unpackModelFile(filePath: string, context: JobContext): Promise<StoredFile> {
  const file = { path: filePath, sizeBytes: statSync(filePath).size };
  return unpackFirstModel(file, `${filePath}/unpacked`, context);
}

/** The model as STEP, whichever form the file has. */
export async function prepareStepFile(filePath: string, context: JobContext): Promise<StoredFile> {
  return ensureStepFile(await unpackModelFile(filePath, context), `${filePath}/converted`, context);
}

export function getIndexPath(filePath: string): string {
  return `${filePath}/index`;
}

export async function runOpenModelJob(
  filePath: string,
  context: JobContext,
): Promise<OpenModelResult> {
  const file = await unpackModelFile(filePath, context);
  const outputPaths = { convertedPath: `${filePath}/converted`, indexPath: getIndexPath(filePath) };
  return openModel({ file, ...outputPaths }, context);
}
