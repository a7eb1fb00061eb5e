import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useViewCamera } from '../../components/viewport/useViewCamera';
import { useViewport, type ViewportHandle } from '../../components/viewport/useViewport';
import { createViewerStore, type ViewerState } from '../../store/viewer/viewerStore';
import { useLayout } from '../../theme/useLayout';
import { showErrorNotice } from '../../utils/showNotice';
import { useViewRequests } from './useViewRequests';
import type { Viewer } from './viewerContext';
import { getViewInsets } from './viewerLayout';

interface ViewerScreenState {
  store: StoreApi<ViewerState>;
  viewport: ViewportHandle;
  /** Null while there is no GL context. */
  viewer: Viewer | null;
}

export function useViewerScreen(modelId: string): ViewerScreenState {
  const { isWide, isLandscape } = useLayout();
  const windowHeight = useWindowDimensions().height;
  const [store] = useState(createViewerStore);
  const addedModelIds = useStore(store, (state) => state.addedModelIds);
  const viewport = useViewport([modelId, ...addedModelIds], useViewCamera());
  const { modelIds, scene, size, loadState } = viewport;
  const isLoaded = loadState.status === 'ready';
  const viewer = useMemo(
    () => scene && size && { modelId, modelIds, store, scene, size, isLoaded },
    [modelId, modelIds, store, scene, size, isLoaded],
  );
  useViewRequests(modelId, isLoaded ? viewer : null);

  // A command frames right after it sets the state, so the insets cannot wait for a render.
  useLayoutEffect(() => {
    if (!scene || !size) return undefined;
    const updateInsets = (state: ViewerState): void => {
      scene.insets = getViewInsets(state, size, { isWide, isLandscape }, windowHeight);
    };
    updateInsets(store.getState());
    return store.subscribe(updateInsets);
  }, [scene, size, store, isWide, isLandscape, windowHeight]);

  // An added model that cannot be shown must not take the others away with it.
  useEffect(() => {
    const ids = store.getState().addedModelIds;
    if (ids.length === 0 || !['failed', 'cancelled'].includes(loadState.status)) return;
    if (loadState.status === 'failed') showErrorNotice(loadState.error);
    store.setState({ addedModelIds: ids.slice(0, -1) });
  }, [loadState, store]);

  return { store, viewport, viewer };
}
