import { divideInterval, wrapToPeriod } from '../../curves/math/numeric';
import { facetCurve, type ParametricCurve } from '../../curves/math/parametricCurve';
import { isClosedCurve } from '../../curves/math/trimCurve';
import type { Vector2 } from '../../curves/math/vector';
import type { Vector3 } from '../../forms/vector';

/** Grid lines nearer than this fraction of a range to its ends are dropped. */
const GRID_MARGIN = 1e-4;

/** One parametric direction of a surface. */
export interface SurfaceAxis {
  readonly start: number;
  readonly end: number;
  /** True when the surface meets itself at `start` and `end`. */
  readonly isClosed: boolean;
  /** True when parameters outside the range need no wrapping. */
  readonly isPeriodic: boolean;
  /** True when a line along this axis may shrink to a single point: a pole. */
  readonly canCollapse: boolean;
  /** Ascending parameters from `start` to `end` that facet the surface by chord error. */
  sample(start: number, end: number): number[];
}

/** An exact surface. Its normal is the u derivative crossed with the v derivative. */
export interface ParametricSurface {
  readonly axes: [SurfaceAxis, SurfaceAxis];
  getPoint(u: number, v: number): Vector3;
  /** The parameters of the position nearest to `point`. `estimate` is that of a nearby point. */
  findParameters(point: Vector3, estimate?: Vector2): Vector2;
}

export function createCurveAxis(curve: ParametricCurve, chordError: number): SurfaceAxis {
  return {
    start: curve.start,
    end: curve.end,
    isClosed: isClosedCurve(curve, chordError),
    isPeriodic: curve.isPeriodic,
    canCollapse: false,
    sample: (start, end) => curve.facet(start, end).map((vertex) => vertex.parameter),
  };
}

export function getPeriod(axis: SurfaceAxis): number {
  return axis.end - axis.start;
}

function wrapParameter(axis: SurfaceAxis, parameter: number): number {
  return axis.isClosed
    ? axis.start + wrapToPeriod(parameter - axis.start, getPeriod(axis))
    : parameter;
}

/** Accepts parameters past the seam of a closed surface. */
export function getSurfacePoint(surface: ParametricSurface, u: number, v: number): Vector3 {
  return surface.getPoint(wrapParameter(surface.axes[0], u), wrapParameter(surface.axes[1], v));
}

function sampleAcrossSeam(axis: SurfaceAxis, start: number): number[] {
  const period = getPeriod(axis);
  const lines = axis.sample(axis.start, axis.end).slice(1);
  const firstPeriod = lines
    .map((line) => start + wrapToPeriod(line - start, period))
    .sort((a, b) => a - b);
  return [...firstPeriod, ...firstPeriod.map((line) => line + period)];
}

/** Distinct facet parameters from `start` to `end`, a range that may cross the seam. */
export function listGridLines(axis: SurfaceAxis, start: number, end: number): number[] {
  const lines =
    axis.isClosed && !axis.isPeriodic ? sampleAcrossSeam(axis, start) : axis.sample(start, end);
  const margin = (end - start) * GRID_MARGIN;
  const innerLines = lines.filter((line) => line > start + margin && line < end - margin);
  return [start, ...new Set(innerLines), end];
}

/** As `listGridLines`, from `from` to `to` in either order. */
export function listDirectedGridLines(axis: SurfaceAxis, from: number, to: number): number[] {
  return from <= to ? listGridLines(axis, from, to) : listGridLines(axis, to, from).reverse();
}

/** Parameters of a bounded `curve` in the surface's (u, v) plane, about one facet apart. */
export function sampleParameterCurve(surface: ParametricSurface, curve: ParametricCurve): number[] {
  const vertices = facetCurve(curve);
  const parameters = vertices.slice(1).flatMap((to, index) => {
    const from = vertices[index];
    const lineCounts = surface.axes.map(
      (axis, axisIndex) =>
        listDirectedGridLines(axis, from.point[axisIndex], to.point[axisIndex]).length,
    );
    return divideInterval(from.parameter, to.parameter, Math.max(...lineCounts) - 1).slice(1);
  });
  return [curve.start, ...parameters];
}
