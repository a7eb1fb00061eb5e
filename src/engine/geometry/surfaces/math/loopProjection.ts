import { areCoincident } from '../../curves/math/faceting';
import { interpolateValue, unwrapNear, wrapToPeriod } from '../../curves/math/numeric';
import type { Vector2 } from '../../curves/math/vector';
import type { Vector3 } from '../../forms/vector';
import { getPeriod, type ParametricSurface, type SurfaceAxis } from './parametricSurface';
import { composeParameters, getLeftSign } from './surfaceLoops';
import { createSurfaceVertex, type SurfaceVertex } from './surfacePatch';

/** Fractions of an axis at which a pole is probed. */
const POLE_PROBES = [0.23, 0.61];
/** A path that leaves a pole within this fraction of a period of its way in follows a seam. */
const SEAM_TOLERANCE = 1e-3;

/** A boundary loop in a surface's parameters, continuous across seams. */
export interface ProjectedLoop {
  vertices: SurfaceVertex[];
  /** For each axis: how often the loop goes round the closed surface, with its sign. */
  windings: number[];
}

/** The axis along which the surface collapses to the vertex, as at a cone's apex; else -1. */
function findPoleAxis(
  surface: ParametricSurface,
  vertex: SurfaceVertex,
  chordError: number,
): number {
  return surface.axes.findIndex(
    (axis, axisIndex) =>
      axis.canCollapse &&
      POLE_PROBES.every((fraction) => {
        const along = interpolateValue(axis.start, axis.end, fraction);
        const probe = createSurfaceVertex(
          surface,
          composeParameters(axisIndex, along, vertex.parameters[1 - axisIndex]),
        );
        return areCoincident(probe.point, vertex.point, chordError);
      }),
  );
}

function unwrapParameters(
  surface: ParametricSurface,
  parameters: Vector2,
  reference: Vector2,
): Vector2 {
  const unwrapAxis = (index: number): number => {
    const axis = surface.axes[index];
    return axis.isClosed
      ? unwrapNear(parameters[index], reference[index], getPeriod(axis))
      : parameters[index];
  };
  return [unwrapAxis(0), unwrapAxis(1)];
}

/**
 * A pole is a whole line of the parameter plane. Returns the parameter at which a loop that comes
 * from `previous` leaves that line for `next`, having turned toward the side of its face.
 */
function findPoleExit(
  axis: SurfaceAxis,
  axisIndex: number,
  path: Vector2[],
  faceSide: number,
): number {
  const [previous, pole, next] = path;
  if (!axis.isClosed) return next[axisIndex];
  const period = getPeriod(axis);
  const approach = pole[1 - axisIndex] > previous[1 - axisIndex] ? 1 : -1;
  const direction = -approach * getLeftSign(axisIndex) * faceSide;
  const span = wrapToPeriod((next[axisIndex] - previous[axisIndex]) * direction, period);
  return previous[axisIndex] + direction * (span < period * SEAM_TOLERANCE ? span + period : span);
}

/** `faceSide` is 1 when the face lies to the left of the loop about the surface normal, else -1. */
export function projectLoop(
  surface: ParametricSurface,
  points: Vector3[],
  faceSide: number,
  chordError: number,
): ProjectedLoop {
  let estimate: Vector2 | undefined;
  const projections = points.map((point) => {
    estimate = surface.findParameters(point, estimate);
    const poleAxis = findPoleAxis(surface, { parameters: estimate, point }, chordError);
    return { parameters: estimate, point, poleAxis };
  });
  const startIndex = projections.findIndex((projection) => projection.poleAxis < 0);
  if (startIndex < 0) return { vertices: [], windings: [0, 0] };

  const first = projections[startIndex].parameters;
  const vertices: SurfaceVertex[] = [];
  let previous = first;
  for (let step = 1; step <= points.length; step++) {
    const { parameters, point, poleAxis } = projections[(startIndex + step) % points.length];
    let current = unwrapParameters(surface, parameters, previous);
    if (poleAxis >= 0) {
      const next = projections[(startIndex + step + 1) % points.length].parameters;
      const exit = findPoleExit(
        surface.axes[poleAxis],
        poleAxis,
        [previous, current, next],
        faceSide,
      );
      vertices.push({
        parameters: composeParameters(poleAxis, previous[poleAxis], current[1 - poleAxis]),
        point,
      });
      current = composeParameters(poleAxis, exit, current[1 - poleAxis]);
    }
    vertices.push({ parameters: current, point });
    previous = current;
  }
  const windings = surface.axes.map((axis, index) =>
    Math.round((previous[index] - first[index]) / getPeriod(axis)),
  );
  return { vertices, windings };
}

export function isWinding(loop: ProjectedLoop): boolean {
  return loop.windings.some((winding) => winding !== 0);
}
