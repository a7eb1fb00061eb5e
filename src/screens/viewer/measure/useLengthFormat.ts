import { useUnitDisplay } from '../../../store/useUnitDisplay';
import { formatModelLength } from '../../../utils/formatMeasure';
import { useViewer } from '../viewerContext';

const METRE = { label: 'm', factor: 1 };

/** Formats metres in the unit that Settings chooses, to about a millimetre. */
export function useLengthFormat(): (metres: number) => string {
  const { isMetric, modelLengthUnit } = useUnitDisplay(useViewer().modelId);
  const unit = isMetric ? METRE : (modelLengthUnit ?? METRE);
  const decimalCount = Math.max(Math.ceil(Math.log10(unit.factor * 1000) - 1e-9), 0);
  return (metres) =>
    formatModelLength(Number((metres / unit.factor).toFixed(decimalCount)), {
      isMetric: false,
      modelLengthUnit: unit,
    });
}
