import { Ellipse } from '../../curves/math/ellipse';
import { toLocalPoint } from '../../curves/math/frame';
import { scaleVector } from '../../curves/math/vector';
import { getColumn, transformPoint, type Transform } from '../../forms/transform';
import { createFrame } from '../../placement/axisPlacement';
import type { ParametricSurface } from './parametricSurface';
import { createRevolutionSurface, getRotationAxis } from './revolutionSurface';

interface CircleOptions {
  readonly chordTolerance: number;
  readonly radiansPerUnit: number;
}

/** Turns a circle in the XZ plane of `position` about its Z axis. */
export function createTorus(
  position: Transform,
  majorRadius: number,
  minorRadius: number,
  { chordTolerance, radiansPerUnit }: CircleOptions,
): ParametricSurface {
  const centre = transformPoint([majorRadius, 0, 0], position);
  const frame = createFrame(
    centre,
    scaleVector(getColumn(position, 1), -1),
    getColumn(position, 0),
  );
  const circle = new Ellipse(frame, minorRadius, minorRadius, chordTolerance, radiansPerUnit);
  return createRevolutionSurface(circle, getRotationAxis(position), chordTolerance, radiansPerUnit);
}

/** v is the latitude, from the south pole to the north pole. */
export function createSphere(
  position: Transform,
  radius: number,
  options: CircleOptions,
): ParametricSurface {
  const { axes, getPoint } = createTorus(position, 0, radius, options);
  const { radiansPerUnit } = options;
  const quarterTurn = axes[1].end / 4;
  return {
    axes: [axes[0], { ...axes[1], start: -quarterTurn, end: quarterTurn, isClosed: false }],
    getPoint,
    findParameters: (point) => {
      const [x, y, z] = toLocalPoint(position, point);
      return [Math.atan2(y, x) / radiansPerUnit, Math.atan2(z, Math.hypot(x, y)) / radiansPerUnit];
    },
  };
}
