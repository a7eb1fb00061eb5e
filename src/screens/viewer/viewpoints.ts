import { Vector3 } from 'three';
import type { SqlDatabase } from '../../database/sqlDatabase';
import {
  createEntitySetOfIds,
  listIdsWithParts,
  listSpaceIds,
} from '../../database/viewer/viewerDao';
import { SPACE_TYPE_KEY } from '../../store/viewer/viewerStore';
import { focusCamera } from '../../viewer/camera/cameraMoves';
import { convertFromPose, convertToPose } from '../../viewer/camera/cameraPose';
import type { Viewpoint } from '../../viewer/viewpoint';
import { listClippingPlanes } from './viewerAppearance';
import { frameSelection } from './viewerCommands';
import type { Viewer } from './viewerContext';

/** The current view of the open model. It lists the visible or the hidden ids, whichever are fewer. */
export async function readViewpoint(
  { modelId, scene, store }: Viewer,
  cache: SqlDatabase,
): Promise<Viewpoint> {
  const state = store.getState();
  const model = scene.getModel(modelId);
  const visibleIds = model?.listEntityIds({ isVisible: true }) ?? [];
  const allHiddenIds = model?.listEntityIds({ isVisible: false }) ?? [];
  const spaceIds = new Set(await listSpaceIds(cache, modelId));
  const areSpacesVisible = visibleIds.some((id) => spaceIds.has(id));
  const hiddenIds = allHiddenIds.filter((id) => areSpacesVisible || !spaceIds.has(id));
  const isVisibleByDefault = hiddenIds.length <= visibleIds.length;
  const selection = state.selection?.modelId === modelId ? state.selection : null;
  const highlight = state.highlight?.modelId === modelId ? state.highlight : null;

  return {
    camera: convertToPose(scene.camera.getState()),
    clippingPlanes: listClippingPlanes(state),
    selectedIds: selection?.entityId
      ? [selection.entityId]
      : [...((selection ?? highlight)?.ids ?? [])],
    isVisibleByDefault,
    exceptionIds: isVisibleByDefault ? hiddenIds : visibleIds,
    areSpacesVisible,
    isXray: state.isXray || highlight !== null,
  };
}

export async function applyViewpoint(
  viewer: Viewer,
  cache: SqlDatabase,
  viewpoint: Viewpoint,
): Promise<void> {
  const { modelId, scene, store } = viewer;
  const [selectedIds, exceptionIds] = await Promise.all(
    [viewpoint.selectedIds, viewpoint.exceptionIds].map((ids) =>
      listIdsWithParts(cache, createEntitySetOfIds(modelId, ids)),
    ),
  );
  const entityId = viewpoint.selectedIds.length === 1 ? viewpoint.selectedIds[0] : null;
  // A viewpoint whose only visible elements are in other files would show nothing here.
  const exceptions = exceptionIds.length > 0 ? { modelId, ids: exceptionIds } : null;
  store.setState({
    selection: selectedIds.length > 0 ? { modelId, entityId, ids: selectedIds } : null,
    isolated: viewpoint.isVisibleByDefault ? null : exceptions,
    hiddenElements: viewpoint.isVisibleByDefault && exceptions ? [exceptions] : [],
    hiddenTypeKeys: viewpoint.areSpacesVisible ? [] : [SPACE_TYPE_KEY],
    isXray: viewpoint.isXray,
    sectionPlanes: viewpoint.clippingPlanes,
  });

  if (!viewpoint.camera) return frameSelection(viewer);
  const camera = convertFromPose(viewpoint.camera);
  const center = scene.getFocusBounds().getCenter(new Vector3());
  scene.camera.animateTo(camera.isOrthogonal ? focusCamera(camera, center) : camera);
}
