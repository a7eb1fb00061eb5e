import { readChunks } from '../step/readChunks';
import type { JobContext, StoredFile } from '../worker/jobContext';
import { IfcXmlReader } from './ifcxml/ifcXmlReader';
import { StepTextSink } from './ifcxml/stepTextSink';
import { detectModelForm } from './modelForm';

const DETECTION_LENGTH = 1024;

/**
 * Returns `file` itself unless its content is XML, which is streamed into a STEP file at
 * `convertedPath`. `onProgress` is called only during a conversion.
 */
export async function ensureStepFile(
  file: StoredFile,
  convertedPath: string,
  context: JobContext,
  onProgress = (fraction: number): void => context.reportProgress(fraction),
): Promise<StoredFile> {
  if (file.sizeBytes === 0) return file;
  const firstBytes = await context.readRange(
    file.path,
    0,
    Math.min(DETECTION_LENGTH, file.sizeBytes),
  );
  if (detectModelForm(firstBytes) !== 'xml') return file;

  const stepFile = { path: convertedPath, sizeBytes: 0 };
  const sink = new StepTextSink();
  const reader = new IfcXmlReader(sink);
  const appendOutput = async (): Promise<void> => {
    const bytes = sink.takeBytes();
    stepFile.sizeBytes += bytes.length;
    if (bytes.length > 0) await context.appendToFile(convertedPath, bytes);
  };
  await readChunks(file, context, async (chunk, fraction) => {
    reader.write(chunk);
    await appendOutput();
    onProgress(fraction);
  });
  sink.finishRecords(reader.finish().isComplete);
  await appendOutput();
  return stepFile;
}
