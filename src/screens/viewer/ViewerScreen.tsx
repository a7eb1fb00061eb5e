import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Viewport } from '../../components/viewport/Viewport';
import { VIEWER_TEXT } from '../../constants/text/viewerText';
import { useModelId } from '../../navigation/useModelId';
import { useViewerAppearance } from './useViewerAppearance';
import { useViewerInput } from './useViewerInput';
import { useViewerScreen } from './useViewerScreen';
import { ViewerActions } from './ViewerActions';
import { ViewerContext } from './viewerContext';
import { ViewerControls } from './ViewerControls';

export function ViewerScreen(): ReactElement {
  const modelId = useModelId();
  const { store, viewport, viewer } = useViewerScreen(modelId);
  const appearance = useViewerAppearance(store, viewport.modelIds);
  const input = useViewerInput(store, viewer);
  // The controls stay while a further model loads.
  const hasControls = viewer !== null && (viewer.isLoaded || viewport.modelIds.length > 1);

  return (
    <ViewerContext value={viewer}>
      <ScreenFrame title={VIEWER_TEXT.title} actions={hasControls && <ViewerActions />}>
        <Viewport viewport={viewport} {...appearance} {...input}>
          {hasControls && <ViewerControls />}
        </Viewport>
      </ScreenFrame>
    </ViewerContext>
  );
}
