import type { JobContext, StoredFile } from '../worker/jobContext';
import type { IfcModel } from './ifcModel';
import { ModelBuilder } from './modelBuilder';
import { readChunks } from './readChunks';
import { StepScanner } from './stepScanner';

export interface LoadOptions {
  /**
   * Leaves representation and presentation items out of memory. They are still indexed, counted and
   * checked for problems, but `getRecord` returns null for them.
   */
  skipGeometry?: boolean;
  /** Receives the fraction of the file read. Defaults to `context.reportProgress`. */
  onProgress?: (fraction: number) => void;
}

/** Reads a STEP file range by range. Throws `UserFacingError` when it is no readable IFC model. */
export async function loadModel(
  file: StoredFile,
  context: JobContext,
  options: LoadOptions = {},
): Promise<IfcModel> {
  const builder = new ModelBuilder(file.sizeBytes, options.skipGeometry ?? false);
  const scanner = new StepScanner(builder);
  await readChunks(file, context, (chunk, fraction) => {
    scanner.write(chunk);
    if (options.onProgress) options.onProgress(fraction);
    else context.reportProgress(fraction);
  });
  return builder.buildModel(scanner.finish());
}

/** Reads a STEP file that is already in memory. */
export function parseModel(bytes: Uint8Array): IfcModel {
  const builder = new ModelBuilder(bytes.length, false);
  const scanner = new StepScanner(builder);
  scanner.write(bytes);
  return builder.buildModel(scanner.finish());
}
