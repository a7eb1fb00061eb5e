import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { MathUtils } from 'three';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import type { ScreenPoint, ViewSize } from '../../../viewer/camera/cameraState';
import type { SnappedPoint } from '../../../viewer/measure/snapping';
import { useViewer } from '../viewerContext';
import { MeasureMarker, MeasureTag } from './MeasureMarks';
import { MAGNIFIER_RADIUS, useMeasureStyles } from './measureStyles';

interface MagnifierProps {
  pointer: ScreenPoint;
  snapKind: SnappedPoint['kind'] | undefined;
  snapPosition: ScreenPoint | null;
}

const ZOOM = 2.5;
const FINGER_CLEARANCE = MAGNIFIER_RADIUS + 56;
const EDGE_CLEARANCE = MAGNIFIER_RADIUS + 8;

/** Above the finger, or beside it near the top of the view. */
function findCenter({ x, y }: ScreenPoint, { width }: ViewSize): ScreenPoint {
  const hasRoomAbove = y - FINGER_CLEARANCE >= EDGE_CLEARANCE;
  const sideOffset = x < width / 2 ? FINGER_CLEARANCE : -FINGER_CLEARANCE;
  return {
    x: MathUtils.clamp(hasRoomAbove ? x : x + sideOffset, EDGE_CLEARANCE, width - EDGE_CLEARANCE),
    y: Math.max(y - FINGER_CLEARANCE, EDGE_CLEARANCE),
  };
}

/** Shows what the finger covers. GL draws the enlarged picture; this adds its rim and its marker. */
export function Magnifier({ pointer, snapKind, snapPosition }: MagnifierProps): ReactElement {
  const styles = useMeasureStyles();
  const { scene, size } = useViewer();
  const center = useMemo(() => findCenter(pointer, size), [pointer, size]);

  useEffect(() => {
    scene.renderer.setMagnifier({ source: pointer, center, radius: MAGNIFIER_RADIUS, zoom: ZOOM });
    return () => scene.renderer.setMagnifier(null);
  }, [scene, pointer, center]);

  const markerPosition = snapPosition && {
    x: center.x + (snapPosition.x - pointer.x) * ZOOM,
    y: center.y + (snapPosition.y - pointer.y) * ZOOM,
  };
  return (
    <>
      <View
        role="img"
        aria-label={VIEWER_TEXT.measure.magnifier}
        style={[styles.magnifier, { left: center.x, top: center.y }]}
      />
      {snapKind && (
        <>
          <MeasureMarker position={markerPosition} kind={snapKind} />
          <MeasureTag
            position={{ x: center.x, y: center.y + MAGNIFIER_RADIUS }}
            text={VIEWER_TEXT.measure.snaps[snapKind]}
          />
        </>
      )}
    </>
  );
}
