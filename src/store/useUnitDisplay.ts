import { useMemo } from 'react';
import type { UnitDisplay } from '../utils/formatMeasure';
import { useSettingsStore } from './settingsStore';
import { useModelSummary } from './useModelSummary';

export function useUnitDisplay(modelId: string): UnitDisplay {
  const isMetric = useSettingsStore((settings) => settings.lengthUnit === 'metric');
  const modelLengthUnit = useModelSummary(modelId).data?.lengthUnit ?? null;
  return useMemo(() => ({ isMetric, modelLengthUnit }), [isMetric, modelLengthUnit]);
}
