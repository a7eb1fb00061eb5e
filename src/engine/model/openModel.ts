import { compactModel } from '../step/compactModel';
import { fetchRecord } from '../step/fetchRecords';
import type { IfcModel } from '../step/ifcModel';
import { writeRecordIndex } from '../step/index-file/writeRecordIndex';
import { loadModel } from '../step/loadModel';
import type { JobContext, StoredFile } from '../worker/jobContext';
import { ensureStepFile } from '../xml/ensureStepFile';
import { createSummary } from './createSummary';
import { memoizeByKey } from '../memoize';
import type { ModelSummary } from './modelSummary';
import { resolveModel } from './resolveModel';
import { sendModelRows } from './rows/sendModelRows';
import { readStoreyElevations } from './structure/storeyElevations';

export interface OpenModelInput {
  /** STEP or ifcXML, already unpacked. */
  file: StoredFile;
  /** Where the STEP conversion of an ifcXML file is written. */
  convertedPath: string;
  /** Where the record index is written. */
  indexPath: string;
}

export interface OpenModelResult {
  summary: ModelSummary;
  /** What later jobs load: the input file, or its conversion. */
  stepFile: StoredFile;
}

/** The progress at the end of each phase. Most of the last phase is the host inserting rows. */
const PROGRESS = { converted: 0.4, indexed: 0.6, sent: 1 };

/** Below this, compacting would save less memory than it costs time. */
const MIN_COMPACTED_RECORD_COUNT = 1_000_000;

/** Does all that needs the index of the geometry, so that a large one can then be freed. */
async function indexModel(
  stepFile: StoredFile,
  indexPath: string,
  context: JobContext,
  onProgress: (fraction: number) => void,
): Promise<{ model: IfcModel; elevationsByStorey: Map<number, number> }> {
  const model = await loadModel(stepFile, context, { skipGeometry: true, onProgress });
  await writeRecordIndex(model, indexPath, context);
  const elevationsByStorey = await readStoreyElevations(
    model,
    memoizeByKey((id) => fetchRecord(model, id, stepFile, context)),
  );
  const isLarge = model.recordCount >= MIN_COMPACTED_RECORD_COUNT;
  return { model: isLarge ? compactModel(model) : model, elevationsByStorey };
}

/** Parses a model, writes its record index, and sends the rows of the parsed tables. */
export async function openModel(
  { file, convertedPath, indexPath }: OpenModelInput,
  context: JobContext,
): Promise<OpenModelResult> {
  const createReporter =
    (start: number, end: number) =>
    (fraction: number): void =>
      context.reportProgress(start + fraction * (end - start));

  const onConversionProgress = createReporter(0, PROGRESS.converted);
  const stepFile = await ensureStepFile(file, convertedPath, context, onConversionProgress);
  const indexingStart = stepFile.path === file.path ? 0 : PROGRESS.converted;
  const onIndexProgress = createReporter(indexingStart, PROGRESS.indexed);
  const { model, elevationsByStorey } = await indexModel(
    stepFile,
    indexPath,
    context,
    onIndexProgress,
  );

  const resolvedModel = resolveModel(model);
  const onRowProgress = createReporter(PROGRESS.indexed, PROGRESS.sent);
  await sendModelRows(resolvedModel, elevationsByStorey, context, onRowProgress);
  context.reportProgress(PROGRESS.sent);
  return { summary: createSummary(resolvedModel), stepFile };
}
