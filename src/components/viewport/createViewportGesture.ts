import { Gesture, MouseButton, type ComposedGesture } from 'react-native-gesture-handler';
import type { CameraControls } from '../../viewer/camera/cameraControls';
import type { ViewportInput } from './viewportInput';

/** Read on every event, so that a gesture survives renders and a change of scene. */
export interface InputTarget {
  controls: CameraControls | null;
  input: ViewportInput;
  /** Shift, or the right or middle mouse button, was down when the drag began. */
  hasPanModifier: boolean;
}

const DRAG_THRESHOLD = 6;
const HOLD_MS = 350;
const DOUBLE_TAP_DELAY_MS = 300;

export function createViewportGesture(target: InputTarget, canHold: boolean): ComposedGesture {
  // An object, because the worklets plugin gives each gesture callback a copy of a variable.
  const dragState = { isPanning: false };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .mouseButton(MouseButton.ALL)
    .onStart((event) => {
      dragState.isPanning = target.hasPanModifier || target.input.isOrbitLocked === true;
      target.controls?.anchorAt(event);
    })
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      // Once a second finger has landed, lifting it must not start an orbit.
      dragState.isPanning ||= numberOfPointers > 1;
      if (dragState.isPanning) target.controls?.panBy({ x: changeX, y: changeY });
      else target.controls?.orbitBy({ x: changeX, y: changeY });
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => target.controls?.anchorAt({ x: focalX, y: focalY }))
    .onChange(({ focalX, focalY, scaleChange }) =>
      target.controls?.zoomAt({ x: focalX, y: focalY }, scaleChange),
    );

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => target.input.onTap?.({ x, y }));

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!canHold)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(4 * DRAG_THRESHOLD)
    .onStart((event) => target.controls?.frameAt(event));

  const hold = Gesture.Pan()
    .runOnJS(true)
    .enabled(canHold)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ x, y }) => target.input.onHold?.({ x, y }, 'move'))
    .onUpdate(({ x, y }) => target.input.onHold?.({ x, y }, 'move'))
    .onEnd(({ x, y }, isComplete) =>
      target.input.onHold?.({ x, y }, isComplete ? 'end' : 'cancel'),
    );

  return Gesture.Race(
    hold,
    Gesture.Simultaneous(drag, pinch),
    Gesture.Simultaneous(tap, doubleTap),
  );
}
