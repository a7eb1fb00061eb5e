import { memo, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { useViewportStyles } from '../../components/viewport/viewportStyles';
import type { ToolName } from '../../store/viewer/viewerStore';
import { useLayout } from '../../theme/useLayout';
import { ColorPanel } from './color/ColorPanel';
import { EffectChips } from './EffectChips';
import { LayersPanel } from './layers/LayersPanel';
import { MeasureOverlay } from './measure/MeasureOverlay';
import { MeasurePanel } from './measure/MeasurePanel';
import { PlanPanel } from './plan/PlanPanel';
import { RoomLabels } from './plan/RoomLabels';
import { SectionHandles } from './section/SectionHandles';
import { SectionPanel } from './section/SectionPanel';
import { SelectionSheet } from './selection/SelectionSheet';
import { SelectionSidePanel } from './selection/SelectionSidePanel';
import { ToolBar } from './ToolBar';
import { useViewer, useViewerState } from './viewerContext';
import { getSidePanelWidth, MIN_FULL_HEIGHT } from './viewerLayout';
import { useViewerStyles } from './viewerStyles';
import { ViewsPanel } from './views/ViewsPanel';

const TOOL_PANELS: Record<ToolName, ComponentType> = {
  views: ViewsPanel,
  layers: LayersPanel,
  plan: PlanPanel,
  section: SectionPanel,
  measure: MeasurePanel,
  color: ColorPanel,
};

/** Everything that floats over the model. Memoized, since a dragged section renders its parent. */
export const ViewerControls = memo(function ViewerControls(): ReactElement {
  const styles = useViewerStyles();
  const { floating } = useViewportStyles();
  const { isWide, isLandscape } = useLayout();
  const activeTool = useViewerState((state) => state.activeTool);
  const plan = useViewerState((state) => state.plan);
  const selection = useViewerState((state) => state.selection);
  const { size } = useViewer();
  const isLow = isLandscape && size.height < MIN_FULL_HEIGHT;
  const hasSelection = Boolean(selection?.entityId);
  const ActivePanel = activeTool && TOOL_PANELS[activeTool];
  // A sheet would cover most of a landscape view.
  const hasSideLayout = isWide || isLandscape;
  const SelectionView = hasSideLayout ? SelectionSidePanel : SelectionSheet;

  return (
    <>
      {plan && <RoomLabels key={plan.storey.id} plan={plan} />}
      {activeTool === 'section' && <SectionHandles />}
      {activeTool === 'measure' && <MeasureOverlay />}
      <View
        style={[
          styles.controls,
          isLow && styles.lowControls,
          hasSelection && hasSideLayout && { right: getSidePanelWidth(size) },
        ]}
      >
        <View style={[styles.chips, isLow && styles.lowChips]}>
          <EffectChips />
        </View>
        <View
          style={[
            floating,
            styles.dock,
            hasSideLayout && styles.cornerDock,
            isLow && styles.lowDock,
            hasSelection && !hasSideLayout && styles.hidden,
          ]}
        >
          {!(isLow && ActivePanel) && <ToolBar />}
          {ActivePanel && <ActivePanel />}
        </View>
      </View>
      {selection?.entityId ? (
        <SelectionView modelId={selection.modelId} entityId={selection.entityId} />
      ) : null}
    </>
  );
});
