import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { compareShapes } from '../../../database/compare/compareModels';
import type { Comparison } from '../../../database/compare/comparison';
import { useServices } from '../../../services/servicesContext';
import { cancelMeshBuild, ensureShapes } from '../../../store/viewer/meshBuildActions';
import { useCancellation } from '../../../utils/useCancellation';
import { runPairTask } from '../pairTasks';
import { refreshComparisons } from '../useComparison';

export interface ShapeComparison {
  /** Why the last run stopped. Null while one is running. */
  error: Error | null;
  startRun(): void;
  cancelRun(): void;
}

/** Builds both models' shapes and compares them, unless the comparison already has that list. */
export function useShapeComparison(comparison: Comparison): ShapeComparison {
  const { id, modelIds, hasShapes } = comparison;
  const services = useServices();
  const { createController, cancelRun } = useCancellation();
  const { mutate, error } = useMutation({
    // A run from an earlier visit to the screen ends before this one replaces its pages.
    scope: { id: `compareShapes${id}` },
    mutationFn: (controller: AbortController) =>
      runPairTask(services, modelIds, controller, async (throwIfCancelled) => {
        for (const modelId of Object.values(modelIds)) {
          await ensureShapes(services, modelId);
          throwIfCancelled();
        }
        await compareShapes(services.databases, comparison, throwIfCancelled);
      }),
    onSuccess: refreshComparisons,
    // Replaces the default notice, since the screen shows `error` inline.
    onError: undefined,
  });

  useEffect(() => {
    if (!hasShapes) mutate(createController());
  }, [hasShapes, mutate, createController]);

  return {
    error,
    startRun: () => mutate(createController()),
    cancelRun(): void {
      cancelRun();
      Object.values(modelIds).forEach(cancelMeshBuild);
    },
  };
}
