import type { Bounds } from '../../mesh/meshChunk';
import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { createPlane, flipPlane, measureDistance, type Plane } from '../booleans/plane';
import type { Cutter } from '../booleans/subtractCutters';
import { buildCurve } from '../curves/buildCurve';
import { getCenter, getDiagonal } from '../forms/bounds';
import { extrudePolygon } from '../forms/prism';
import {
  createTranslation,
  getColumn,
  multiplyTransforms,
  type Transform,
} from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import { readAxisPlacement } from '../placement/axisPlacement';
import { createUnsupportedError } from '../shapeError';

/** The Enclosure of an IfcBoxedHalfSpace is only a hint for searching, and bounds nothing. */
export function buildHalfSpaceCutter(
  halfSpace: IfcRecord,
  hostBounds: Bounds,
  context: GeometryContext,
): Cutter {
  const surface = requireRecord(halfSpace, 'BaseSurface');
  const basis = surface.getRecord('BasisSurface') ?? surface;
  if (!basis.isA('IfcPlane')) throw createUnsupportedError(basis);
  const basePlane = getXyPlane(readAxisPlacement(basis.getRecord('Position'), context));
  // AgreementFlag is true when the normal points away from the half-space's material.
  const plane = halfSpace.getBoolean('AgreementFlag') ? basePlane : flipPlane(basePlane);
  if (!halfSpace.isA('IfcPolygonalBoundedHalfSpace')) return { plane, solid: null };

  const position = readAxisPlacement(halfSpace.getRecord('Position'), context);
  const { points } = buildCurve(requireRecord(halfSpace, 'PolygonalBoundary'), context);
  // The boundary's prism is endless; this one reaches past the host at both ends.
  const reach = getDiagonal(hostBounds);
  const hostHeight = measureDistance(getXyPlane(position), getCenter(hostBounds), 0);
  const base = multiplyTransforms(position, createTranslation([0, 0, hostHeight - reach]));
  const polygon = points.filter((_, index) => index % 3 !== 2);
  return { plane, solid: extrudePolygon(polygon, 2 * reach).applyTransform(base) };
}

function getXyPlane(position: Transform): Plane {
  return createPlane(getColumn(position, 3), getColumn(position, 2));
}
