import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MathUtils, Vector3 } from 'three';
import { Icon } from '../../../components/common/Icon';
import { useCameraState } from '../../../components/viewport/useViewCamera';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { projectPoint } from '../../../viewer/camera/cameraState';
import { dragPlane, getDragAxis } from '../../../viewer/section/sectionDrag';
import { DragHandle } from '../DragHandle';
import { useViewer, useViewerState } from '../viewerContext';
import { updateActivePlane } from './sectionCommands';

function keepOnScreen(coordinate: number | undefined, length: number): number {
  return MathUtils.clamp(coordinate ?? length / 2, MIN_TARGET_SIZE, length - MIN_TARGET_SIZE);
}

export function SectionHandles(): ReactElement[] {
  const styles = useStyles();
  const viewer = useViewer();
  const { scene, size, store } = viewer;
  const camera = useCameraState(scene.camera);
  const planes = useViewerState((state) => state.sectionPlanes);
  const activeIndex = useViewerState((state) => state.activePlaneIndex);

  return planes.map((plane, index) => {
    const point = projectPoint(camera, size, new Vector3(...plane.location));
    const rotate = `${getDragAxis(plane, camera, size).angle()}rad`;
    const isActive = index === activeIndex;
    return (
      <DragHandle
        key={index}
        label={VIEWER_TEXT.section.formatHandle(index)}
        position={{ x: keepOnScreen(point?.x, size.width), y: keepOnScreen(point?.y, size.height) }}
        onGrab={() => store.setState({ activePlaneIndex: index })}
        onDrag={({ change }) =>
          updateActivePlane(viewer, (active) => dragPlane(active, camera, size, change))
        }
      >
        <View style={[styles.knob, isActive && styles.activeKnob, { transform: [{ rotate }] }]}>
          <Icon name="arrow-left-right" color={isActive ? 'onFill' : 'primary'} />
        </View>
      </DragHandle>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  knob: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.surface,
  },
  activeKnob: { borderColor: colors.onFill, backgroundColor: colors.primaryFill },
}));
