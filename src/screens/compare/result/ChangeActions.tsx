import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import type { Comparison, ElementChange } from '../../../database/compare/comparison';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useOpenElementDetail } from '../useOpenElementDetail';
import { ViewButtons } from './ViewButtons';

export interface ChangeProps {
  comparison: Comparison;
  change: ElementChange;
}

export function ChangeActions({ comparison, change: { side, id } }: ChangeProps): ReactElement {
  const { isOpening, openDetail } = useOpenElementDetail(comparison.modelIds[side], id);
  return (
    <View style={layoutStyles.wrappingRow}>
      <ViewButtons comparisonId={comparison.id} entity={{ side, id }} />
      <Button
        variant="quiet"
        label={COMPARE_TEXT.elementDetail}
        isBusy={isOpening}
        onPress={openDetail}
      />
    </View>
  );
}
