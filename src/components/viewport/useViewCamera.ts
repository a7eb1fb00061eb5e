import { useState, useSyncExternalStore } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { CameraState } from '../../viewer/camera/cameraState';
import { ViewCamera } from '../../viewer/camera/viewCamera';

const TRANSITION_MS = 320;

/** Viewports that are given the same camera move together. */
export function useViewCamera(): ViewCamera {
  const isMotionReduced = useReducedMotion();
  const [camera] = useState(() => new ViewCamera(isMotionReduced ? 0 : TRANSITION_MS));
  return camera;
}

/** Renders the caller on every camera move, so keep it to the overlays that follow the model. */
export function useCameraState(camera: ViewCamera): CameraState {
  return useSyncExternalStore(camera.subscribe, camera.getState);
}
