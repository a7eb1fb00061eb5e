import type { Vector3 } from 'three';
import type { LineMark } from '../../../engine/export/picture/pictureMark';
import type { ScreenPoint } from '../../../viewer/camera/cameraState';
import { findRightAngleCorner } from '../../../viewer/measure/measurement';

interface DimensionLayout {
  lines: LineMark[];
  tagPosition: ScreenPoint | null;
}

/** The tag of a shorter line sits above it, clear of its markers. */
const MIN_TAGGED_LINE_PIXELS = 120;
const TAG_OFFSET = 24;

function findTagPosition(a: ScreenPoint, b: ScreenPoint): ScreenPoint {
  const isShort = Math.hypot(b.x - a.x, b.y - a.y) < MIN_TAGGED_LINE_PIXELS;
  return { x: (a.x + b.x) / 2, y: isShort ? Math.min(a.y, b.y) - TAG_OFFSET : (a.y + b.y) / 2 };
}

/** `projectToScreen` gives null for a point behind the camera, whose lines are left out. */
export function layOutDimension(
  startPoint: Vector3,
  endPoint: Vector3,
  projectToScreen: (point: Vector3) => ScreenPoint | null,
): DimensionLayout {
  const [a, b] = [projectToScreen(startPoint), projectToScreen(endPoint)];
  const cornerPoint = findRightAngleCorner(startPoint, endPoint);
  const corner = cornerPoint && projectToScreen(cornerPoint);
  const lines = [
    { start: a, end: corner, isPart: true },
    { start: b, end: corner, isPart: true },
    { start: a, end: b, isPart: false },
  ].flatMap(({ start, end, isPart }): LineMark[] =>
    start && end ? [{ kind: 'line', start, end, isPart }] : [],
  );
  return { lines, tagPosition: a && b && findTagPosition(a, b) };
}
