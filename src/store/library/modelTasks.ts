interface ModelTask {
  modelId: string;
  controller: AbortController;
  completion: Promise<unknown>;
}

const runningTasks = new Set<ModelTask>();

/**
 * Runs work that writes a model's rows or files. Removing the model or clearing its cache aborts
 * the signal and waits for `run` to settle, so nothing is written after the deletion.
 */
export async function runModelTask<Result>(
  modelId: string,
  run: (signal: AbortSignal) => Promise<Result>,
  controller: AbortController = new AbortController(),
): Promise<Result> {
  const task = { modelId, controller, completion: run(controller.signal) };
  runningTasks.add(task);
  try {
    return await task.completion;
  } finally {
    runningTasks.delete(task);
  }
}

/** Each task's caller receives its outcome; this only waits for them. */
export async function abortModelTasks(modelId: string): Promise<void> {
  const tasks = [...runningTasks].filter((task) => task.modelId === modelId);
  tasks.forEach((task) => task.controller.abort());
  await Promise.allSettled(tasks.map((task) => task.completion));
}
