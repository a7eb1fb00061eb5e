import type { IfcRecord } from '../../step/ifcRecord';
import { requireNumber } from '../attributes';
import { readPosition } from '../curves/curveAttributes';
import { shareMesh } from '../display/movedCopies';
import { SharedMesh, type PlacedMesh } from '../display/sharedMesh';
import { extrudePolygon, extrudeProfile } from '../forms/prism';
import type { Profile } from '../forms/profile';
import { createTransform, multiplyTransforms, type Transform } from '../forms/transform';
import { Z_AXIS } from '../forms/vector';
import { memoizeByContext, memoizeByRecordKey, type GeometryContext } from '../geometryContext';
import { buildUnplacedProfile } from '../profiles/buildProfile';
import { requireFinitePositions } from './finitePositions';

/** Bounds the memory that a model with very many distinct profiles can hold. */
const MAX_CACHED_PRISM_COUNT = 2000;
/** The dimensions of an IfcParameterizedProfileDef follow its type, name and position. */
const FIRST_DIMENSION_INDEX = 3;

const getCube = memoizeByContext(() => new SharedMesh(extrudePolygon([0, 0, 1, 0, 1, 1, 0, 1], 1)));

/** The prism of an IfcProfileDef, from z = 0 to z = 1. */
export const getUnitPrism = memoizeByRecordKey(
  (profile) => profile.id,
  (profile, context): PlacedMesh => {
    if (!profile.isA('IfcParameterizedProfileDef')) return createPrism(profile, context);
    const { geometry, transform } =
      profile.className === 'IfcRectangleProfileDef'
        ? createRectanglePrism(profile, context)
        : getParameterizedPrism(profile, context);
    return { geometry, transform: multiplyTransforms(readPosition(profile, context), transform) };
  },
  MAX_CACHED_PRISM_COUNT,
);

/** Exporters repeat a section's record for each pipe or beam. */
const getParameterizedPrism = memoizeByRecordKey(
  describeSection,
  createPrism,
  MAX_CACHED_PRISM_COUNT,
);

function describeSection(profile: IfcRecord): string {
  const names = profile.ifcClass.attributeNames.slice(FIRST_DIMENSION_INDEX);
  return profile.className + names.map((name) => profile.getNumber(name)).join();
}

/** The commonest profile by far needs no outline. */
function createRectanglePrism(profile: IfcRecord, context: GeometryContext): PlacedMesh {
  const x = requireNumber(profile, 'XDim');
  const y = requireNumber(profile, 'YDim');
  const transform = createTransform([x, 0, 0], [0, y, 0], Z_AXIS, [-x / 2, -y / 2, 0]);
  return { geometry: getCube(context), transform };
}

function createPrism(record: IfcRecord, context: GeometryContext): PlacedMesh {
  const profile = buildUnplacedProfile(record, context);
  const transform = mapUnitSquare(profile, context.pointTolerance);
  if (transform) return { geometry: getCube(context), transform };
  return shareMesh(requireFinitePositions(extrudeProfile(profile, 1)), context);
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
    Z_AXIS,
    [points[0], points[1], 0],
  );
}
