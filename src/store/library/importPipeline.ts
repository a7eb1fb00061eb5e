import { STORAGE_TEXT } from '../../constants/text/storageText';
import type { ModelFile } from '../../database/library/modelFile';
import { getErrorMessage } from '../../engine/errorMessage';
import { UserFacingError } from '../../engine/userFacingError';
import type { AppServices } from '../../services/appServices';
import { EngineOutOfMemoryError, JobCancelledError } from '../../services/engine/engineHost';
import { classifyWriteError } from '../../services/storageErrors';
import { TaskQueue } from '../../services/taskQueue';
import { setImportProgress } from '../progressStore';
import { copyModel, type WriteCopy } from './copyModel';
import { findEntry, updateEntry } from './libraryEntries';
import { deleteModelCache } from './modelCache';
import { runModelTask } from './modelTasks';
import { parseModelCopy } from './parseModelCopy';
import { unpackModel } from './unpackModel';

// Only one model is `parsing`, and only one size warning shows, at a time.
const parseQueue = new TaskQueue();
const runningImports = new Map<string, Promise<unknown>>();

function describeFailure(error: unknown): UserFacingError {
  if (error instanceof UserFacingError) return error;
  if (error instanceof EngineOutOfMemoryError) {
    return new UserFacingError(STORAGE_TEXT.outOfMemory, STORAGE_TEXT.outOfMemoryAdvice);
  }
  return new UserFacingError(STORAGE_TEXT.unexpectedFailure, getErrorMessage(error));
}

async function markFailed(services: AppServices, modelId: string, error: unknown): Promise<void> {
  const { message, detail } = describeFailure(await classifyWriteError(services.files, error));
  try {
    // First, because it frees the space that a full disk needs to record the failure.
    await deleteModelCache(services, modelId);
  } finally {
    const changes = { parseError: message, parseErrorDetail: detail };
    await updateEntry(services, modelId, { parseStatus: 'failed', ...changes });
  }
}

/** Resolves to false when the step was cancelled or failed, which the entry then shows. */
function runImportStep(
  services: AppServices,
  modelId: string,
  runStep: (signal: AbortSignal) => Promise<void>,
): Promise<boolean> {
  return runModelTask(modelId, async (signal) => {
    if (!findEntry(modelId)) return false;
    try {
      setImportProgress(modelId, { phase: 'waiting', fraction: 0 });
      await runStep(signal);
      return !signal.aborted;
    } catch (error) {
      if (signal.aborted || error instanceof JobCancelledError) {
        await deleteModelCache(services, modelId);
        await updateEntry(services, modelId, { parseStatus: 'pending' });
      } else {
        await markFailed(services, modelId, error);
      }
      return false;
    } finally {
      setImportProgress(modelId, undefined);
    }
  });
}

async function trackImport<Result>(modelId: string, completion: Promise<Result>): Promise<Result> {
  runningImports.set(modelId, completion);
  try {
    return await completion;
  } finally {
    runningImports.delete(modelId);
  }
}

async function runImportSteps(
  services: AppServices,
  model: ModelFile,
  writeCopy?: WriteCopy,
): Promise<boolean> {
  const queueParse = (modelId: string): Promise<boolean> =>
    runImportStep(services, modelId, (signal) =>
      parseQueue.enqueue(() => parseModelCopy(services, modelId, signal), signal),
    );

  let addedModelIds: string[] = [];
  const isUnpacked = await runImportStep(services, model.id, async (signal) => {
    if (writeCopy) {
      await copyModel(services, model, writeCopy);
    } else {
      const changes = { parseError: null, parseErrorDetail: null };
      await updateEntry(services, model.id, { parseStatus: 'pending', ...changes });
    }
    addedModelIds = await unpackModel(services, model.id, signal);
  });
  const [isReady] = await Promise.all([
    isUnpacked && queueParse(model.id),
    ...addedModelIds.map((modelId) => trackImport(modelId, queueParse(modelId))),
  ]);
  return isReady && addedModelIds.length === 0;
}

/**
 * Copies (when `writeCopy` is given), unpacks and parses a model. Resolves to true when the file
 * held exactly one model, and it is ready.
 */
export function runImport(
  services: AppServices,
  model: ModelFile,
  writeCopy?: WriteCopy,
): Promise<boolean> {
  return trackImport(model.id, runImportSteps(services, model, writeCopy));
}

export function findRunningImport(modelId: string): Promise<unknown> | undefined {
  return runningImports.get(modelId);
}
