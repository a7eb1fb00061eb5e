import type { IfcRecord } from '../../step/ifcRecord';
import { readPosition, requirePositive } from '../curves/curveAttributes';
import { Ellipse } from '../curves/math/ellipse';
import { Line } from '../curves/math/linearCurves';
import { getColumn } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import { createSphere, createTorus } from './math/circularSurfaces';
import { createExtrusionSurface } from './math/extrusionSurface';
import type { ParametricSurface } from './math/parametricSurface';

export function readPlane(record: IfcRecord, context: GeometryContext): ParametricSurface {
  const position = readPosition(record, context);
  const xLine = new Line(getColumn(position, 3), getColumn(position, 0));
  const yAxis = getColumn(position, 1);
  return createExtrusionSurface(xLine, yAxis, yAxis, context.chordTolerance);
}

export function readCylindricalSurface(
  record: IfcRecord,
  context: GeometryContext,
): ParametricSurface {
  const { chordTolerance, radiansPerUnit } = context;
  const position = readPosition(record, context);
  const radius = requirePositive(record, 'Radius');
  const circle = new Ellipse(position, radius, radius, chordTolerance, radiansPerUnit);
  const zAxis = getColumn(position, 2);
  return createExtrusionSurface(circle, zAxis, zAxis, chordTolerance);
}

export function readToroidalSurface(
  record: IfcRecord,
  context: GeometryContext,
): ParametricSurface {
  const majorRadius = requirePositive(record, 'MajorRadius');
  const minorRadius = requirePositive(record, 'MinorRadius');
  return createTorus(readPosition(record, context), majorRadius, minorRadius, context);
}

export function readSphericalSurface(
  record: IfcRecord,
  context: GeometryContext,
): ParametricSurface {
  return createSphere(readPosition(record, context), requirePositive(record, 'Radius'), context);
}
