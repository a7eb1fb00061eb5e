import type { IfcRecord } from '../../step/ifcRecord';
import type { GeometryContext } from '../geometryContext';
import { readPosition, requirePositive } from './curveAttributes';
import { Ellipse } from './math/ellipse';
import type { ParametricCurve } from './math/parametricCurve';

function createConic(
  record: IfcRecord,
  xRadius: number,
  yRadius: number,
  context: GeometryContext,
): ParametricCurve {
  const { chordTolerance, radiansPerUnit } = context;
  return new Ellipse(
    readPosition(record, context),
    xRadius,
    yRadius,
    chordTolerance,
    radiansPerUnit,
  );
}

export function readCircle(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const radius = requirePositive(record, 'Radius');
  return createConic(record, radius, radius, context);
}

export function readEllipse(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const xRadius = requirePositive(record, 'SemiAxis1');
  return createConic(record, xRadius, requirePositive(record, 'SemiAxis2'), context);
}
