import { create } from 'zustand';

export interface ImportProgress {
  phase: 'waiting' | 'copying' | 'unpacking' | 'parsing';
  /** The completed share of the current phase, between 0 and 1. */
  fraction: number;
}

interface ProgressState {
  progressByModelId: Partial<Record<string, ImportProgress>>;
}

export const useProgressStore = create<ProgressState>(() => ({ progressByModelId: {} }));

/** Undefined unless the model is queued or being imported. */
export function useImportProgress(modelId: string): ImportProgress | undefined {
  return useProgressStore((state) => state.progressByModelId[modelId]);
}

export function useIsImporting(modelId: string): boolean {
  return useProgressStore((state) => state.progressByModelId[modelId] !== undefined);
}

export function setImportProgress(modelId: string, progress: ImportProgress | undefined): void {
  useProgressStore.setState(({ progressByModelId }) => ({
    progressByModelId: { ...progressByModelId, [modelId]: progress },
  }));
}
