import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { ViewerState } from '../../store/viewer/viewerStore';
import type { ViewSize } from '../../viewer/camera/cameraState';
import type { ModelScene } from '../../viewer/modelScene';

/** What the tools of one 3D screen work on. */
export interface Viewer {
  /** The open model. */
  modelId: string;
  /** The open model, and then those that were added to the view. */
  modelIds: readonly string[];
  store: StoreApi<ViewerState>;
  scene: ModelScene;
  size: ViewSize;
  /** False while any of the models is still loading into the scene. */
  isLoaded: boolean;
}

export const ViewerContext = createContext<Viewer | null>(null);

export function useViewer(): Viewer {
  const viewer = useContext(ViewerContext);
  if (!viewer) throw new Error('useViewer must be called where ViewerContext has a viewer.');
  return viewer;
}

export function useViewerState<Value>(selectValue: (state: ViewerState) => Value): Value {
  return useStore(useViewer().store, selectValue);
}
