import type { ScreenPoint } from '../../viewer/camera/cameraState';
import type { ModelScene } from '../../viewer/modelScene';
import type { InputTarget } from './createViewportGesture';

const KEY_STEP_PIXELS = 28;
const KEY_OFFSETS: Partial<Record<string, ScreenPoint>> = {
  ArrowLeft: { x: -KEY_STEP_PIXELS, y: 0 },
  ArrowRight: { x: KEY_STEP_PIXELS, y: 0 },
  ArrowUp: { x: 0, y: -KEY_STEP_PIXELS },
  ArrowDown: { x: 0, y: KEY_STEP_PIXELS },
};
const KEY_ZOOM_FACTORS: Partial<Record<string, number>> = { '+': 1.25, '=': 1.25, '-': 0.8 };

const WHEEL_ZOOM_RATE = 0.0018;
/** A trackpad's pinch arrives as small wheel steps with Ctrl set. */
const PINCH_ZOOM_RATE = 0.01;
/** Wheel events that follow each other within this time keep one anchor, which saves picks. */
const WHEEL_GESTURE_GAP_MS = 250;

function handleKey(
  event: KeyboardEvent,
  scene: ModelScene,
  { controls, input }: InputTarget,
): boolean {
  const { width, height } = scene.renderer.size;
  const center = { x: width / 2, y: height / 2 };
  const offset = KEY_OFFSETS[event.key];
  const zoomFactor = KEY_ZOOM_FACTORS[event.key];

  if (input.onKey?.(event.key)) return true;
  if (offset && (event.shiftKey || input.isOrbitLocked)) controls?.panBy(offset);
  else if (offset) controls?.orbitBy(offset, scene.camera.getState().target);
  else if (zoomFactor) controls?.zoomAt(center, zoomFactor);
  else if (event.key === 'Enter') input.onTap?.(center);
  else if (event.key === 'Home') scene.resetCamera();
  else return false;
  return true;
}

/** Adds the wheel, hover and keys, which gesture handlers do not report. Returns their removal. */
export function addDesktopListeners(
  element: HTMLElement,
  scene: ModelScene,
  target: InputTarget,
): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal, passive: false };
  let lastWheelTime = -Infinity;

  const getPointer = ({ clientX, clientY }: MouseEvent): ScreenPoint => {
    const { left, top } = element.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  };
  const zoomByWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const pointer = getPointer(event);
    if (event.timeStamp - lastWheelTime > WHEEL_GESTURE_GAP_MS) target.controls?.anchorAt(pointer);
    lastWheelTime = event.timeStamp;
    const rate = event.ctrlKey ? PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE;
    target.controls?.zoomAt(pointer, Math.exp(-event.deltaY * rate));
  };
  const recordModifier = (event: PointerEvent): void => {
    target.hasPanModifier = event.shiftKey || event.button !== 0;
  };
  const reportHover = (event: PointerEvent): void => {
    if (event.buttons === 0) target.input.onHover?.(getPointer(event));
  };
  const endHover = (): void => target.input.onHover?.(null);
  const runKey = (event: KeyboardEvent): void => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (handleKey(event, scene, target)) event.preventDefault();
  };

  element.addEventListener('wheel', zoomByWheel, options);
  element.addEventListener('pointerdown', recordModifier, options);
  element.addEventListener('pointermove', reportHover, options);
  element.addEventListener('pointerleave', endHover, options);
  element.addEventListener('keydown', runKey, options);
  return () => controller.abort();
}
