import { SharedMesh } from '../display/sharedMesh';
import { extrudePolygon, extrudeProfile } from '../forms/prism';
import type { Profile } from '../forms/profile';
import { createTransform, IDENTITY, type Transform } from '../forms/transform';
import { memoizeByContext, type GeometryContext } from '../geometryContext';
import { SHAPE_PROBLEMS, ShapeError } from '../shapeError';

/** Bounds the memory that a model with very many distinct profiles can hold. */
const MAX_CACHED_PRISM_COUNT = 2000;

/** A prism from z = 0 to z = 1. `profileTransform` maps its base onto the profile. */
interface UnitPrism {
  geometry: SharedMesh;
  profileTransform: Transform;
}

interface CachedPrism extends UnitPrism {
  profile: Profile;
}

const getCache = memoizeByContext(() => ({
  cube: new SharedMesh(extrudePolygon([0, 0, 1, 0, 1, 1, 0, 1], 1)),
  prismsByChecksum: new Map<number, CachedPrism>(),
}));

/** Every parallelogram shares one cube, and profiles with equal points share one prism. */
export function getUnitPrism(profile: Profile, context: GeometryContext): UnitPrism {
  const { cube, prismsByChecksum } = getCache(context);
  const squareTransform = mapUnitSquare(profile, context.pointTolerance);
  if (squareTransform) return { geometry: cube, profileTransform: squareTransform };

  const checksum = computeChecksum(listCoordinates(profile));
  if (!Number.isFinite(checksum)) throw new ShapeError(SHAPE_PROBLEMS.notANumber);
  const cached = prismsByChecksum.get(checksum);
  if (cached && areEqualProfiles(cached.profile, profile)) return cached;

  if (prismsByChecksum.size === MAX_CACHED_PRISM_COUNT) prismsByChecksum.clear();
  const geometry = new SharedMesh(extrudeProfile(profile, 1));
  const prism = { geometry, profileTransform: IDENTITY, profile };
  prismsByChecksum.set(checksum, prism);
  return prism;
}

/** The transform from the unit square to `profile`, if that is a parallelogram. */
function mapUnitSquare({ regions, isOpen }: Profile, tolerance: number): Transform | null {
  if (isOpen || regions.length !== 1 || regions[0].holes.length > 0) return null;
  const { points } = regions[0].outer;
  const isParallelogram =
    points.length === 8 &&
    Math.abs(points[0] + points[4] - points[2] - points[6]) < tolerance &&
    Math.abs(points[1] + points[5] - points[3] - points[7]) < tolerance;
  if (!isParallelogram) return null;
  return createTransform(
    [points[2] - points[0], points[3] - points[1], 0],
    [points[6] - points[0], points[7] - points[1], 0],
    [0, 0, 1],
    [points[0], points[1], 0],
  );
}

function listCoordinates({ regions }: Profile): number[] {
  let coordinates: number[] = [];
  for (const { outer, holes } of regions) {
    coordinates = coordinates.concat(outer.points, ...holes.map((hole) => hole.points));
  }
  return coordinates;
}

function computeChecksum(coordinates: readonly number[]): number {
  let checksum = 0;
  for (let index = 0; index < coordinates.length; index++)
    checksum += coordinates[index] / (index + 1);
  return checksum;
}

function areEqualProfiles(a: Profile, b: Profile): boolean {
  if (a === b) return true;
  const first = listCoordinates(a);
  const second = listCoordinates(b);
  return (
    a.isOpen === b.isOpen &&
    a.regions.length === b.regions.length &&
    first.length === second.length &&
    first.every((coordinate, index) => coordinate === second[index])
  );
}
