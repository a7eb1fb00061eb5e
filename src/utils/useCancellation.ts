import { useEffect, useMemo, useRef } from 'react';

interface Cancellation {
  /** The controller of a new run. */
  createController(): AbortController;
  cancelRun(): void;
}

/** Leaving the screen cancels the run too. */
export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return useMemo(
    () => ({
      createController(): AbortController {
        controllerRef.current = new AbortController();
        return controllerRef.current;
      },
      cancelRun: () => controllerRef.current?.abort(),
    }),
    [],
  );
}
