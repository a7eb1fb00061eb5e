import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { CameraControls } from '../../../viewer/camera/cameraControls';
import { useViewer } from '../viewerContext';

const RAISE_PIXELS = 72;
const HEIGHT_SHARE = { portrait: 0.25, landscape: 0.38 };

/** The space for a tool's list. In portrait it covers half the model, so the model moves up. */
export function ListArea({ children }: { children: ReactNode }): ReactElement {
  const { isLandscape } = useLayout();
  const { scene, size } = useViewer();

  useEffect(() => {
    if (isLandscape) return undefined;
    const { camera } = scene;
    const original = camera.getDestination();
    new CameraControls(scene).slideBy({ x: 0, y: -RAISE_PIXELS });
    const raised = camera.getDestination();
    return () => {
      if (camera.getDestination() === raised) camera.animateTo(original);
    };
  }, [scene, isLandscape]);

  const rowCount = Math.floor(
    (size.height * HEIGHT_SHARE[isLandscape ? 'landscape' : 'portrait']) / CONTROL_HEIGHT,
  );
  // Half a row more shows that a longer list scrolls.
  return (
    <View style={{ height: (rowCount + 0.5) * CONTROL_HEIGHT, flexShrink: 1 }}>{children}</View>
  );
}
