import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { CameraControls } from '../../../viewer/camera/cameraControls';
import { useViewer } from '../viewerContext';

const PORTRAIT_LAYOUT = { heightShare: 0.25, modelOffset: { x: 0, y: -72 } };
const LANDSCAPE_LAYOUT = { heightShare: 0.42, modelOffset: { x: 140, y: 0 } };

/** The space for a tool's list. It would cover much of the model, so the model moves aside. */
export function ListArea({ children }: { children: ReactNode }): ReactElement {
  const layout = useLayout().isLandscape ? LANDSCAPE_LAYOUT : PORTRAIT_LAYOUT;
  const { scene, size } = useViewer();

  useEffect(() => {
    const { camera } = scene;
    const original = camera.getDestination();
    new CameraControls(scene).slideBy(layout.modelOffset);
    const moved = camera.getDestination();
    return () => {
      if (camera.getDestination() === moved) camera.animateTo(original);
    };
  }, [scene, layout]);

  const rowCount = Math.floor((size.height * layout.heightShare) / CONTROL_HEIGHT);
  // Half a row more shows that a longer list scrolls.
  return (
    <View style={{ height: (rowCount + 0.5) * CONTROL_HEIGHT, flexShrink: 1 }}>{children}</View>
  );
}
