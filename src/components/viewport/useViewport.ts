import { useLayoutEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { LIGHT_SCENE_COLORS } from '../../theme/sceneColors';
import type { ViewSize } from '../../viewer/camera/cameraState';
import type { ViewCamera } from '../../viewer/camera/viewCamera';
import { ModelScene } from '../../viewer/modelScene';
import type { SceneContext } from '../../viewer/render/createRenderer';
import { useMeshLoading, type LoadState } from './useMeshLoading';

/** The state of one `<Viewport>`. */
export interface ViewportHandle {
  modelIds: readonly string[];
  camera: ViewCamera;
  /** Null without a GL context. A lost context is replaced by a new scene, which loads again. */
  scene: ModelScene | null;
  size: ViewSize | null;
  loadState: LoadState;
  retryLoading(): void;
  setSize(size: ViewSize): void;
  /** A restored context is the same object as the lost one, so each is wrapped in a new surface. */
  setSurface(surface: { gl: SceneContext } | null): void;
}

export function useViewport(
  requestedModelIds: readonly string[],
  camera: ViewCamera,
): ViewportHandle {
  const modelIds = useShallow((ids: readonly string[]) => ids)(requestedModelIds);
  const [surface, setSurface] = useState<{ gl: SceneContext } | null>(null);
  const [scene, setScene] = useState<ModelScene | null>(null);
  const [size, setSize] = useState<ViewSize | null>(null);

  // A layout effect is cleaned up before GLView unmounts and destroys the context.
  useLayoutEffect(() => {
    const appearance = { colors: LIGHT_SCENE_COLORS, styleRules: [] };
    const newScene = surface && new ModelScene(surface.gl, camera, appearance);
    setScene(newScene);
    return () => newScene?.dispose();
  }, [surface, camera]);

  const { loadState, retryLoading } = useMeshLoading(size && scene, modelIds);
  return useMemo(
    () => ({ modelIds, camera, scene, size, loadState, retryLoading, setSize, setSurface }),
    [modelIds, camera, scene, size, loadState, retryLoading],
  );
}
