import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Vector3 } from 'three';
import { useCameraState } from '../../../components/viewport/useViewCamera';
import { useViewportStyles } from '../../../components/viewport/viewportStyles';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { projectPoint, type ScreenPoint } from '../../../viewer/camera/cameraState';
import { measureBetween } from '../../../viewer/measure/measurement';
import { DragHandle } from '../DragHandle';
import { useViewer, useViewerState } from '../viewerContext';
import { layOutDimension } from './dimensionLayout';
import { Magnifier } from './Magnifier';
import { dragMeasurePoint } from './measureCommands';
import { MeasureLine, MeasureMarker, MeasureTag } from './MeasureMarks';
import { useLengthFormat } from './useLengthFormat';
import { useMeasurePoints } from './useMeasurePoints';

const TEXT = VIEWER_TEXT.measure;

interface DimensionProps {
  start: Vector3;
  end: Vector3;
  projectToScreen: (point: Vector3) => ScreenPoint | null;
}

function Dimension({ start, end, projectToScreen }: DimensionProps): ReactElement {
  const formatLength = useLengthFormat();
  const isMagnifying = useViewerState((state) => state.measureProbe?.isPressed);
  const { lines, tagPosition } = layOutDimension(start, end, projectToScreen);
  return (
    <>
      {lines.map((line, index) => (
        <MeasureLine key={index} {...line} />
      ))}
      {tagPosition && !isMagnifying && (
        <MeasureTag
          position={tagPosition}
          text={formatLength(measureBetween(start, end).distance)}
        />
      )}
    </>
  );
}

export function MeasureOverlay(): ReactElement {
  const { passiveOverlay } = useViewportStyles();
  const viewer = useViewer();
  const camera = useCameraState(viewer.scene.camera);
  const committedPoints = useViewerState((state) => state.measurePoints);
  const probe = useViewerState((state) => state.measureProbe);
  const points = useMeasurePoints();
  const projectToScreen = (point: Vector3): ScreenPoint | null =>
    projectPoint(camera, viewer.size, point);

  return (
    <>
      <View style={passiveOverlay}>
        {points.length === 2 && (
          <Dimension
            start={points[0].point}
            end={points[1].point}
            projectToScreen={projectToScreen}
          />
        )}
        {points.map(({ kind, point }, index) => (
          <MeasureMarker key={index} kind={kind} position={projectToScreen(point)} />
        ))}
        {probe?.isPressed && (
          <Magnifier
            pointer={probe.pointer}
            snapKind={probe.snap?.kind}
            snapPosition={probe.snap && projectToScreen(probe.snap.point)}
          />
        )}
      </View>
      {committedPoints.map(({ kind, point }, index) => {
        const position = projectToScreen(point);
        return (
          position && (
            <DragHandle
              key={index}
              label={TEXT.formatPoint(index, TEXT.snaps[kind])}
              position={position}
              onDrag={(drag) => dragMeasurePoint(viewer, index, drag.position, drag.phase)}
            />
          )
        );
      })}
    </>
  );
}
