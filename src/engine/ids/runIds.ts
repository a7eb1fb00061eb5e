import { loadModel } from '../step/loadModel';
import type { JobContext, StoredFile } from '../worker/jobContext';
import { canApplyToClass } from './applicability';
import { checkSpecification } from './checkSpecification';
import { parseIds } from './document/parseIds';
import { FailureRowWriter } from './failureRowWriter';
import type { SpecificationResult } from './idsResult';
import { readIdsBytes } from './readIds';
import { LazyModelView } from './view/lazyModelView';

interface RunIdsInput {
  idsFile: StoredFile;
  stepFile: StoredFile;
}

const PROGRESS_WHEN_LOADED = 0.5;

/** Checks a model against an IDS, and sends its failures as rows. */
export async function runIds(
  { idsFile, stepFile }: RunIdsInput,
  context: JobContext,
): Promise<SpecificationResult[]> {
  const { specifications } = parseIds(await readIdsBytes(idsFile, context));
  const model = await loadModel(stepFile, context, {
    skipGeometry: true,
    skipChecks: true,
    isClassRequired: (ifcClass) =>
      specifications.some(({ applicability }) => canApplyToClass(applicability, ifcClass)),
    onProgress: (fraction) => context.reportProgress(fraction * PROGRESS_WHEN_LOADED),
  });
  const view = new LazyModelView(model);
  const rowWriter = new FailureRowWriter(model, context);
  const results: SpecificationResult[] = [];
  for (const [index, specification] of specifications.entries()) {
    const { result, failures } = checkSpecification(specification, model, view);
    await rowWriter.writeFailures(index, failures);
    results.push(result);
    const checkedFraction = results.length / specifications.length;
    context.reportProgress(PROGRESS_WHEN_LOADED + checkedFraction * (1 - PROGRESS_WHEN_LOADED));
  }
  await rowWriter.flushRows();
  return results;
}
