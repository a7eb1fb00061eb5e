import { create } from 'zustand';

export interface IdsProgress {
  idsFileId: string;
  fraction: number;
  cancelRun(): void;
}

/** The run in progress for each model, by model id. It goes on while other screens are open. */
export const useIdsProgressStore = create<Record<string, IdsProgress | undefined>>(() => ({}));
