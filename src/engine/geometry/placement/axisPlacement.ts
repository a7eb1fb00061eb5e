import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, requirePoint } from '../attributes';
import { createTransform, IDENTITY, type Transform } from '../forms/transform';
import { crossVectors, deriveXAxis, type Vector3 } from '../forms/vector';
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
  return createFrame(
    requirePoint(placement, 'Location', context),
    readDirection(placement, 'Axis', context) ?? [0, 0, 1],
    readDirection(placement, 'RefDirection', context),
  );
}
