import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, requirePoint } from '../attributes';
import { createTransform, createTranslation, IDENTITY, type Transform } from '../forms/transform';
import { crossVectors, deriveXAxis, Z_AXIS, type Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';

/** IfcBuildAxes: a right-handed frame from the unit vector `zAxis` and a hint for the X axis. */
export function createFrame(origin: Vector3, zAxis: Vector3, xHint: Vector3 | null): Transform {
  const xAxis = deriveXAxis(zAxis, xHint);
  return createTransform(xAxis, crossVectors(zAxis, xAxis), zAxis, origin);
}

/** Reads an IfcAxis1Placement, IfcAxis2Placement2D or IfcAxis2Placement3D; identity for null. */
export function readAxisPlacement(
  placement: IfcRecord | null,
  context: GeometryContext,
): Transform {
  if (!placement) return IDENTITY;
  const origin = requirePoint(placement, 'Location', context);
  const zAxis = readDirection(placement, 'Axis', context);
  const xHint = readDirection(placement, 'RefDirection', context);
  const isRotated =
    (zAxis && (zAxis[0] !== 0 || zAxis[1] !== 0 || zAxis[2] < 0)) ||
    (xHint && (xHint[0] < 0 || xHint[1] !== 0 || xHint[2] !== 0));
  if (isRotated) return createFrame(origin, zAxis ?? Z_AXIS, xHint);
  const isMoved = origin[0] !== 0 || origin[1] !== 0 || origin[2] !== 0;
  return isMoved ? createTranslation(origin) : IDENTITY;
}
