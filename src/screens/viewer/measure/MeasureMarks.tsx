import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import type { LineMark } from '../../../engine/export/picture/pictureMark';
import type { ScreenPoint } from '../../../viewer/camera/cameraState';
import type { SnappedPoint } from '../../../viewer/measure/snapping';
import { LINE_WIDTH, useMeasureStyles } from './measureStyles';

export function MeasureLine({ start, end, isPart }: LineMark): ReactElement {
  const styles = useMeasureStyles();
  const width = Math.hypot(end.x - start.x, end.y - start.y);
  const placement = {
    width,
    left: (start.x + end.x - width) / 2,
    top: (start.y + end.y - LINE_WIDTH) / 2,
    transform: [{ rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` }],
  };
  return <View style={[styles.line, isPart && styles.partLine, placement]} />;
}

interface MeasureMarkerProps {
  /** Null for a point behind the camera. */
  position: ScreenPoint | null;
  kind: SnappedPoint['kind'];
}

export function MeasureMarker({ position, kind }: MeasureMarkerProps): ReactElement | null {
  const styles = useMeasureStyles();
  return (
    position && (
      <View style={[styles.marker, styles[kind], { left: position.x, top: position.y }]} />
    )
  );
}

export function MeasureTag({
  position,
  text,
}: {
  position: ScreenPoint;
  text: string;
}): ReactElement {
  const styles = useMeasureStyles();
  return (
    <View style={[styles.tagArea, { left: position.x, top: position.y }]}>
      <View style={styles.tag}>
        <AppText variant="captionBold" color="onFill">
          {text}
        </AppText>
      </View>
    </View>
  );
}
