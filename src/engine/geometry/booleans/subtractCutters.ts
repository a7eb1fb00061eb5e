import { measureBounds } from '../forms/bounds';
import type { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { SHAPE_PROBLEMS } from '../shapeError';
import { listConvexPieces } from './convexPieces';
import { computeGeneralBoolean } from './generalBoolean';
import { flipPlane, type Plane } from './plane';
import { convertToMesh, createPolyhedron, type Polyhedron } from './polyhedron';
import { subtractConvex } from './subtractConvex';
import { subtractFromSurface } from './subtractFromSurface';
import { subtractHalfSpace } from './subtractHalfSpace';
import { subtractInHalves, type PiecewiseCutter } from './subtractInHalves';

/** What lies both inside `solid` and behind `plane`. Null sets no bound. */
export interface Cutter {
  solid: Mesh | null;
  plane: Plane | null;
}

interface PlaneCutLimits {
  maxFaceCount: number;
  maxSplitCount: number;
}

/** Within these limits, cutting by planes is quicker than the general kernel. */
const PREFERRED_LIMITS: PlaneCutLimits = { maxFaceCount: 200, maxSplitCount: 40 };
/** For operands that the general kernel refuses. The work grows with the square of the limits. */
const FALLBACK_LIMITS: PlaneCutLimits = { maxFaceCount: 2000, maxSplitCount: 400 };

export function subtractCutters(
  host: Mesh,
  cutters: readonly Cutter[],
  context: GeometryContext,
): Mesh {
  let clipped = createPolyhedron(host, context);
  let problem = host.problem;
  const volumes: Polyhedron[] = [];
  for (const { solid, plane } of cutters) {
    if (solid) {
      const whole = createPolyhedron(solid, context);
      volumes.push(plane ? subtractHalfSpace(whole, flipPlane(plane)) : whole);
      problem ??= solid.problem;
    } else if (plane) {
      clipped = subtractHalfSpace(clipped, plane);
    }
  }

  const piecewiseCutters: PiecewiseCutter[] = [];
  const complexVolumes: Polyhedron[] = [];
  for (const volume of volumes) {
    const pieces = splitWithinLimits(volume, PREFERRED_LIMITS);
    const { positions } = volume;
    if (pieces) piecewiseCutters.push({ positions, bounds: measureBounds(positions), pieces });
    else complexVolumes.push(volume);
  }

  let result = convertToMesh(subtractInHalves(clipped, piecewiseCutters));
  const jointDifference =
    complexVolumes.length > 1
      ? computeGeneralBoolean('difference', [result, ...complexVolumes.map(convertToMesh)], context)
      : null;
  if (jointDifference) {
    result = jointDifference;
  } else {
    for (const volume of complexVolumes) {
      const difference = subtractComplexVolume(result, volume, context);
      if (difference) result = difference;
      else problem ??= SHAPE_PROBLEMS.uncut;
    }
  }
  result.isSmooth = host.isSmooth;
  result.problem = problem;
  return result;
}

function subtractComplexVolume(
  host: Mesh,
  volume: Polyhedron,
  context: GeometryContext,
): Mesh | null {
  const difference = computeGeneralBoolean('difference', [host, convertToMesh(volume)], context);
  if (difference) return difference;
  const solid = createPolyhedron(host, context);
  const remainder =
    splitWithinLimits(volume, FALLBACK_LIMITS)?.reduce(subtractConvex, solid) ??
    (solid.isWatertight ? null : subtractFromSurface(solid, volume));
  return remainder && convertToMesh(remainder);
}

function splitWithinLimits(volume: Polyhedron, limits: PlaneCutLimits): Plane[][] | null {
  if (volume.faces.length > limits.maxFaceCount) return null;
  return listConvexPieces(volume, limits.maxSplitCount);
}
