import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedSwitch } from '../../components/common/SegmentedSwitch';
import { Select } from '../../components/common/Select';
import { QUANTITIES_TEXT } from '../../constants/text/quantitiesText';
import type { QuantityFilter } from '../../database/quantities/quantitiesDao';
import { StoreySelect } from '../entities/StoreySelect';
import { useQuantitiesStyles } from './quantitiesStyles';
import type { Measure, QuantityTable } from './quantityTable';

interface QuantityControlsProps {
  modelId: string;
  table: QuantityTable;
  filter: QuantityFilter;
  onFilterChange: (filter: QuantityFilter) => void;
  onMeasureChange: (measure: Measure) => void;
}

const BASIS_OPTIONS = (['net', 'gross'] as const).map((value) => ({
  value,
  label: QUANTITIES_TEXT.bases[value],
}));

export function QuantityControls({
  modelId,
  table,
  filter,
  onFilterChange,
  onMeasureChange,
}: QuantityControlsProps): ReactElement {
  const styles = useQuantitiesStyles();
  return (
    <View style={styles.controls}>
      <StoreySelect
        modelId={modelId}
        value={filter.storey}
        onChange={(storey) => onFilterChange({ ...filter, storey })}
        style={styles.control}
      />
      <Select
        label={QUANTITIES_TEXT.shareOf}
        value={table.shareMeasure}
        options={table.measures.map((value) => ({ value, label: QUANTITIES_TEXT.measures[value] }))}
        onChange={onMeasureChange}
        style={styles.control}
      />
      <SegmentedSwitch
        label={QUANTITIES_TEXT.basis}
        value={filter.basis}
        options={BASIS_OPTIONS}
        onChange={(basis) => onFilterChange({ ...filter, basis })}
        style={styles.control}
      />
    </View>
  );
}
