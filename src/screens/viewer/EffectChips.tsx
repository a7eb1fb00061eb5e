import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { useViewportStyles } from '../../components/viewport/viewportStyles';
import { VIEWER_TEXT } from '../../constants/text/viewerText';
import { SPACE_TYPE_KEY, type ViewerState } from '../../store/viewer/viewerStore';
import { ShapeProblems } from './ShapeProblems';
import { leavePlan } from './viewerCommands';
import { useViewer, useViewerState, type Viewer } from './viewerContext';
import { useViewerStyles } from './viewerStyles';

interface Effect {
  label: string;
  clear: () => void;
}

const TEXT = VIEWER_TEXT.effects;

function listEffects(viewer: Viewer, state: ViewerState): Effect[] {
  const { plan, colorBy, highlight, isolated, selection, activeTool } = state;
  const effects: Effect[] = [];
  const addEffect = (label: string, clearedState: Partial<ViewerState>): void => {
    effects.push({ label, clear: () => viewer.store.setState(clearedState) });
  };
  const hiddenCount = state.hiddenElements.reduce((count, { ids }) => count + ids.length, 0);

  if (plan)
    effects.push({ label: TEXT.formatPlan(plan.storey.name), clear: () => leavePlan(viewer) });
  if (!plan && state.sectionPlanes.length > 0) {
    addEffect(VIEWER_TEXT.tools.section, {
      sectionPlanes: [],
      activeTool: activeTool === 'section' ? null : activeTool,
    });
  }
  if (colorBy) {
    const name =
      colorBy.kind === 'property' ? colorBy.name : VIEWER_TEXT.color.groupings[colorBy.kind];
    addEffect(TEXT.formatColor(name), {
      colorBy: null,
      hiddenLegendKeys: [],
      activeTool: activeTool === 'color' ? null : activeTool,
    });
  }
  if (
    state.isOpenModelHidden ||
    state.hiddenStoreyKeys.length > 0 ||
    state.hiddenTypeKeys.some((key) => key !== SPACE_TYPE_KEY)
  ) {
    addEffect(TEXT.hiddenLayers, {
      isOpenModelHidden: false,
      hiddenStoreyKeys: [],
      hiddenTypeKeys: [SPACE_TYPE_KEY],
    });
  }
  if (highlight) addEffect(highlight.title, { highlight: null });
  if (isolated) addEffect(TEXT.formatIsolated(isolated.ids.length), { isolated: null });
  if (hiddenCount > 0) addEffect(TEXT.formatHidden(hiddenCount), { hiddenElements: [] });
  if (selection?.entityId === null)
    addEffect(TEXT.formatSelected(selection.ids.length), { selection: null });
  if (state.isXray || state.xrayModelIds.length > 0) {
    addEffect(VIEWER_TEXT.views.xray, { isXray: false, xrayModelIds: [] });
  }
  return effects;
}

/** One chip for each way in which the view differs from the whole model. A tap undoes it. */
export function EffectChips(): ReactElement | null {
  const styles = useViewerStyles();
  const { floating } = useViewportStyles();
  const viewer = useViewer();
  const state = useViewerState((wholeState) => wholeState);
  // A chip would cover the progress bar, or the magnifier.
  if (!viewer.isLoaded || state.measureProbe?.isPressed) return null;

  return (
    <>
      {listEffects(viewer, state).map(({ label, clear }) => (
        <Touchable
          key={label}
          aria-label={TEXT.formatClear(label)}
          onPress={clear}
          style={[floating, styles.chip]}
        >
          <AppText
            variant="captionLabel"
            color="primary"
            numberOfLines={1}
            style={styles.shrinking}
          >
            {label}
          </AppText>
          <Icon name="close" size={18} />
        </Touchable>
      ))}
      <ShapeProblems />
    </>
  );
}
