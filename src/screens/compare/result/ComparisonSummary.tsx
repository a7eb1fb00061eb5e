import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { CountTiles } from '../../../components/common/CountTiles';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import {
  CHANGE_KINDS,
  getChangeCount,
  SIDES,
  type ChangeKind,
  type Comparison,
} from '../../../database/compare/comparison';
import { layoutStyles } from '../../../theme/layoutStyles';
import { CHANGE_APPEARANCE } from '../changeAppearance';
import { useCompareStyles } from '../compareStyles';
import { listWarnings } from '../describeChange';
import { ImportProgressBars } from '../ImportProgressBars';
import { ModelName } from '../ModelName';
import { ShapeStatus } from './ShapeStatus';
import type { ShapeComparison } from './useShapeComparison';
import { ViewButtons } from './ViewButtons';

interface ComparisonSummaryProps {
  comparison: Comparison;
  shapeComparison: ShapeComparison;
  selectedKind: ChangeKind;
  onSelectKind: (kind: ChangeKind) => void;
}

export function ComparisonSummary({
  comparison,
  shapeComparison,
  selectedKind,
  onSelectKind,
}: ComparisonSummaryProps): ReactElement {
  const styles = useCompareStyles();
  return (
    <View style={layoutStyles.column}>
      <View style={layoutStyles.wrappingRow}>
        <View style={styles.modelNames}>
          {SIDES.map((side) => (
            <ModelName key={side} comparison={comparison} side={side} />
          ))}
        </View>
        <ViewButtons comparisonId={comparison.id} />
      </View>
      <CountTiles
        tiles={CHANGE_KINDS.map((kind) => ({
          label: COMPARE_TEXT.kinds[kind],
          count: getChangeCount(comparison, kind),
          tone: CHANGE_APPEARANCE[kind].tone,
          isSelected: kind === selectedKind,
          onPress: () => onSelectKind(kind),
        }))}
      />
      {listWarnings(comparison).map((warning) => (
        <Banner key={warning.title} tone="warn" {...warning} />
      ))}
      <ImportProgressBars />
      {!comparison.hasShapes && (
        <ShapeStatus modelIds={comparison.modelIds} shapeComparison={shapeComparison} />
      )}
    </View>
  );
}
