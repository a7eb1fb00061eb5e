import type { Vector3 } from '../../forms/vector';
import { createFillet, getUnitSetback } from './arcs';
import { areCoincident } from './faceting';
import { Polyline } from './linearCurves';
import type { ParametricCurve } from './parametricCurve';
import { PiecewiseCurve } from './piecewiseCurve';
import { getDistance } from './vector';

/**
 * A polyline whose corner `i` is rounded by `radii[i]`. Fillets that do not fit on an edge shrink
 * in proportion. A closed polyline does not repeat its first point.
 */
export function createFilletedPolyline(
  points: Vector3[],
  radii: number[],
  isClosed: boolean,
  chordError: number,
): ParametricCurve {
  const count = points.length;
  const wrapIndex = (index: number): number => (index + count) % count;
  const getCorner = (index: number): [Vector3, Vector3, Vector3] => [
    points[wrapIndex(index - 1)],
    points[index],
    points[wrapIndex(index + 1)],
  ];
  const setbacks = radii.map((radius, index) => {
    const isEnd = !isClosed && (index === 0 || index === count - 1);
    return isEnd || !(radius > 0) ? 0 : radius * getUnitSetback(...getCorner(index));
  });
  const getEdgeFit = (index: number, neighbour: number): number =>
    getDistance(points[index], points[neighbour]) / (setbacks[index] + setbacks[neighbour]);
  const fillets = setbacks.map((setback, index) => {
    if (setback === 0) return null;
    const fit = Math.min(
      1,
      getEdgeFit(index, wrapIndex(index - 1)),
      getEdgeFit(index, wrapIndex(index + 1)),
    );
    return createFillet(...getCorner(index), setback * fit, chordError);
  });

  const pieces: ParametricCurve[] = [];
  for (let index = 0; index < (isClosed ? count : count - 1); index++) {
    const fillet = fillets[index];
    const nextIndex = wrapIndex(index + 1);
    const from = fillet?.getPoint(fillet.end) ?? points[index];
    const to = fillets[nextIndex]?.getPoint(0) ?? points[nextIndex];
    if (fillet) pieces.push(fillet);
    if (pieces.length === 0 || !areCoincident(from, to, chordError))
      pieces.push(new Polyline([from, to]));
  }
  return new PiecewiseCurve(pieces, chordError);
}
