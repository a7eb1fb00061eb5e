import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, requireRecord } from '../attributes';
import { readPosition } from '../curves/curveAttributes';
import { MovedCurve } from '../curves/math/movedCurve';
import type { ParametricCurve } from '../curves/math/parametricCurve';
import { scaleVector } from '../curves/math/vector';
import {
  IDENTITY,
  multiplyTransforms,
  transformDirection,
  type Transform,
} from '../forms/transform';
import { Z_AXIS } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { readAxisPlacement } from '../placement/axisPlacement';
import { readProfileCurve } from '../profiles/profileCurve';
import { createExtrusionSurface } from './math/extrusionSurface';
import type { ParametricSurface } from './math/parametricSurface';
import { createRevolutionSurface, getRotationAxis } from './math/revolutionSurface';

const MIN_NORMAL_COMPONENT = 1e-6;

function readSweptCurve(
  record: IfcRecord,
  position: Transform,
  context: GeometryContext,
): ParametricCurve {
  return new MovedCurve(
    readProfileCurve(requireRecord(record, 'SweptCurve'), context),
    IDENTITY,
    position,
  );
}

export function readSurfaceOfLinearExtrusion(
  record: IfcRecord,
  context: GeometryContext,
): ParametricSurface {
  const position = readPosition(record, context);
  const direction = readDirection(record, 'ExtrudedDirection', context) ?? Z_AXIS;
  // A direction in the XY plane means that the exporter wrote a 3D curve across it.
  const curveNormal = Math.abs(direction[2]) > MIN_NORMAL_COMPONENT ? Z_AXIS : direction;
  return createExtrusionSurface(
    readSweptCurve(record, position, context),
    transformDirection(curveNormal, position),
    scaleVector(transformDirection(direction, position), record.getNumber('Depth') || 1),
    context.chordTolerance,
  );
}

export function readSurfaceOfRevolution(
  record: IfcRecord,
  context: GeometryContext,
): ParametricSurface {
  const position = readPosition(record, context);
  const axisFrame = multiplyTransforms(
    position,
    readAxisPlacement(requireRecord(record, 'AxisPosition'), context),
  );
  const curve = readSweptCurve(record, position, context);
  return createRevolutionSurface(
    curve,
    getRotationAxis(axisFrame),
    context.chordTolerance,
    context.radiansPerUnit,
  );
}
