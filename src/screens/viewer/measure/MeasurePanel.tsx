import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { COMMON_TEXT } from '../../../constants/text/commonText';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { layoutStyles } from '../../../theme/layoutStyles';
import { measureBetween } from '../../../viewer/measure/measurement';
import { ToolPanel } from '../ToolPanel';
import { useViewerState } from '../viewerContext';
import { useMeasureStyles } from './measureStyles';
import { useLengthFormat } from './useLengthFormat';
import { useMeasurePoints } from './useMeasurePoints';

const TEXT = VIEWER_TEXT.measure;
const PARTS = ['distance', 'horizontal', 'vertical'] as const;

export function MeasurePanel(): ReactElement {
  const styles = useMeasureStyles();
  const formatLength = useLengthFormat();
  const pointCount = useViewerState((state) => state.measurePoints.length);
  const [start, end] = useMeasurePoints();
  const measurement = start && end && measureBetween(start.point, end.point);

  return (
    <ToolPanel hint={TEXT.hints[pointCount]}>
      <View style={layoutStyles.row}>
        {PARTS.map((part) => (
          <View key={part} role="status" aria-label={TEXT.parts[part]} style={styles.figure}>
            <AppText variant="caption" color="textSecondary">
              {TEXT.parts[part]}
            </AppText>
            <AppText variant="label" color={part === 'distance' ? 'primary' : 'text'}>
              {measurement ? formatLength(measurement[part]) : COMMON_TEXT.noValue}
            </AppText>
          </View>
        ))}
      </View>
    </ToolPanel>
  );
}
