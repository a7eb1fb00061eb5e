import type { IfcRecord } from '../../step/ifcRecord';
import { readPosition, requirePositive } from '../curves/curveAttributes';
import { Ellipse } from '../curves/math/ellipse';
import { toLocalPoint } from '../curves/math/frame';
import { Line } from '../curves/math/linearCurves';
import { scale } from '../curves/math/vector';
import { getColumn, transformPoint } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import { createFrame } from '../placement/axisPlacement';
import { createExtrusionSurface } from './math/extrusionSurface';
import type { ParametricSurface } from './math/parametricSurface';
import { createRevolutionSurface, getRotationAxis } from './math/revolutionSurface';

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

/** Turns a circle in the XZ plane of the record's Position about its Z axis. */
function revolveCircle(
  record: IfcRecord,
  centreX: number,
  radius: number,
  context: GeometryContext,
): ParametricSurface {
  const { chordTolerance, radiansPerUnit } = context;
  const position = readPosition(record, context);
  const centre = transformPoint([centreX, 0, 0], position);
  const frame = createFrame(centre, scale(getColumn(position, 1), -1), getColumn(position, 0));
  const circle = new Ellipse(frame, radius, radius, chordTolerance, radiansPerUnit);
  return createRevolutionSurface(circle, getRotationAxis(position), chordTolerance, radiansPerUnit);
}

export function readToroidalSurface(
  record: IfcRecord,
  context: GeometryContext,
): ParametricSurface {
  const majorRadius = requirePositive(record, 'MajorRadius');
  return revolveCircle(record, majorRadius, requirePositive(record, 'MinorRadius'), context);
}

/** v is the latitude, from the south pole to the north pole. */
export function readSphericalSurface(
  record: IfcRecord,
  context: GeometryContext,
): ParametricSurface {
  const { axes, getPoint } = revolveCircle(record, 0, requirePositive(record, 'Radius'), context);
  const position = readPosition(record, context);
  const quarterTurn = axes[1].end / 4;
  return {
    axes: [axes[0], { ...axes[1], start: -quarterTurn, end: quarterTurn, isClosed: false }],
    getPoint,
    findParameters: (point) => {
      const [x, y, z] = toLocalPoint(position, point);
      return [
        Math.atan2(y, x) / context.radiansPerUnit,
        Math.atan2(z, Math.hypot(x, y)) / context.radiansPerUnit,
      ];
    },
  };
}
