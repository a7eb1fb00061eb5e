import type { JobContext, StoredFile } from '../worker/jobContext';
import type { IfcModel } from './ifcModel';
import { ModelBuilder, type BuildOptions } from './modelBuilder';
import { readChunks } from './readChunks';
import { StepScanner } from './stepScanner';
import { warmUpLoops } from './warmUpLoops';

export interface LoadOptions extends BuildOptions {
  /** Receives the fraction of the file read. Defaults to `context.reportProgress`. */
  onProgress?: (fraction: number) => void;
}

/** Reads a STEP file range by range. Throws `UserFacingError` when it is no readable IFC model. */
export async function loadModel(
  file: StoredFile,
  context: JobContext,
  options: LoadOptions = {},
): Promise<IfcModel> {
  warmUpLoops();
  const builder = new ModelBuilder(file.sizeBytes, options);
  const scanner = new StepScanner(builder);
  await readChunks(file, context, (chunk, fraction) => {
    scanner.write(chunk);
    builder.store.recycleBytes(chunk);
    if (options.onProgress) options.onProgress(fraction);
    else context.reportProgress(fraction);
  });
  return builder.buildModel(scanner.finish());
}

/** Reads a STEP file that is already in memory. */
export function parseModel(bytes: Uint8Array): IfcModel {
  const builder = new ModelBuilder(bytes.length);
  const scanner = new StepScanner(builder);
  scanner.write(bytes);
  return builder.buildModel(scanner.finish());
}
