import { create } from 'zustand';
import type { ModelFile } from '../database/library/modelFile';

interface LibraryState {
  /** Most recently opened first. Loaded before `App` mounts. */
  models: ModelFile[];
}

export const useLibraryStore = create<LibraryState>(() => ({ models: [] }));

export function useModelFile(modelId: string): ModelFile | undefined {
  return useLibraryStore((state) => state.models.find((model) => model.id === modelId));
}
