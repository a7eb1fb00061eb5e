import { getRange, interpolateValue, unwrapNear } from '../../curves/math/numeric';
import { isBounded } from '../../curves/math/parametricCurve';
import { getDistance } from '../../curves/math/vector';
import type { Mesh } from '../../forms/mesh';
import type { Vector3 } from '../../forms/vector';
import { MIN_LOOP_VERTICES } from '../../profiles/math/rings';
import { isWinding, projectLoop, type ProjectedLoop } from './loopProjection';
import { getPeriod, getSurfacePoint, type ParametricSurface } from './parametricSurface';
import { cutAlongSeam } from './seamCut';
import { createNaturalLoop, shiftVertex } from './surfaceLoops';
import {
  addSurfacePatch,
  getParameterArea,
  getParameterRange,
  type SurfaceVertex,
} from './surfacePatch';

/** A boundary point this far from its surface, as a fraction of the loop's size, is corrupt. */
const MAX_RELATIVE_DEVIATION = 0.1;

/** A loop through a pole cannot go round the surface, so if it seems to, its sense flag is wrong. */
function projectBoundary(
  surface: ParametricSurface,
  points: Vector3[],
  faceSide: number,
  chordError: number,
): ProjectedLoop {
  const loop = projectLoop(surface, points, faceSide, chordError);
  const passesPole = loop.vertices.length > points.length;
  return passesPole && isWinding(loop) ? projectLoop(surface, points, -faceSide, chordError) : loop;
}

/** Shifts `hole` by whole periods to the copy of the surface that `outline` lies on. */
function alignHole(
  surface: ParametricSurface,
  hole: SurfaceVertex[],
  outline: SurfaceVertex[],
): SurfaceVertex[] {
  return surface.axes.reduce((vertices, axis, axisIndex) => {
    if (!axis.isClosed) return vertices;
    const holeCentre = interpolateValue(...getParameterRange(hole, axisIndex), 0.5);
    const outlineCentre = interpolateValue(...getParameterRange(outline, axisIndex), 0.5);
    const shift = unwrapNear(holeCentre, outlineCentre, getPeriod(axis)) - holeCentre;
    return vertices.map((vertex) => shiftVertex(vertex, axisIndex, shift));
  }, hole);
}

/** A finite patch has an outline of its own, which replaces a loop that does not lie on it. */
function isOffPatch(surface: ParametricSurface, { vertices }: ProjectedLoop): boolean {
  if (surface.axes.some((axis) => axis.isPeriodic || !isBounded(axis))) return false;
  const [, size] = getRange(vertices.map((vertex) => getDistance(vertex.point, vertices[0].point)));
  return vertices.some(
    ({ point, parameters }) =>
      getDistance(point, getSurfacePoint(surface, ...parameters)) > size * MAX_RELATIVE_DEVIATION,
  );
}

interface FaceBoundary {
  /** Closed loops of points on the surface, in any order, without a repeated first point. */
  loops: Vector3[][];
  /** True when the face's normal is the surface's. */
  isSameSense: boolean;
  /** True when every loop is a hole in the whole surface. */
  hasNaturalOutline: boolean;
}

/** Adds the part of `surface` that `boundary` encloses. */
export function addTrimmedFace(
  mesh: Mesh,
  surface: ParametricSurface,
  boundary: FaceBoundary,
  chordError: number,
): void {
  const faceSide = boundary.isSameSense ? 1 : -1;
  const projectedLoops = boundary.loops
    .map((points) => projectBoundary(surface, points, faceSide, chordError))
    .filter((loop) => loop.vertices.length >= MIN_LOOP_VERTICES);
  if (projectedLoops.length === 1 && isOffPatch(surface, projectedLoops[0])) {
    addSurfacePatch(mesh, surface, [createNaturalLoop(surface)]);
    return;
  }
  const rims = projectedLoops.filter(isWinding);
  const loops = projectedLoops.filter((loop) => !isWinding(loop)).map((loop) => loop.vertices);
  loops.sort((a, b) => Math.abs(getParameterArea(b)) - Math.abs(getParameterArea(a)));
  if (rims.length > 0) loops.unshift(cutAlongSeam(surface, rims, loops, faceSide));
  else if (boundary.hasNaturalOutline) loops.unshift(createNaturalLoop(surface));
  const [outline, ...holes] = loops;
  addSurfacePatch(mesh, surface, [
    outline,
    ...holes.map((hole) => alignHole(surface, hole, outline)),
  ]);
}
