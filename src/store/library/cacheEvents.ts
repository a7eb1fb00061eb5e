type CacheResetListener = (modelId: string) => void;

const listeners = new Set<CacheResetListener>();

/** Calls `listener` when a model's cached rows and files have been deleted or rebuilt. */
export function subscribeToCacheReset(listener: CacheResetListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function notifyCacheReset(modelId: string): void {
  listeners.forEach((listener) => listener(modelId));
}
