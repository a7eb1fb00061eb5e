import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { compareModels } from '../../../database/compare/compareModels';
import type { ModelPair } from '../../../database/compare/comparison';
import { useServices } from '../../../services/servicesContext';
import { useCancellation } from '../../../utils/useCancellation';
import { runPairTask, showErrorUnlessCancelled } from '../pairTasks';
import { refreshComparisons } from '../useComparison';

interface CompareRun {
  isRunning: boolean;
  /** Null until both models are parsed. */
  fraction: number | null;
  startRun(modelIds: ModelPair): void;
  cancelRun(): void;
}

export function useCompareRun(onCompared: (comparisonId: string) => void): CompareRun {
  const services = useServices();
  const { createController, cancelRun } = useCancellation();
  const [fraction, setFraction] = useState<number | null>(null);
  const mutation = useMutation({
    mutationFn: (modelIds: ModelPair) =>
      runPairTask(services, modelIds, createController(), (throwIfCancelled) => {
        setFraction(0);
        return compareModels(services.databases, modelIds, (newFraction) => {
          throwIfCancelled();
          setFraction(newFraction);
        });
      }),
    onSuccess: refreshComparisons,
    onError: showErrorUnlessCancelled,
    onSettled: () => setFraction(null),
  });
  return {
    isRunning: mutation.isPending,
    fraction,
    startRun: (modelIds) => mutation.mutate(modelIds, { onSuccess: onCompared }),
    cancelRun,
  };
}
