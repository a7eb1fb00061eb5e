import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { useSpaceRules } from '../../../components/viewport/useSpaceRules';
import { useViewport } from '../../../components/viewport/useViewport';
import { Viewport } from '../../../components/viewport/Viewport';
import { useViewportStyles } from '../../../components/viewport/viewportStyles';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import type { Side } from '../../../database/compare/comparison';
import type { ScreenPoint } from '../../../viewer/camera/cameraState';
import type { ViewCamera } from '../../../viewer/camera/viewCamera';
import type { StyleRule } from '../../../viewer/model/elementStates';
import type { ModelElements, ModelScene } from '../../../viewer/modelScene';
import { useCompareLayout } from '../useCompareLayout';
import { createOverlayRules, createSideRules } from './changeStyleRules';
import type { ViewState } from './viewState';
import { SELECTION_CARD_CLEARANCE, SIDE_CARD_WIDTH, useViewStyles } from './viewStyles';

interface ChangeViewportProps {
  view: ViewState;
  camera: ViewCamera;
  /** Without it, the viewport overlays both models. */
  side?: Side;
}

/** In metres. It keeps a moved element in sight in the other viewport, which shares the camera. */
const FRAMING_MARGIN = 1.5;

function frameSelection(scene: ModelScene, elements: ModelElements[], hasSideCard: boolean): void {
  const { insets } = scene;
  const cardInset = hasSideCard ? { left: SIDE_CARD_WIDTH } : { bottom: SELECTION_CARD_CLEARANCE };
  scene.insets = { ...insets, ...cardInset };
  scene.frameBoxes([scene.getElementBounds(elements).expandByScalar(FRAMING_MARGIN)]);
  scene.insets = insets;
}

export function ChangeViewport({ view, camera, side }: ChangeViewportProps): ReactElement {
  const { changeStyle, showsSpaces, selection, selectEntity } = view;
  const { modelIds } = changeStyle;
  const styles = useViewStyles();
  const { floating } = useViewportStyles();
  const { isLandscapePhone } = useCompareLayout();
  const sides = useMemo<Side[]>(() => (side ? [side] : ['B', 'A']), [side]);
  // A model can be compared with itself.
  const viewport = useViewport([...new Set(sides.map((shownSide) => modelIds[shownSide]))], camera);
  const spaceRules = useSpaceRules(viewport.modelIds);
  const { scene, loadState } = viewport;

  const selectedElements = useMemo(
    () =>
      sides.flatMap((shownSide) => {
        const ids = selection?.shapeIds[shownSide] ?? [];
        return ids.length > 0 ? { modelId: modelIds[shownSide], ids } : [];
      }),
    [sides, selection, modelIds],
  );
  const styleRules = useMemo(
    () => [
      ...(side ? createSideRules(changeStyle, side) : createOverlayRules(changeStyle)),
      ...(showsSpaces ? [] : spaceRules),
      // In the overlay, the second of a pair usually coincides with the first.
      ...selectedElements
        .slice(0, 1)
        .map((elements): StyleRule => ({ ...elements, visibility: 'solid', isSelected: true })),
    ],
    [side, changeStyle, showsSpaces, spaceRules, selectedElements],
  );

  const shouldFrame = loadState.status === 'ready' && !selection?.isInView;
  useEffect(() => {
    if (scene && shouldFrame) frameSelection(scene, selectedElements, isLandscapePhone);
  }, [scene, shouldFrame, selectedElements, isLandscapePhone]);

  function selectAtPoint(point: ScreenPoint): void {
    const pick = scene?.pickElement(point);
    const pickedSide = side ?? (pick?.modelId === modelIds.B ? 'B' : 'A');
    selectEntity(pick ? { side: pickedSide, id: pick.entityId, isInView: true } : null);
  }

  return (
    <Viewport
      viewport={viewport}
      label={side && COMPARE_TEXT.viewportOf(side)}
      styleRules={styleRules}
      onTap={selectAtPoint}
    >
      {loadState.status === 'ready' && (
        <View style={[floating, styles.resetButton]}>
          <IconButton
            icon="home-outline"
            label={VIEWER_TEXT.resetView}
            onPress={() => scene?.resetCamera()}
          />
        </View>
      )}
    </Viewport>
  );
}
