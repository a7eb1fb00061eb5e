import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { CameraControls } from '../../viewer/camera/cameraControls';
import type { ModelScene } from '../../viewer/modelScene';
import { createViewportGesture, type InputTarget } from './createViewportGesture';
import { addDesktopListeners } from './desktopInput';
import type { ViewportInput } from './viewportInput';

export function useViewportInput(
  scene: ModelScene | null,
  input: ViewportInput,
): { gesture: ComposedGesture; surfaceRef: RefObject<View | null> } {
  const surfaceRef = useRef<View>(null);
  const [target] = useState<InputTarget>({ controls: null, input, hasPanModifier: false });

  useEffect(() => {
    target.input = input;
  });

  useEffect(() => {
    target.controls = scene && new CameraControls(scene);
    if (!scene || Platform.OS !== 'web') return undefined;
    // react-native-web gives a view's DOM element as its ref.
    return addDesktopListeners(surfaceRef.current as unknown as HTMLElement, scene, target);
  }, [scene, target]);

  const canHold = input.onHold !== undefined;
  const gesture = useMemo(() => createViewportGesture(target, canHold), [target, canHold]);
  return { gesture, surfaceRef };
}
