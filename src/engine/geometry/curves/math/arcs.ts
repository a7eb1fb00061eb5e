import { Z_AXIS, crossVectors, type Vector3 } from '../../forms/vector';
import { createFrame } from '../../placement/axisPlacement';
import { Ellipse } from './ellipse';
import { areCoincident } from './faceting';
import { Polyline } from './linearCurves';
import type { ParametricCurve } from './parametricCurve';
import { Subcurve } from './subcurve';
import {
  addScaled,
  getDotProduct,
  getDirection,
  getDistance,
  getLength,
  interpolatePoints,
  getUnitVector,
  scaleVector,
  subtractVectors,
} from './vector';

/** Directions whose angle has a smaller sine are collinear. */
const MIN_SINE = 1e-7;

function createCircle(
  centre: Vector3,
  normal: Vector3,
  start: Vector3,
  chordError: number,
): Ellipse {
  const radius = getDistance(centre, start);
  return new Ellipse(
    createFrame(centre, normal, getDirection(centre, start)),
    radius,
    radius,
    chordError,
  );
}

/** The circular arc through three points, or a polyline when they are collinear. */
export function createThreePointArc(
  start: Vector3,
  middle: Vector3,
  end: Vector3,
  chordError: number,
): ParametricCurve {
  if (areCoincident(start, end, chordError) && !areCoincident(start, middle, chordError)) {
    return createCircle(interpolatePoints(start, middle, 0.5), Z_AXIS, start, chordError);
  }
  const toMiddle = subtractVectors(middle, start);
  const toEnd = subtractVectors(end, start);
  const normal = crossVectors(toMiddle, toEnd);
  if (getLength(normal) <= MIN_SINE * getLength(toMiddle) * getLength(toEnd)) {
    return new Polyline([start, middle, end]);
  }
  const weighted = addScaled(
    scaleVector(toEnd, getDotProduct(toMiddle, toMiddle)),
    toMiddle,
    -getDotProduct(toEnd, toEnd),
  );
  const centre = addScaled(
    start,
    crossVectors(weighted, normal),
    0.5 / getDotProduct(normal, normal),
  );
  const circle = createCircle(centre, getUnitVector(normal), start, chordError);
  return new Subcurve(circle, 0, circle.findParameter(end));
}

/** The distance from `corner` to the tangent points of a fillet of unit radius. */
export function getUnitSetback(previous: Vector3, corner: Vector3, next: Vector3): number {
  const incoming = getDirection(previous, corner);
  const outgoing = getDirection(corner, next);
  const sine = getLength(crossVectors(incoming, outgoing));
  return sine < MIN_SINE ? 0 : sine / (1 + getDotProduct(incoming, outgoing));
}

/** The arc that is tangent to both edges of `corner`, at the distance `setback` from it. */
export function createFillet(
  previous: Vector3,
  corner: Vector3,
  next: Vector3,
  setback: number,
  chordError: number,
): ParametricCurve {
  const incoming = getDirection(previous, corner);
  const normal = getUnitVector(crossVectors(incoming, getDirection(corner, next)));
  const unitSetback = getUnitSetback(previous, corner, next);
  const start = addScaled(corner, incoming, -setback);
  const centre = addScaled(start, crossVectors(normal, incoming), setback / unitSetback);
  return new Subcurve(
    createCircle(centre, normal, start, chordError),
    0,
    2 * Math.atan(unitSetback),
  );
}
