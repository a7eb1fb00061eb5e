import { useMemo } from 'react';
import type { UnitDisplay } from '../utils/formatMeasure';
import { useIsMetric } from './settingsStore';
import { useModelSummary } from './useModelSummary';

export function useUnitDisplay(modelId: string): UnitDisplay {
  const isMetric = useIsMetric();
  const modelLengthUnit = useModelSummary(modelId).data?.lengthUnit ?? null;
  return useMemo(() => ({ isMetric, modelLengthUnit }), [isMetric, modelLengthUnit]);
}
