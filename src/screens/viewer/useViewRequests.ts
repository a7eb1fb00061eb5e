import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { VIEWER_TEXT } from '../../constants/text/viewerText';
import type { SqlDatabase } from '../../database/sqlDatabase';
import { getStoreyPlan, listPlanStoreys } from '../../database/viewer/storeyPlanDao';
import { createEntitySetOfIds, listIdsWithParts } from '../../database/viewer/viewerDao';
import { useServices } from '../../services/servicesContext';
import { UNFILTERED_VIEW, type ViewerState } from '../../store/viewer/viewerStore';
import { useViewRequestStore, type ViewRequest } from '../../store/viewer/viewRequestStore';
import { showErrorNotice, showNotice } from '../../utils/showNotice';
import type { ModelElements } from '../../viewer/modelScene';
import { enterPlan, leavePlan } from './viewerCommands';
import type { Viewer } from './viewerContext';
import { applyViewpoint } from './viewpoints';

function showElements(viewer: Viewer, elements: ModelElements, state: Partial<ViewerState>): void {
  if (viewer.scene.getElementBounds([elements]).isEmpty()) {
    return showNotice('info', VIEWER_TEXT.noShapeToShow);
  }
  viewer.store.setState(state);
  viewer.scene.frameElements([elements]);
}

async function applyRequest(
  viewer: Viewer,
  cache: SqlDatabase,
  request: ViewRequest,
): Promise<void> {
  const { modelId } = request;
  leavePlan(viewer);
  viewer.store.setState(UNFILTERED_VIEW);

  switch (request.kind) {
    case 'element': {
      const { entityId } = request;
      const ids = await listIdsWithParts(cache, createEntitySetOfIds(modelId, [entityId]));
      return showElements(
        viewer,
        { modelId, ids },
        { selection: { modelId, entityId, ids }, isXray: true },
      );
    }
    case 'entitySet': {
      const ids = await listIdsWithParts(cache, request.entitySet);
      return showElements(
        viewer,
        { modelId, ids },
        { highlight: { modelId, ids, title: request.title } },
      );
    }
    case 'storeyPlan': {
      const storeys = await listPlanStoreys(cache, modelId);
      const storey = storeys.find(({ id }) => id === request.storeyId);
      if (!storey) return showNotice('info', VIEWER_TEXT.noShapeToShow);
      return enterPlan(viewer, await getStoreyPlan(cache, modelId, storey));
    }
    case 'viewpoint':
      return applyViewpoint(viewer, cache, request.viewpoint);
  }
}

/** Carries out Show in 3D. `viewer` is null until its models have loaded. */
export function useViewRequests(modelId: string, viewer: Viewer | null): void {
  const { cache } = useServices().databases;
  const isFocused = useIsFocused();
  const request = useViewRequestStore((state) =>
    state.request?.modelId === modelId ? state.request : null,
  );

  useEffect(() => {
    if (!viewer || !request || !isFocused) return;
    // Android replaces the context, and so the viewer, each time that the tab returns.
    if (!viewer.scene.renderer.hasContext) return;
    useViewRequestStore.setState({ request: null });
    applyRequest(viewer, cache, request).catch(showErrorNotice);
  }, [viewer, cache, request, isFocused]);

  // A request that the user did not wait for must not greet the next visit to the model.
  useEffect(
    () => () => {
      const isOwnRequest = useViewRequestStore.getState().request?.modelId === modelId;
      if (isOwnRequest) useViewRequestStore.setState({ request: null });
    },
    [modelId],
  );
}
