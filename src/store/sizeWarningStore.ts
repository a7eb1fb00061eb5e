import { create } from 'zustand';

export interface SizeWarning {
  name: string;
  sizeBytes: number;
  /** `true` parses the model, and `false` leaves it pending. Either closes the warning. */
  answerWarning(shouldContinue: boolean): void;
}

export const useSizeWarningStore = create<{ warning: SizeWarning | null }>(() => ({
  warning: null,
}));

/** Shows the warning, and resolves to the user's answer, or to `false` when `signal` aborts. */
export function confirmLargeModel(
  name: string,
  sizeBytes: number,
  signal: AbortSignal,
): Promise<boolean> {
  if (signal.aborted) return Promise.resolve(false);
  return new Promise((resolve) => {
    const declineWarning = (): void => answerWarning(false);
    function answerWarning(shouldContinue: boolean): void {
      signal.removeEventListener('abort', declineWarning);
      useSizeWarningStore.setState({ warning: null });
      resolve(shouldContinue);
    }
    signal.addEventListener('abort', declineWarning);
    useSizeWarningStore.setState({ warning: { name, sizeBytes, answerWarning } });
  });
}
