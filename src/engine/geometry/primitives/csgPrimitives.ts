import type { IfcRecord } from '../../step/ifcRecord';
import { readPosition, requirePositive } from '../curves/curveAttributes';
import { Ellipse } from '../curves/math/ellipse';
import { FULL_TURN } from '../curves/math/numeric';
import { Subcurve } from '../curves/math/subcurve';
import type { Mesh } from '../forms/mesh';
import type { Profile } from '../forms/profile';
import { IDENTITY, createTransform, createTranslation, type Transform } from '../forms/transform';
import { X_AXIS, Z_AXIS, type Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { createDiskProfile, createOutlineProfile, type Corner } from '../profiles/math/outline';
import { createOpenProfile, createOpenRing } from '../profiles/math/rings';
import { buildLoft } from '../sweeps/math/loft';
import { revolveProfile } from '../sweeps/math/revolve';

/** Joins `base` to its copy in the frame `top`, at the record's Position. */
function loftBase(
  record: IfcRecord,
  base: Profile,
  top: Transform,
  context: GeometryContext,
): Mesh {
  const sections = [IDENTITY, top].map((frame) => ({ profile: base, frame }));
  return buildLoft([sections], context).applyTransform(readPosition(record, context));
}

/** Collapses a profile to the point `apex`. */
function createApexFrame(apex: Vector3): Transform {
  return createTransform([0, 0, 0], [0, 0, 0], Z_AXIS, apex);
}

/** The base of a block or a pyramid has a corner at the origin. */
function createRectangularBase(x: number, y: number, context: GeometryContext): Profile {
  const corners: Corner[] = [
    [0, 0],
    [x, 0],
    [x, y],
    [0, y],
  ];
  return createOutlineProfile(corners, context);
}

export function buildBlock(record: IfcRecord, context: GeometryContext): Mesh {
  const base = createRectangularBase(
    requirePositive(record, 'XLength'),
    requirePositive(record, 'YLength'),
    context,
  );
  return loftBase(
    record,
    base,
    createTranslation([0, 0, requirePositive(record, 'ZLength')]),
    context,
  );
}

export function buildRectangularPyramid(record: IfcRecord, context: GeometryContext): Mesh {
  const x = requirePositive(record, 'XLength');
  const y = requirePositive(record, 'YLength');
  const apex = createApexFrame([x / 2, y / 2, requirePositive(record, 'Height')]);
  return loftBase(record, createRectangularBase(x, y, context), apex, context);
}

export function buildCylinder(record: IfcRecord, context: GeometryContext): Mesh {
  const base = createDiskProfile(requirePositive(record, 'Radius'), 0, context);
  return loftBase(
    record,
    base,
    createTranslation([0, 0, requirePositive(record, 'Height')]),
    context,
  );
}

export function buildCone(record: IfcRecord, context: GeometryContext): Mesh {
  const base = createDiskProfile(requirePositive(record, 'BottomRadius'), 0, context);
  return loftBase(
    record,
    base,
    createApexFrame([0, 0, requirePositive(record, 'Height')]),
    context,
  );
}

export function buildSphere(record: IfcRecord, context: GeometryContext): Mesh {
  const radius = requirePositive(record, 'Radius');
  const circle = new Ellipse(IDENTITY, radius, radius, context.chordTolerance);
  const meridian = createOpenProfile(createOpenRing(new Subcurve(circle, 0, Math.PI), context));
  const mesh = revolveProfile(
    meridian,
    meridian,
    { origin: [0, 0, 0], direction: X_AXIS },
    FULL_TURN,
    context,
  );
  return mesh.applyTransform(readPosition(record, context));
}
