import { useStore, type StoreApi } from 'zustand';
import type { ViewportInput } from '../../components/viewport/viewportInput';
import type { ViewerState } from '../../store/viewer/viewerStore';
import { useShortcut } from '../../utils/useShortcut';
import { dragMeasurePoint, hoverMeasurePoint } from './measure/measureCommands';
import { activateTool, clearSelection, runKeyCommand, selectAt } from './viewerCommands';
import type { Viewer } from './viewerContext';
import { cutAlongFace } from './section/sectionCommands';

/** A tap selects, unless the active tool has its own use for it. */
export function useViewerInput(store: StoreApi<ViewerState>, viewer: Viewer | null): ViewportInput {
  const activeTool = useStore(store, (state) => state.activeTool);
  const hasSelection = useStore(store, (state) => state.selection !== null);
  const isOrbitLocked = useStore(store, (state) => state.plan !== null);

  useShortcut(
    'back',
    () => viewer && (hasSelection ? clearSelection(viewer) : activateTool(viewer, null)),
    hasSelection || activeTool !== null,
  );

  if (!viewer) return {};
  const input: ViewportInput = { isOrbitLocked, onKey: (key) => runKeyCommand(viewer, key) };
  switch (activeTool) {
    case 'section':
      return { ...input, onTap: (pointer) => cutAlongFace(viewer, pointer) };
    case 'measure':
      return {
        ...input,
        onTap: (pointer) => dragMeasurePoint(viewer, null, pointer, 'end'),
        onHold: (pointer, phase) => dragMeasurePoint(viewer, null, pointer, phase),
        onHover: (pointer) => hoverMeasurePoint(viewer, pointer),
      };
    default:
      return { ...input, onTap: (pointer) => selectAt(viewer, pointer) };
  }
}
