import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../../theme/useLayout';
import { CameraControls } from '../../../viewer/camera/cameraControls';
import { useViewer } from '../viewerContext';
import { useViewerStyles } from '../viewerStyles';

const RAISE_PIXELS = 72;

/** The space for a tool's list. On a phone it covers half the model, so the model moves up. */
export function ListArea({ children }: { children: ReactNode }): ReactElement {
  const styles = useViewerStyles();
  const { isWide, isLandscape } = useLayout();
  const { scene } = useViewer();

  useEffect(() => {
    if (isWide || isLandscape) return undefined;
    const controls = new CameraControls(scene);
    controls.slideBy({ x: 0, y: -RAISE_PIXELS });
    return () => controls.slideBy({ x: 0, y: RAISE_PIXELS });
  }, [scene, isWide, isLandscape]);

  return <View style={[styles.list, isWide && styles.wideList]}>{children}</View>;
}
