import type { ModelPair } from '../../database/compare/comparison';
import { UserFacingError } from '../../engine/userFacingError';
import type { AppServices } from '../../services/appServices';
import { JobCancelledError } from '../../services/engine/engineHost';
import { openModel } from '../../store/library/libraryActions';
import { findEntry } from '../../store/library/libraryEntries';
import { runModelTask } from '../../store/library/modelTasks';
import { showErrorNotice } from '../../utils/showNotice';

/** Parses each model whose cache is missing. Rejects if a parse fails or is cancelled. */
export async function openModels(services: AppServices, modelIds: string[]): Promise<void> {
  for (const modelId of modelIds) {
    if (await openModel(services, modelId)) continue;
    const model = findEntry(modelId);
    throw model?.parseError
      ? new UserFacingError(model.parseError, model.parseErrorDetail ?? model.name)
      : new JobCancelledError();
  }
}

/**
 * Opens both models, and runs work that reads their rows. Removing either model or clearing the
 * cache aborts `controller`, so that no result is made from rows that are half deleted.
 */
export async function runPairTask<Result>(
  services: AppServices,
  { A, B }: ModelPair,
  controller: AbortController,
  runTask: (throwIfCancelled: () => void) => Promise<Result>,
): Promise<Result> {
  const throwIfCancelled = (): void => {
    if (controller.signal.aborted) throw new JobCancelledError();
  };
  await openModels(services, [A, B]);
  throwIfCancelled();
  const runTaskOnB = (): Promise<Result> =>
    runModelTask(B, () => runTask(throwIfCancelled), controller);
  return runModelTask(A, runTaskOnB, controller);
}

export function showErrorUnlessCancelled(error: unknown): void {
  if (!(error instanceof JobCancelledError)) showErrorNotice(error);
}
